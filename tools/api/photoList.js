/**
 * A window on an event's photos, newest capture first, that grows by pages and
 * follows the change feed.
 *
 * @typedef {import('./schema').components['schemas']['PhotoResponse']} Photo
 * @typedef {object} PhotoList
 * @property {Photo[]} items
 * @property {Photo | null} boundary The oldest photo of the last page, or null
 *   when every page is loaded.
 * @property {string | null} cursor Selects the next page.
 * @property {string} changeCursor The `since` value of the next poll.
 */

/** The server's order: capture time, then id, both descending. */
export const comparePhotos = (first, second) =>
  Date.parse(second.takenAt) - Date.parse(first.takenAt) ||
  Number(second.id > first.id) - Number(second.id < first.id);

export const isAwaitingReview = photo =>
  photo.status === 'ready' && !photo.isApproved && !photo.isHidden;

const matchesFilter = (photo, {awaitingReview, ...fields}) =>
  Object.entries(fields).every(
    ([name, value]) => value === undefined || photo[name] === value,
  ) &&
  (!awaitingReview || isAwaitingReview(photo));

const replacePhotos = (items, removedIds, addedPhotos) => {
  const removed = new Set(removedIds);
  return [
    ...items.filter(photo => !removed.has(photo.id)),
    ...addedPhotos,
  ].sort(comparePhotos);
};

/** @returns {PhotoList} */
export const appendPage = (items, page, changeCursor) => ({
  items: replacePhotos(
    items,
    page.items.map(photo => photo.id),
    page.items,
  ),
  boundary: page.hasMore ? page.items.at(-1) : null,
  cursor: page.cursor,
  changeCursor,
});

/** Merges changed and deleted photos; those beyond `boundary` come with a page. */
export const applyChanges = (list, {items = [], deletedIds = []}, filter) => {
  if (items.length === 0 && deletedIds.length === 0) {
    return list;
  }
  const isInWindow = photo =>
    matchesFilter(photo, filter) &&
    (!list.boundary || comparePhotos(photo, list.boundary) <= 0);
  return {
    ...list,
    items: replacePhotos(
      list.items,
      [...deletedIds, ...items.map(photo => photo.id)],
      items.filter(isInWindow),
    ),
  };
};

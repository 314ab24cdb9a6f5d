/**
 * @typedef {{id: string, width: number, height: number}} Photo
 * @typedef {object} Entry
 * @property {Photo} photo
 * @property {boolean} isNew It arrived during playback and has not been shown.
 * @property {boolean} isCached Its image loaded the last time it was requested.
 * @property {number} failureCount
 */

// After this many failed loads a new photo waits for its turn like any other.
const MAX_NEW_PHOTO_FAILURES = 3;

/**
 * Returns `photos`, which is newest first, with a feed's changes applied.
 * `items` is in change order.
 */
export const mergePhotoChanges = (photos, {items, removedIds}) => {
  const staleIds = new Set([...removedIds, ...items.map(photo => photo.id)]);
  return staleIds.size === 0
    ? photos
    : [...items].reverse().concat(photos.filter(({id}) => !staleIds.has(id)));
};

/** The order of a slideshow: new photos first, then the least recently shown. */
export class Playlist {
  /** @type {Entry[] | null} */
  #queue = null;

  /** `photos` is newest first. Those that a later call adds are new. */
  setPhotos(photos) {
    const isNew = this.#queue !== null;
    const addedPhotos = new Map(photos.map(photo => [photo.id, photo]));
    const keptEntries = (this.#queue ?? []).filter(entry =>
      addedPhotos.has(entry.photo.id),
    );
    for (const entry of keptEntries) {
      entry.photo = addedPhotos.get(entry.photo.id);
      addedPhotos.delete(entry.photo.id);
    }
    this.#queue = [...addedPhotos.values()]
      .map(photo => ({photo, isNew, isCached: false, failureCount: 0}))
      .concat(keptEntries);
  }

  findPhoto(photoId) {
    return this.#queue?.find(entry => entry.photo.id === photoId)?.photo;
  }

  /** @returns {Entry | undefined} */
  findNext(excludedPhotos) {
    return this.#queue?.find(entry => !excludedPhotos.includes(entry.photo));
  }

  /** Returns the next entry that is likely to load without a network. */
  findCached(excludedPhotos) {
    return this.#queue?.find(
      entry => entry.isCached && !excludedPhotos.includes(entry.photo),
    );
  }

  recordShown(entry) {
    entry.isCached = true;
    this.#moveToEnd(entry);
  }

  recordFailure(entry) {
    entry.isCached = false;
    entry.failureCount += 1;
    if (!entry.isNew || entry.failureCount >= MAX_NEW_PHOTO_FAILURES) {
      this.#moveToEnd(entry);
    }
  }

  #moveToEnd(entry) {
    entry.isNew = false;
    this.#queue = [...this.#queue.filter(other => other !== entry), entry];
  }
}

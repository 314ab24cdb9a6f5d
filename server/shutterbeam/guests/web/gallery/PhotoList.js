const compareNewestFirst = (first, second) =>
  Date.parse(second.takenAt) - Date.parse(first.takenAt);

/**
 * The photos that a tab shows, and the live arrivals that it holds back until
 * the guest asks for them. It has no DOM or network access.
 */
export default class PhotoList {
  /** The shown photos, newest capture first. Every change assigns a new array. */
  photos = [];
  hasMore = false;

  #matchesFilter = () => true;
  #arrivals = new Map();
  // A page that was requested before a removal can still contain the photo.
  #removedIds = new Set();

  /** Empties the list, which then waits for the first page of a new filter. */
  reset(matchesFilter) {
    this.photos = [];
    this.hasMore = true;
    this.#matchesFilter = matchesFilter;
  }

  appendPage({items, hasMore}) {
    const shownIds = new Set(this.photos.map(photo => photo.id));
    const added = items
      .filter(({id}) => !shownIds.has(id) && !this.#removedIds.has(id))
      .map(photo => this.#arrivals.get(photo.id) ?? photo);
    added.forEach(photo => this.#arrivals.delete(photo.id));
    this.photos = [...this.photos, ...added];
    this.hasMore = hasMore;
  }

  /** Removes and updates shown photos at once, and holds the others back. */
  applyChanges({items, removedIds}) {
    for (const id of removedIds) {
      this.#removedIds.add(id);
      this.#arrivals.delete(id);
    }
    for (const photo of items) {
      this.#removedIds.delete(photo.id);
      this.#arrivals.set(photo.id, photo);
    }
    this.photos = this.photos
      .filter(photo => !this.#removedIds.has(photo.id))
      .map(photo => this.#arrivals.get(photo.id) ?? photo);
    this.photos.forEach(photo => this.#arrivals.delete(photo.id));
  }

  /** Applies the difference between the known photos and the complete list `items`. */
  replaceAll(items) {
    const currentIds = new Set(items.map(photo => photo.id));
    const removedIds = [...this.photos, ...this.#arrivals.values()]
      .map(photo => photo.id)
      .filter(id => !currentIds.has(id));
    this.applyChanges({items, removedIds});
  }

  /** Returns the arrivals within the loaded range; later pages bring the older ones. */
  listNewPhotos() {
    const oldest = this.photos.at(-1);
    const isInLoadedRange = photo =>
      !this.hasMore || (oldest && compareNewestFirst(photo, oldest) <= 0);
    return [...this.#arrivals.values()]
      .filter(photo => this.#matchesFilter(photo) && isInLoadedRange(photo))
      .sort(compareNewestFirst);
  }

  /** Moves the new photos into `photos`, and returns them. */
  mergeNewPhotos() {
    const newPhotos = this.listNewPhotos();
    newPhotos.forEach(photo => this.#arrivals.delete(photo.id));
    this.photos = [...newPhotos, ...this.photos].sort(compareNewestFirst);
    return newPhotos;
  }
}

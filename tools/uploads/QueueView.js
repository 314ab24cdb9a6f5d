import {createStore} from 'zustand/vanilla';

import {compareCaptureOrder, getRecordStatus, isRetryable} from './photoRecord';

/**
 * What the screens read. `store` announces every change of state, and `progressStore` holds the
 * uploads' progress apart from it, so that a progress tick reaches only the views that show it.
 */
export default class QueueView {
  store = createStore(() => ({revision: 0}));
  progressStore = createStore(() => ({}));

  #context;
  #photosByRecord = new WeakMap();

  /** @param {{files, storage, photos, conditions}} context */
  constructor(context) {
    this.#context = context;
  }

  announceChange() {
    this.store.setState(({revision}) => ({revision: revision + 1}));
  }

  /** @param {number | null} fraction From 0 to 1, or null when the upload has ended. */
  setProgress(id, fraction) {
    const {[id]: previous, ...others} = this.progressStore.getState();
    const progress = fraction === null ? others : {...others, [id]: fraction};
    this.progressStore.setState(progress, true);
  }

  getStatus() {
    const {isOnline, areOriginalsHeld, values} = this.#context.conditions;
    return {
      isOnline,
      areOriginalsHeld,
      mode: values.mode,
      isProxyFirst: values.isProxyFirst,
      isWifiOnly: values.isWifiOnly,
      isLoaded: values.isLoaded,
      loadError: values.loadError,
      isBlockedByCredits: values.isBlockedByCredits,
      isStorageFull: values.isStorageFull,
    };
  }

  /** @param {string} scope An event's id, a session's id or `QUEUE_SCOPE`. */
  getCounts(scope) {
    const {photos, conditions} = this.#context;
    const counts = photos.index.getCounts(scope);
    return {
      ...counts,
      captured: 0,
      queued: 0,
      [conditions.waitingStatus]: counts.waiting,
    };
  }

  /**
   * Returns the same object for as long as the photo is unchanged.
   *
   * @returns {import('./types').QueuedPhoto}
   */
  getPhoto(id) {
    const {files, storage, photos, conditions} = this.#context;
    const record = photos.get(id);
    const recordStatus = getRecordStatus(record);
    const status =
      recordStatus === 'waiting' ? conditions.waitingStatus : recordStatus;
    if (this.#photosByRecord.get(record)?.status !== status) {
      const {eventId, photoId, fileName, takenAt, byteCount} = record;
      const {stage, attempts, error, isHalted, isHidden, canProxy} = record;
      this.#photosByRecord.set(record, {
        id,
        eventId,
        photoId,
        fileName,
        takenAt,
        byteCount,
        status,
        stage,
        attempts,
        error,
        isHalted,
        isHidden,
        canProxy,
        canRetry: isRetryable(record),
        isAwaitingRetry: record.activity === 'backoff',
        thumbnailUri: record.hasPreview
          ? files.getUri(storage.getPath('previews', id))
          : null,
      });
    }
    return this.#photosByRecord.get(record);
  }

  getRecentPhotos(sessionId) {
    const ids = this.#context.photos.index.getRecentIds(sessionId);
    return ids.map(id => this.getPhoto(id));
  }

  /** Lists the photos on the phone in capture order. This scans the queue. */
  listPhotos() {
    return this.#context.photos.index
      .listUnfinished()
      .sort(compareCaptureOrder)
      .map(record => this.getPhoto(record.id));
  }
}

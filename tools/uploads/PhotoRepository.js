import {RECENT_PHOTO_COUNT} from './constants';
import PhotoIndex from './PhotoIndex';
import {isFinished} from './photoRecord';
import PreviewRenderer from './PreviewRenderer';
import {haltPhoto} from './transitions';

const UNSTORED_FIELDS = ['activity', 'hasPreview'];

/** Keeps the records in memory, the stored records and the photos' files in step. */
export default class PhotoRepository {
  index = new PhotoIndex();

  #storage;
  #previews;
  #onChange;
  #onError;
  #deletedEventIds = new Set();

  constructor({storage, files, images, onChange, onError}) {
    this.#storage = storage;
    this.#onChange = onChange;
    this.#onError = onError;
    this.#previews = new PreviewRenderer({
      files,
      images,
      storage,
      onRendered: (id, size) => this.update(id, {hasPreview: true, size}),
    });
  }

  get(id) {
    return this.index.get(id);
  }

  /** Indexes the stored `records`, which are in the order of their arrival. */
  restore(records) {
    records.forEach(record => this.index.put(record));
    this.removeUnneededRecords(() => true);
  }

  /** Deletes the stored records that match `isCandidate` and that nothing needs any more. */
  async removeUnneededRecords(isCandidate) {
    try {
      for (const {id} of this.index.listAll().filter(isCandidate)) {
        if (!this.#storage.isRecordNeeded(this.get(id))) {
          await this.#storage.saveRecord(this.get(id));
        }
      }
    } catch (error) {
      this.#onError(error);
    }
  }

  /** Adds a new record. Rejects, and adds nothing, if it cannot be stored. */
  async add(newRecord) {
    const record = this.#deletedEventIds.has(newRecord.eventId)
      ? {...newRecord, ...haltPhoto('event_not_found')}
      : newRecord;
    await this.#storage.saveRecord(record);
    const recentIds = this.index.getRecentIds(record.sessionId);
    const evictedId = recentIds[RECENT_PHOTO_COUNT - 1];
    this.index.put(record);
    if (record.sessionId) {
      this.requestThumbnail(record.id);
    }
    this.#onChange();
    if (evictedId) {
      await this.#removeUnusedPreview(evictedId).catch(this.#onError);
    }
  }

  /**
   * Changes a record at once, and resolves when the change is stored. A failed write is only
   * reported: the stored record is then older, and repeating any step from it is harmless.
   */
  async update(id, changes) {
    const previous = this.get(id);
    const record = {...previous, ...changes};
    this.index.put(record);
    const saving = this.#save(previous, record).catch(this.#onError);
    this.#onChange();
    await saving;
  }

  /** Halts the event's photos, now and as they arrive, until they are moved or discarded. */
  markEventDeleted(eventId) {
    this.#deletedEventIds.add(eventId);
    for (const record of this.index.listUnfinished()) {
      if (record.eventId === eventId && record.activity !== 'uploading') {
        this.update(record.id, {
          ...haltPhoto('event_not_found'),
          hasUnsentVisibility: false,
        });
      }
    }
  }

  requestThumbnail(id) {
    const record = this.get(id);
    if (!record.hasPreview && !isFinished(record)) {
      this.#previews.requestThumbnail(id);
    }
  }

  /** Resolves to true when the photo's proxy exists. */
  async prepareProxy(id) {
    const {hasPreview, size} = this.get(id);
    return (hasPreview && Boolean(size)) || this.#previews.requestProxy(id);
  }

  async #save(previous, record) {
    const {id} = record;
    if (isFinished(record) && !isFinished(previous)) {
      // In this order, a kill leaves neither a file to recover nor an unfinished record without one.
      await this.#storage.writeRecord(record);
      await this.#previews.waitForRender(id);
      await this.#storage.removeOriginal(id);
      await this.#storage.saveRecord(this.get(id));
      await this.#removeUnusedPreview(id);
      return;
    }
    const changedFields = Object.keys(record).filter(
      name => record[name] !== previous[name],
    );
    if (changedFields.some(name => !UNSTORED_FIELDS.includes(name))) {
      await this.#storage.saveRecord(record);
    }
    const isManifestStale =
      changedFields.includes('eventId') || changedFields.includes('isHidden');
    if (isManifestStale && !isFinished(this.get(id))) {
      await this.#storage.saveManifest(this.get(id));
    }
  }

  async #removeUnusedPreview(id) {
    const record = this.get(id);
    const isRecent = this.index.getRecentIds(record.sessionId).includes(id);
    if (isFinished(record) && !isRecent) {
      await this.#storage.removeFile('previews', id);
    }
  }
}

import {parseISO} from 'date-fns';

import {parseJson} from '../parseJson';
import {DEFAULT_SETTINGS} from './constants';
import {EXIF_HEAD_BYTES, readExif} from './exif';
import {createRecord, isFinished} from './photoRecord';

const FORMAT_VERSION = 1;

const FILE_KINDS = ['partial', 'originals', 'manifests', 'previews'];

const serializeRecord = ({activity, hasPreview, ...storedFields}) =>
  JSON.stringify(storedFields);

/**
 * One user's queue on the device, in the format that docs/uploads.md describes. A file in
 * `originals` is always complete, and its manifest is written before it, so the record can be
 * rebuilt from the two.
 */
export default class QueueStorage {
  #storage;
  #files;
  #onError;
  #keyPrefix;
  #directory;
  #openSessionIds = new Set();
  #isErased = false;

  constructor({userId, storage, files, onError}) {
    this.#onError = onError;
    this.#storage = storage;
    this.#files = files;
    this.#keyPrefix = `uploads:v${FORMAT_VERSION}:${userId}:`;
    this.#directory = `uploads/v${FORMAT_VERSION}/${userId}`;
  }

  /** Returns a path relative to the document directory. */
  getPath(kind, id) {
    return `${this.#directory}/${kind}/${id}`;
  }

  /** Reads the queue, recovers originals that lack a record, and deletes leftover files. */
  async load() {
    const keys = await this.#storage.getAllKeys();
    const [settings] = await this.#readValues(keys, 'settings');
    const sessions = await this.#readValues(keys, 'session:');
    const records = (await this.#readValues(keys, 'photo:')).map(createRecord);
    const ids = await this.#listFileIds();
    sessions.forEach(session => this.#trackSession(session));

    const recordedIds = new Set(records.map(record => record.id));
    const unrecordedIds = ids.originals.filter(id => !recordedIds.has(id));
    // One bad file must not keep the queue from starting. It stays for the next start.
    await this.#removeLeftovers(ids, records, unrecordedIds).catch(
      this.#onError,
    );
    for (const id of unrecordedIds) {
      await this.#recoverRecord(id).then(
        record => records.push(record),
        this.#onError,
      );
    }
    const previewIds = new Set(ids.previews);
    return {
      settings: {...DEFAULT_SETTINGS, ...settings},
      sessions,
      records: records
        .map(record => ({
          ...record,
          hasPreview: previewIds.has(record.id),
        }))
        .sort((first, second) => first.receivedAt - second.receivedAt),
    };
  }

  /** Turns the complete file at `partial/<manifest.id>` into an original. Saves no record. */
  async commitFile(manifest) {
    const {id} = manifest;
    await this.saveManifest(manifest);
    await this.#files.move(
      this.getPath('partial', id),
      this.getPath('originals', id),
    );
    return this.#buildRecord(manifest);
  }

  /** Saves what recovery cannot learn from the original itself. */
  saveManifest(record) {
    const {id, eventId, sessionId, isSessionDetached, source} = record;
    const {fileName, takenAt, receivedAt, isHidden} = record;
    return this.#files.writeText(
      this.getPath('manifests', id),
      JSON.stringify({
        id,
        eventId,
        sessionId,
        isSessionDetached,
        source,
        fileName,
        takenAt,
        receivedAt,
        isHidden,
      }),
    );
  }

  /** An open session needs its finished records too, for its counts after a restart. */
  isRecordNeeded(record) {
    return (
      !isFinished(record) ||
      record.hasUnsentVisibility ||
      this.#openSessionIds.has(record.sessionId)
    );
  }

  writeRecord(record) {
    const key = this.#getKey('photo', record.id);
    return this.#writeValue(key, serializeRecord(record));
  }

  /** Writes the record, or deletes it if it is no longer needed. */
  saveRecord(record) {
    return this.isRecordNeeded(record)
      ? this.writeRecord(record)
      : this.#storage.removeItem(this.#getKey('photo', record.id));
  }

  async removeOriginal(id) {
    await this.removeFile('originals', id);
    await this.removeFile('manifests', id);
  }

  removeFile(kind, id) {
    return this.#files.remove(this.getPath(kind, id));
  }

  saveSession(session) {
    this.#trackSession(session);
    const key = this.#getKey('session', session.id);
    return this.#writeValue(key, JSON.stringify(session));
  }

  removeSession(id) {
    return this.#storage.removeItem(this.#getKey('session', id));
  }

  saveSettings(settings) {
    const key = `${this.#keyPrefix}settings`;
    return this.#writeValue(key, JSON.stringify(settings));
  }

  /** Deletes everything of this user, and ignores the writes of work that is still ending. */
  async erase() {
    this.#isErased = true;
    const keys = await this.#storage.getAllKeys();
    await this.#storage.multiRemove(
      keys.filter(key => key.startsWith(this.#keyPrefix)),
    );
    await this.#removeLeftovers(await this.#listFileIds(), []);
  }

  async #writeValue(key, text) {
    if (!this.#isErased) {
      await this.#storage.setItem(key, text);
    }
  }

  #getKey(kind, id) {
    return `${this.#keyPrefix}${kind}:${id}`;
  }

  #trackSession({id, endedAt}) {
    if (endedAt) {
      this.#openSessionIds.delete(id);
    } else {
      this.#openSessionIds.add(id);
    }
  }

  async #readValues(keys, prefix) {
    const entries = await this.#storage.multiGet(
      keys.filter(key => key.startsWith(this.#keyPrefix + prefix)),
    );
    // One unreadable value must not block the others.
    return entries.map(([, text]) => parseJson(text)).filter(Boolean);
  }

  async #listFileIds() {
    const ids = {};
    for (const kind of FILE_KINDS) {
      const directory = `${this.#directory}/${kind}`;
      await this.#files.createDirectory(directory);
      ids[kind] = await this.#files.list(directory);
    }
    return ids;
  }

  async #buildRecord(manifest) {
    const path = this.getPath('originals', manifest.id);
    const exif = readExif(
      await this.#files.readRange(path, 0, EXIF_HEAD_BYTES),
    );
    return createRecord({
      ...manifest,
      byteCount: await this.#files.getSize(path),
      exif,
      takenAt: exif.captureTime
        ? parseISO(exif.captureTime).toISOString()
        : manifest.takenAt,
    });
  }

  async #recoverRecord(id) {
    const text = await this.#files.readText(this.getPath('manifests', id));
    // Without a manifest the event is unknown, so the photographer has to choose one.
    const manifest = parseJson(text) ?? {
      id,
      eventId: null,
      source: 'import',
      fileName: `${id}.jpg`,
      takenAt: null,
      receivedAt: Date.now(),
      isHalted: true,
      error: 'event_not_found',
    };
    return this.#buildRecord({
      ...manifest,
      mayBeOnServer: true,
      hasUnsentVisibility: Boolean(manifest.isHidden),
    });
  }

  async #removeLeftovers(ids, records, unrecordedIds = []) {
    const collectIds = list =>
      new Set([...unrecordedIds, ...list.map(record => record.id)]);
    const unfinishedIds = collectIds(records.filter(item => !isFinished(item)));
    const keptIds = {
      partial: new Set(),
      originals: unfinishedIds,
      manifests: unfinishedIds,
      previews: collectIds(records),
    };
    for (const kind of FILE_KINDS) {
      for (const id of ids[kind]) {
        if (!keptIds[kind].has(id)) {
          await this.removeFile(kind, id);
        }
      }
    }
  }
}

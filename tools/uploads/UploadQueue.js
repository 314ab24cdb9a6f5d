import {createBackgroundTasks} from './backgroundTasks';
import Conditions from './Conditions';
import Intake from './Intake';
import {isFinished, isRetryable, Stage} from './photoRecord';
import PhotoRepository from './PhotoRepository';
import QueueStorage from './QueueStorage';
import QueueView from './QueueView';
import SessionOutbox from './SessionOutbox';
import TransferPool from './TransferPool';
import {finishPhoto, reassignPhoto, resetPhoto} from './transitions';

/** One user's upload queue. docs/uploads.md describes its states and rules. */
export default class UploadQueue {
  /** @type {QueueView} */
  view;

  #createId;
  #storage;
  #conditions;
  #photos;
  #sessions;
  #intake;
  #transfers;
  #tasks;
  #loading = null;
  #isAdvanceScheduled = false;

  /** @param {import('./types').QueueOptions} options */
  constructor(options) {
    const {userId, api, files, images, timers, createId, onError} = options;
    const onChange = () => this.#scheduleAdvance();
    const storage = new QueueStorage({
      userId,
      files,
      onError,
      storage: options.storage,
    });
    const conditions = new Conditions(onChange);
    const photos = new PhotoRepository({
      storage,
      files,
      images,
      onChange,
      onError,
    });
    const sessions = new SessionOutbox({api, storage});
    const context = {api, files, timers, storage, conditions, photos, sessions};

    this.view = new QueueView(context);
    this.#createId = createId;
    this.#storage = storage;
    this.#conditions = conditions;
    this.#photos = photos;
    this.#sessions = sessions;
    this.#intake = new Intake({...context, createId});
    this.#transfers = new TransferPool({
      ...context,
      onProgress: (id, fraction) => this.view.setProgress(id, fraction),
    });
    this.#tasks = createBackgroundTasks({...context, intake: this.#intake});
  }

  /** Loads the stored queue and starts sending. */
  async start() {
    this.#conditions.update({isStarted: true, isAuthorized: true});
    await this.#load();
  }

  /** Stops sending, as at sign-out. Everything unsent stays on the device. */
  stop() {
    this.#conditions.update({isStarted: false});
    this.#transfers.cancelAll();
  }

  /** Stops for good and deletes the user's photos and records, as when the account is deleted. */
  async eraseAll() {
    await this.#load();
    this.stop();
    await this.#storage.erase();
  }

  setNetwork({isOnline, isWifi}) {
    if (isWifi !== this.#conditions.values.isWifi || !isOnline) {
      this.#transfers.rate.reset();
    }
    this.#conditions.update({
      hasNetwork: isOnline,
      isServerReachable: true,
      isWifi,
    });
  }

  setAppActive(isAppActive) {
    this.#conditions.update({isAppActive});
    if (!isAppActive) {
      this.#transfers.markSuspended();
    }
  }

  setBalance(balance) {
    this.#conditions.update({isBlockedByCredits: balance <= 0});
  }

  /** @param {'live' | 'offline'} mode */
  setMode(mode) {
    return this.updateSettings({mode});
  }

  /** @param {{mode?: string, isProxyFirst?: boolean, isWifiOnly?: boolean}} changes */
  async updateSettings(changes) {
    await this.#load();
    this.#conditions.update(changes);
    const {mode, isProxyFirst, isWifiOnly} = this.#conditions.values;
    await this.#storage.saveSettings({mode, isProxyFirst, isWifiOnly});
  }

  /** Resolves to the new capture session's id, with or without a network. */
  async startSession({eventId, cameraBrand, cameraModel, transport}) {
    await this.#load();
    const id = this.#createId();
    const camera = {cameraBrand, cameraModel, transport};
    await this.#sessions.startSession({id, eventId, ...camera});
    this.#tasks.sessions.runNow();
    return id;
  }

  async endSession(sessionId, endedAt = new Date().toISOString()) {
    await this.#load();
    await this.#sessions.endSession(sessionId, endedAt);
    this.#tasks.sessions.runNow();
    this.#photos.removeUnneededRecords(
      record => record.sessionId === sessionId,
    );
  }

  /** The camera link's `createFile`. Rejects with the code `storage_full` on a full phone. */
  async createFile({eventId, sessionId = null, fileName, byteCount, takenAt}) {
    await this.#load();
    const description = {eventId, sessionId, fileName, byteCount, takenAt};
    return this.#intake.createFile(description);
  }

  /** @param {import('./types').PickedFile} pickedFile */
  async importFile(eventId, pickedFile) {
    await this.#load();
    await this.#intake.importFile(eventId, pickedFile);
  }

  requestThumbnail(id) {
    this.#photos.requestThumbnail(id);
  }

  async setHidden(id, isHidden) {
    const {stage} = this.#photos.get(id);
    if (isHidden && stage === Stage.UNSENT) {
      // The request in transit says that the photo is visible, so it starts again.
      this.#transfers.cancelTransfer(id);
    }
    await this.#photos.update(id, {isHidden, hasUnsentVisibility: true});
    this.#tasks.visibility.runNow();
  }

  async retry(id) {
    const record = this.#photos.get(id);
    if (isRetryable(record)) {
      this.#transfers.endBackoff(id);
      await this.#photos.update(id, resetPhoto(record));
    }
  }

  /** Retries the failed photos of one event, or of all events without `eventId`. */
  async retryAll(eventId) {
    await Promise.all(
      this.#photos.index
        .listUnfinished()
        .filter(record => !eventId || record.eventId === eventId)
        .map(record => this.retry(record.id)),
    );
  }

  /** Sends halted photos, such as those of a deleted event, to the event `eventId`. */
  movePhotos(ids, eventId) {
    return this.#updateHalted(ids, reassignPhoto(eventId));
  }

  /** Deletes halted photos from the phone. */
  discardPhotos(ids) {
    const changes = {...finishPhoto('discarded'), hasUnsentVisibility: false};
    return this.#updateHalted(ids, changes);
  }

  async #updateHalted(ids, changes) {
    await Promise.all(
      ids
        .map(id => this.#photos.get(id))
        .filter(record => record.isHalted && !isFinished(record))
        .map(record => this.#photos.update(record.id, changes)),
    );
  }

  /** Loads once. After a failure, the next caller tries again. */
  #load() {
    this.#loading ??= this.#storage.load().then(
      ({settings, sessions, records}) => {
        this.#photos.restore(records);
        this.#sessions.restore(sessions);
        this.#conditions.update({...settings, isLoaded: true, loadError: null});
      },
      error => {
        this.#loading = null;
        this.#conditions.update({loadError: error});
        throw error;
      },
    );
    return this.#loading;
  }

  /** Batches the changes of one turn, so that a change of many photos is handled once. */
  #scheduleAdvance() {
    if (this.#isAdvanceScheduled) {
      return;
    }
    this.#isAdvanceScheduled = true;
    Promise.resolve().then(() => {
      this.#transfers.fillSlots();
      this.#isAdvanceScheduled = false;
      Object.values(this.#tasks).forEach(task => task.schedule());
      this.view.announceChange();
    });
  }
}

import {MAX_CONCURRENT_UPLOADS, RETRY_DELAYS_MS} from './constants';
import {UploadError} from './errors';
import {isFinished} from './photoRecord';
import RateEstimator from './RateEstimator';
import {chooseNextUpload} from './scheduler';
import Transfer from './Transfer';
import {applyAcceptance, applyUploadError} from './transitions';

/** True for a failure that says nothing about the photo: no response, or a 5xx. */
const isTransportFailure = error =>
  error instanceof UploadError
    ? error.code === 'upload_stalled'
    : !error.status || error.status >= 500;

/** Fills the upload slots, and records each attempt's outcome. */
export default class TransferPool {
  rate = new RateEstimator();

  #context;
  #transfers = new Map();
  #backoffTimers = new Map();

  /** @param {{api, files, timers, storage, photos, sessions, conditions, onProgress}} context */
  constructor(context) {
    this.#context = {...context, rate: this.rate};
  }

  fillSlots() {
    while (
      this.#context.conditions.canUpload &&
      this.#transfers.size < MAX_CONCURRENT_UPLOADS
    ) {
      const job = this.#chooseJob();
      if (!job) {
        return;
      }
      this.#runTransfer(new Transfer(job, this.#context));
    }
  }

  cancelTransfer(id) {
    this.#transfers.get(id)?.cancel();
  }

  /** Cancels the transfers and the backoff delays. No photo uses an attempt. */
  cancelAll() {
    this.#transfers.forEach(transfer => transfer.cancel());
    [...this.#backoffTimers.keys()].forEach(id => this.endBackoff(id));
  }

  markSuspended() {
    this.#transfers.forEach(transfer => {
      transfer.wasSuspended = true;
    });
  }

  endBackoff(id) {
    const {photos, timers} = this.#context;
    if (this.#backoffTimers.has(id)) {
      timers.clearTimeout(this.#backoffTimers.get(id));
      this.#backoffTimers.delete(id);
    }
    if (photos.get(id).activity === 'backoff') {
      photos.update(id, {activity: null});
    }
  }

  #chooseJob() {
    const {photos, conditions} = this.#context;
    const hasCredits = !conditions.values.isBlockedByCredits;
    return chooseNextUpload({
      nextNew: photos.index.peekLane('new', hasCredits),
      nextOriginal: photos.index.peekLane('original', hasCredits),
      backlogBytes: photos.index.backlogBytes,
      bytesPerMs: this.rate.getBytesPerMs(),
      isOriginalSlotBusy: [...this.#transfers.values()].some(
        transfer => transfer.job.usesOriginalSlot,
      ),
      isProxyFirst: conditions.values.isProxyFirst,
      areOriginalsHeld: conditions.areOriginalsHeld,
    });
  }

  async #runTransfer(transfer) {
    const {photos, conditions} = this.#context;
    const {id} = transfer.job;
    transfer.wasSuspended = !conditions.values.isAppActive;
    this.#transfers.set(id, transfer);
    photos.update(id, {activity: 'uploading'});

    let getChanges;
    try {
      const photo = await transfer.run();
      getChanges = record => applyAcceptance(record, photo);
    } catch (error) {
      getChanges = await this.#handleFailure(transfer, error);
    }

    const record = photos.get(id);
    const changes = isFinished(record) ? {} : getChanges(record);
    this.#transfers.delete(id);
    if (changes.activity === 'backoff') {
      this.#startBackoff(id, changes.attempts ?? 1);
    }
    photos.update(id, {activity: null, ...changes});
  }

  /** Updates the queue's conditions, and resolves to a function that gives the record's changes. */
  async #handleFailure(transfer, error) {
    const {api, photos, conditions} = this.#context;
    const {id, variant} = transfer.job;
    const hasResponse = !isTransportFailure(error);
    const isOutage =
      !hasResponse && !transfer.isCancelled && !(await this.#checkServer());
    if (transfer.isCancelled || isOutage) {
      return () => ({});
    }
    if (transfer.wasSuspended && !hasResponse && !error.status) {
      return () => ({activity: 'backoff'});
    }
    if (error.status === 401) {
      conditions.update({isAuthorized: api.hasToken()});
    } else if (error.status === 402) {
      conditions.update({isBlockedByCredits: true});
    } else if (error.code === 'event_not_found') {
      photos.markEventDeleted(photos.get(id).eventId);
    }
    const {status, details} = error;
    // The native uploader's error codes differ by platform.
    const isCoded = error instanceof UploadError || status > 0;
    const code = isCoded ? error.code : 'upload_failed';
    return record => ({
      ...(hasResponse && {mayBeOnServer: transfer.isResend}),
      ...applyUploadError(record, {status, code, details}, variant),
    });
  }

  /** The network listener reports an outage late, so a failure is checked against the server. */
  async #checkServer() {
    const {api, conditions} = this.#context;
    if (conditions.isOnline && !(await api.checkHealth())) {
      conditions.update({isServerReachable: false});
    }
    return conditions.isOnline;
  }

  #startBackoff(id, attempts) {
    const timer = this.#context.timers.setTimeout(
      () => this.endBackoff(id),
      RETRY_DELAYS_MS[attempts - 1],
    );
    this.#backoffTimers.set(id, timer);
  }
}

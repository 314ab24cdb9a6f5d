import {MAX_FILE_BYTES, STALL_TIMEOUT_MS} from './constants';
import {UploadError} from './errors';
import {isTruncatedJpeg} from './isTruncatedJpeg';
import {Stage} from './photoRecord';

const createFields = (record, variant) => ({
  fileName: record.fileName,
  takenAt: record.takenAt,
  sessionId: record.isSessionDetached ? null : record.sessionId,
  // Since its proxy, the photo may have been unhidden or deleted elsewhere. An old `isHidden`
  // would hide it again, and the source `import` would bring it back.
  ...((record.stage === Stage.UNSENT || record.serverStatus === 'failed') && {
    isHidden: record.isHidden,
    source: record.source,
  }),
  ...(variant === 'proxy' && {
    variant,
    originalSha256: record.sha256,
    ...record.exif,
    ...record.size,
  }),
});

/** One attempt to upload a photo's proxy or original. */
export default class Transfer {
  /** True when the queue itself ended the attempt. */
  isCancelled = false;
  /** True when the app left the foreground during the attempt. */
  wasSuspended = false;
  /** True when an earlier request for the photo got no response. */
  isResend = false;

  #context;
  #controller = new AbortController();
  #stallTimer = null;

  /** @param {{id: string, variant: 'proxy' | 'original', usesOriginalSlot: boolean}} job */
  constructor(job, context) {
    this.job = job;
    this.#context = context;
  }

  cancel() {
    this.isCancelled = true;
    this.#controller.abort();
  }

  /** Resolves to the server's photo. */
  async run() {
    const {photos, sessions, files, storage, rate} = this.#context;
    const {id, variant} = this.job;
    const {sessionId, mayBeOnServer} = photos.get(id);
    this.isResend = mayBeOnServer;
    await this.#checkOriginal();
    const [sha256] = await Promise.all([
      photos.get(id).sha256 ?? files.hash(storage.getPath('originals', id)),
      variant === 'proxy' && this.#prepareProxy(),
      sessions.sendSession(sessionId),
    ]);
    const kind = variant === 'proxy' ? 'previews' : 'originals';
    const path = storage.getPath(kind, id);
    const byteCount = await files.getSize(path);
    await photos.update(id, {sha256, mayBeOnServer: true});
    if (this.isCancelled) {
      throw new UploadError('cancelled', `Upload of photo ${id} was cancelled`);
    }
    return rate.measureTransfer(byteCount, () => this.#sendFile(path));
  }

  async #checkOriginal() {
    const {files, storage} = this.#context;
    const path = storage.getPath('originals', this.job.id);
    const byteCount = await files.getSize(path);
    if (byteCount === null) {
      throw new UploadError('file_missing', `${path} does not exist`);
    }
    if (byteCount > MAX_FILE_BYTES) {
      const message = `${path} has ${byteCount} bytes, over ${MAX_FILE_BYTES}`;
      throw new UploadError('file_too_large', message);
    }
  }

  async #prepareProxy() {
    const {files, photos, storage} = this.#context;
    const {id} = this.job;
    const path = storage.getPath('originals', id);
    const [isRendered, isTruncated] = await Promise.all([
      photos.prepareProxy(id),
      isTruncatedJpeg(files, path, photos.get(id).byteCount),
    ]);
    if (!isRendered || isTruncated) {
      throw new UploadError(
        'preview_failed',
        `Photo ${id} has no usable proxy`,
      );
    }
  }

  async #sendFile(path) {
    const {api, photos, timers, onProgress} = this.#context;
    const {id, variant} = this.job;
    const record = photos.get(id);
    let isSettled = false;
    this.#restartStallTimer();
    try {
      return await api.uploadPhoto({
        eventId: record.eventId,
        path,
        fields: createFields(record, variant),
        signal: this.#controller.signal,
        onProgress: fraction => {
          if (!isSettled) {
            this.#restartStallTimer();
            onProgress(id, fraction);
          }
        },
      });
    } catch (error) {
      if (this.#controller.signal.aborted && !this.isCancelled) {
        const message = `No progress for ${STALL_TIMEOUT_MS} ms`;
        throw new UploadError('upload_stalled', message, {cause: error});
      }
      throw error;
    } finally {
      isSettled = true;
      timers.clearTimeout(this.#stallTimer);
      onProgress(id, null);
    }
  }

  #restartStallTimer() {
    const {timers} = this.#context;
    if (this.#stallTimer !== null) {
      timers.clearTimeout(this.#stallTimer);
    }
    this.#stallTimer = timers.setTimeout(
      () => this.#controller.abort(),
      STALL_TIMEOUT_MS,
    );
  }
}

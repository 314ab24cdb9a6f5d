/**
 * The queue's record of one photo.
 *
 * @typedef {object} PhotoRecord
 * @property {string} id Local id, which also names the photo's files.
 * @property {string} eventId
 * @property {string | null} sessionId
 * @property {boolean} isSessionDetached True when the session does not exist in the event.
 * @property {'camera' | 'import'} source
 * @property {string} fileName
 * @property {number} byteCount
 * @property {string | null} takenAt ISO instant: EXIF time, else the camera's.
 * @property {number} receivedAt Epoch milliseconds, strictly increasing.
 * @property {import('./exif').ExifValues} exif
 * @property {{width: number, height: number}} [size] Upright; known once a preview was made.
 * @property {string | null} sha256 Of the original; computed before the first request.
 * @property {string} stage A value of `Stage`.
 * @property {number} attempts Failed attempts in the current stage.
 * @property {string | null} error Code of the latest failure.
 * @property {boolean} isHalted True while the photo needs the photographer's decision.
 * @property {boolean} canProxy False when no usable proxy could be made.
 * @property {boolean} mayBeOnServer True from a request until its response arrives.
 * @property {string | null} photoId The server's id.
 * @property {'processing' | 'ready' | 'failed' | null} serverStatus
 * @property {string | null} cursor Position in the event's change feed.
 * @property {boolean} isHidden
 * @property {boolean} hasUnsentVisibility True until the server has `isHidden`.
 * @property {'uploading' | 'backoff' | null} activity Not stored.
 * @property {boolean} hasPreview Not stored.
 */

/** What the server holds of a photo. */
export const Stage = {
  UNSENT: 'unsent',
  PROXY_SENT: 'proxy_sent',
  ORIGINAL_SENT: 'original_sent',
  /** The phone no longer needs its copy. */
  FINISHED: 'finished',
};

/** The fields of a photo that the server knows nothing about. */
export const UNSENT_FIELDS = {
  stage: Stage.UNSENT,
  attempts: 0,
  error: null,
  isHalted: false,
  mayBeOnServer: false,
  photoId: null,
  serverStatus: null,
  cursor: null,
};

const SKIP_CODES = ['duplicate_photo', 'photo_deleted', 'discarded'];

/** @returns {PhotoRecord} */
export const createRecord = fields => ({
  ...UNSENT_FIELDS,
  sessionId: null,
  isSessionDetached: false,
  sha256: null,
  canProxy: true,
  isHidden: false,
  hasUnsentVisibility: false,
  activity: null,
  hasPreview: false,
  ...fields,
});

export const getCaptureTime = record =>
  record.takenAt ? Date.parse(record.takenAt) : record.receivedAt;

export const compareCaptureOrder = (first, second) =>
  getCaptureTime(first) - getCaptureTime(second) ||
  first.receivedAt - second.receivedAt;

export const isFinished = record => record.stage === Stage.FINISHED;

/** True when the original has yet to be accepted by the server. */
export const lacksOriginal = record =>
  record.stage === Stage.UNSENT || record.stage === Stage.PROXY_SENT;

export const needsUpload = record => lacksOriginal(record) && !record.isHalted;

/** The server checks duplicates first, so a possible resend is worth trying without credits. */
export const needsCredit = record => !record.photoId && !record.mayBeOnServer;

/** True while the queue waits for the server's verdict on an upload. */
export const isAwaitingServer = record =>
  !record.isHalted &&
  (record.stage === Stage.ORIGINAL_SENT ||
    (record.stage === Stage.PROXY_SENT &&
      record.serverStatus === 'processing'));

export const isOrphaned = record =>
  record.isHalted && record.error === 'event_not_found';

export const isRetryable = record =>
  record.activity === 'backoff' ||
  (record.isHalted &&
    !isOrphaned(record) &&
    !SKIP_CODES.includes(record.error));

/** `serverStatus` is set only once the server's photo is known to be this one. */
export const canSendVisibility = record =>
  record.hasUnsentVisibility && record.serverStatus !== null;

/**
 * Returns the status, with `waiting` for both `captured` and `queued`. Those two depend on
 * the queue's state alone, so a mode switch changes no record.
 */
export const getRecordStatus = record => {
  if (record.isHalted || isFinished(record)) {
    if (SKIP_CODES.includes(record.error)) {
      return 'skipped';
    }
    return record.isHalted ? 'failed' : 'ready';
  }
  if (record.stage === Stage.PROXY_SENT && record.serverStatus === 'ready') {
    return 'ready';
  }
  if (isAwaitingServer(record)) {
    return 'processing';
  }
  return record.activity === 'uploading' ? 'uploading' : 'waiting';
};

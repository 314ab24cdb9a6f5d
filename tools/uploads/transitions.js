/** The queue's state machine: each function returns the changes to a `PhotoRecord`. */
import {RETRY_DELAYS_MS} from './constants';
import {Stage, UNSENT_FIELDS} from './photoRecord';

const PERMANENT_HTTP_STATUSES = [400, 403, 413, 415, 422];
const PERMANENT_CODES = ['event_not_found', 'file_missing', 'file_too_large'];

export const haltPhoto = error => ({isHalted: true, error, activity: null});

export const finishPhoto = (error = null) => ({
  stage: Stage.FINISHED,
  isHalted: false,
  error,
});

/** Applies the server's view of the photo, from an upload's response or a poll. */
export const applyServerPhoto = (record, photo, cursor) => {
  if (photo.sha256 !== record.sha256) {
    // After a 409, other bytes mean that the server holds a different file of this name and time.
    const isDuplicate = record.error === 'duplicate_photo';
    return haltPhoto(isDuplicate ? 'duplicate_photo' : 'hash_mismatch');
  }
  const isVisibilityNewer =
    record.hasUnsentVisibility && record.isHidden !== photo.isHidden;
  const changes = {
    photoId: photo.id,
    serverStatus: photo.status,
    cursor,
    isHidden: isVisibilityNewer ? record.isHidden : photo.isHidden,
    hasUnsentVisibility: isVisibilityNewer,
  };
  if (!photo.originalKey) {
    return {...changes, stage: Stage.PROXY_SENT, error: null};
  }
  if (photo.status === 'ready') {
    const isRepeat =
      record.error === 'duplicate_photo' && !record.mayBeOnServer;
    return {...changes, ...finishPhoto(isRepeat ? 'duplicate_photo' : null)};
  }
  if (photo.status === 'failed') {
    const error = photo.error ?? 'render_failed';
    return {...changes, stage: Stage.ORIGINAL_SENT, ...haltPhoto(error)};
  }
  return {...changes, stage: Stage.ORIGINAL_SENT};
};

/** Applies a 202 response. */
export const applyAcceptance = (record, photo) => {
  const reset = {attempts: 0, error: null, mayBeOnServer: false};
  return {
    ...reset,
    ...applyServerPhoto({...record, ...reset}, photo, photo.cursor),
  };
};

/** Applies the deletion of the server's photo with the id `photoId`. */
export const applyDeletion = (record, photoId) =>
  record.photoId === photoId && record.serverStatus !== null
    ? {...finishPhoto('photo_deleted'), hasUnsentVisibility: false}
    : haltPhoto('photo_deleted');

const applyConflict = (record, {photoId, isDeleted}) =>
  isDeleted
    ? applyDeletion(record, photoId)
    : {
        // Provisional: the poller fetches the photo, which shows what the server holds.
        stage: Stage.ORIGINAL_SENT,
        error: 'duplicate_photo',
        attempts: 0,
        photoId,
        serverStatus: null,
        cursor: null,
      };

const consumeAttempt = (record, error) => {
  const attempts = record.attempts + 1;
  return attempts > RETRY_DELAYS_MS.length
    ? {attempts, ...haltPhoto(error)}
    : {attempts, error, activity: 'backoff'};
};

/**
 * Applies a failed upload.
 *
 * @param {import('./photoRecord').PhotoRecord} record
 * @param {{status?: number, code: string, details?: object}} error
 * @param {'proxy' | 'original'} variant
 */
export const applyUploadError = (record, {status, code, details}, variant) => {
  if (status === 401) {
    return {};
  }
  if (status === 402) {
    return UNSENT_FIELDS;
  }
  if (code === 'duplicate_photo') {
    return applyConflict(record, details);
  }
  if (code === 'session_not_found' && !record.isSessionDetached) {
    return {isSessionDetached: true};
  }
  const isRefused = PERMANENT_HTTP_STATUSES.includes(status);
  const isProxyAtFault = variant === 'proxy' && isRefused && status !== 403;
  if (code === 'preview_failed' || isProxyAtFault) {
    return {canProxy: false};
  }
  if (isRefused || PERMANENT_CODES.includes(code)) {
    return haltPhoto(code);
  }
  return consumeAttempt(record, code);
};

/** Starts the photo again with all of its attempts. */
export const resetPhoto = record => ({
  ...(record.stage === Stage.ORIGINAL_SENT ? UNSENT_FIELDS : {}),
  attempts: 0,
  error: null,
  isHalted: false,
  canProxy: true,
  activity: null,
});

export const reassignPhoto = eventId => ({
  ...UNSENT_FIELDS,
  eventId,
  isSessionDetached: true,
  canProxy: true,
});

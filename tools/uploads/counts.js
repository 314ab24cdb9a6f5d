import {
  getRecordStatus,
  isFinished,
  isOrphaned,
  lacksOriginal,
  Stage,
} from './photoRecord';

export const EMPTY_COUNTS = Object.freeze({
  total: 0,
  waiting: 0,
  uploading: 0,
  processing: 0,
  ready: 0,
  failed: 0,
  skipped: 0,
  /** Waiting or uploading, and unknown to the server. */
  pending: 0,
  /** Failed, but not among the server's failed photos. */
  failedOnDevice: 0,
  /** Kept on the phone after their event was deleted. */
  orphaned: 0,
  /** The server has the proxy only. */
  unsentOriginals: 0,
  /** The only copy of the original is on the phone. */
  unsent: 0,
  /** The phone holds a copy of the original. */
  stored: 0,
});

export const QUEUE_SCOPE = 'queue';

const listCounterNames = record => {
  const status = getRecordStatus(record);
  const isOrphan = isOrphaned(record);
  return [
    'total',
    status,
    record.stage === Stage.UNSENT && !record.isHalted && 'pending',
    status === 'failed' && record.serverStatus !== 'failed' && 'failedOnDevice',
    isOrphan && 'orphaned',
    record.stage === Stage.PROXY_SENT && !isOrphan && 'unsentOriginals',
    status !== 'skipped' && (lacksOriginal(record) || isOrphan) && 'unsent',
    !isFinished(record) && 'stored',
  ].filter(Boolean);
};

/**
 * Adds `record` to (`sign` 1) or removes it from (`sign` -1) the counts of the queue, its event
 * and its session. `countsByScope` is modified; the counts in it are replaced, never modified.
 */
export const adjustCounts = (countsByScope, record, sign) => {
  const names = listCounterNames(record);
  for (const scope of [QUEUE_SCOPE, record.eventId, record.sessionId]) {
    if (scope) {
      const counts = {...(countsByScope.get(scope) ?? EMPTY_COUNTS)};
      names.forEach(name => {
        counts[name] += sign;
      });
      countsByScope.set(scope, counts);
    }
  }
};

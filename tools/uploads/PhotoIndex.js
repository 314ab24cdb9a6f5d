import {RECENT_PHOTO_COUNT} from './constants';
import {adjustCounts, EMPTY_COUNTS} from './counts';
import {
  canSendVisibility,
  compareCaptureOrder,
  isAwaitingServer,
  isFinished,
  needsCredit,
  needsUpload,
  Stage,
} from './photoRecord';
import RecordHeap from './RecordHeap';

const createLane = () => ({free: new RecordHeap(), charged: new RecordHeap()});

const getDuplicateKey = record =>
  [record.eventId, record.fileName.toLowerCase(), record.takenAt].join('/');

const setMembership = (set, id, isMember) =>
  isMember ? set.add(id) : set.delete(id);

/**
 * The records in memory, with every view of them that the queue reads. Each view is updated
 * from the one record that changed, so no capture or upload scans the queue.
 */
export default class PhotoIndex {
  /** Total size of the originals that wait or are in transit. */
  backlogBytes = 0;
  awaitingIds = new Set();
  unsentVisibilityIds = new Set();

  #records = new Map();
  #countsByScope = new Map();
  #recentIdsBySession = new Map();
  #idsByDuplicateKey = new Map();
  /** `new` photos may start with a proxy; for the others only the original remains. */
  #lanes = {new: createLane(), original: createLane()};

  get(id) {
    return this.#records.get(id);
  }

  listAll() {
    return [...this.#records.values()];
  }

  listUnfinished() {
    return this.listAll().filter(record => !isFinished(record));
  }

  getCounts(scope) {
    return this.#countsByScope.get(scope) ?? EMPTY_COUNTS;
  }

  /** Returns the ids of the session's latest photos, newest first. */
  getRecentIds(sessionId) {
    return this.#recentIdsBySession.get(sessionId) ?? [];
  }

  /** Returns the unfinished record with the same event, name and capture time. */
  findSameCapture(record) {
    return this.get(this.#idsByDuplicateKey.get(getDuplicateKey(record)));
  }

  /** Returns the earliest record in the lane that can start now. */
  peekLane(laneName, hasCredits) {
    const {free, charged} = this.#lanes[laneName];
    return (hasCredits ? [free, charged] : [free])
      .map(heap => this.get(heap.peekId()))
      .filter(Boolean)
      .sort(compareCaptureOrder)[0];
  }

  /** Adds a record, or replaces the one with the same id. */
  put(record) {
    const previous = this.get(record.id);
    if (previous) {
      this.#unindex(previous);
    } else if (record.sessionId) {
      const recentIds = [record.id, ...this.getRecentIds(record.sessionId)];
      this.#recentIdsBySession.set(
        record.sessionId,
        recentIds.slice(0, RECENT_PHOTO_COUNT),
      );
    }
    this.#records.set(record.id, record);
    this.#index(record);
  }

  #getHeap(record) {
    const isNew = record.stage === Stage.UNSENT && record.canProxy;
    const lane = this.#lanes[isNew ? 'new' : 'original'];
    return needsCredit(record) ? lane.charged : lane.free;
  }

  #index(record) {
    const {id} = record;
    adjustCounts(this.#countsByScope, record, 1);
    setMembership(this.awaitingIds, id, isAwaitingServer(record));
    setMembership(this.unsentVisibilityIds, id, canSendVisibility(record));
    if (needsUpload(record)) {
      this.backlogBytes += record.byteCount;
      this.#idsByDuplicateKey.set(getDuplicateKey(record), id);
      if (!record.activity) {
        this.#getHeap(record).add(record);
      }
    }
  }

  #unindex(record) {
    adjustCounts(this.#countsByScope, record, -1);
    if (needsUpload(record)) {
      this.backlogBytes -= record.byteCount;
      this.#idsByDuplicateKey.delete(getDuplicateKey(record));
      this.#getHeap(record).delete(record.id);
    }
  }
}

import {
  BALANCE_POLL_INTERVAL_MS,
  FREE_SPACE_POLL_INTERVAL_MS,
  OUTBOX_RETRY_INTERVAL_MS,
  REACHABILITY_POLL_INTERVAL_MS,
  STATUS_POLL_INTERVAL_MS,
} from './constants';
import {QUEUE_SCOPE} from './counts';
import RepeatingTask from './RepeatingTask';
import {pollStatuses, sendVisibility} from './serverSync';

/** Creates the queue's periodic work. An idle queue has no timer and makes no request. */
export const createBackgroundTasks = context => {
  const {api, timers, photos, sessions, intake, conditions} = context;
  const {index} = photos;

  // Any other failure is transient, and the task's next run repeats the request.
  const onError = error => {
    if (error.status === 401) {
      conditions.update({isAuthorized: api.hasToken()});
    }
  };
  const createTask = (intervalMs, hasWork, run) =>
    new RepeatingTask({timers, intervalMs, hasWork, run, onError});

  return {
    statuses: createTask(
      STATUS_POLL_INTERVAL_MS,
      () => conditions.canRequest && index.awaitingIds.size > 0,
      () => pollStatuses(context),
    ),
    visibility: createTask(
      STATUS_POLL_INTERVAL_MS,
      () => conditions.canRequest && index.unsentVisibilityIds.size > 0,
      () => sendVisibility(context),
    ),
    sessions: createTask(
      OUTBOX_RETRY_INTERVAL_MS,
      () => conditions.canUpload && sessions.hasUnsentSessions,
      () => sessions.sendAll(),
    ),
    balance: createTask(
      BALANCE_POLL_INTERVAL_MS,
      () =>
        conditions.canUpload &&
        conditions.values.isBlockedByCredits &&
        index.getCounts(QUEUE_SCOPE).waiting > 0,
      async () => {
        const balance = await api.getBalance();
        conditions.update({isBlockedByCredits: balance <= 0});
      },
    ),
    reachability: createTask(
      REACHABILITY_POLL_INTERVAL_MS,
      () =>
        conditions.isRunning &&
        conditions.values.hasNetwork &&
        !conditions.values.isServerReachable,
      async () => {
        conditions.update({isServerReachable: await api.checkHealth()});
      },
    ),
    freeSpace: createTask(
      FREE_SPACE_POLL_INTERVAL_MS,
      () => conditions.isRunning && conditions.values.isStorageFull,
      () => intake.checkFreeSpace(),
    ),
  };
};

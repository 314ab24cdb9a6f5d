import {createStore} from 'zustand/vanilla';

import {
  CameraError,
  ErrorCode,
  LinkStatus,
} from '../../modules/camera-link/src';

/**
 * Resuming uploads every photo taken in the meantime without asking. After this long those
 * photos may belong to another job, so the session ends instead.
 */
export const MAX_RESUME_INTERVAL_MS = 3 * 60 * 60 * 1000;
const HEARTBEAT_INTERVAL_MS = 60_000;

/**
 * @typedef {object} CameraSession
 * @property {string} id The capture session's id.
 * @property {string} eventId
 * @property {string} eventName
 * @property {import('../../modules/camera-link/src/types').Camera} camera
 */

export const isLinkDown = ({status}) =>
  status === LinkStatus.DISCONNECTED || status === LinkStatus.FAILED;

// The link also reports each connection failure in its state, which Shoot shows.
const ignoreLinkError = () => {};

/**
 * Binds the camera link to one capture session of the upload queue. The session is stored per
 * user, so that it resumes after the app is killed. Nothing here needs a network.
 */
export const createCameraSessionStore = ({
  cameraLink,
  queue,
  storage,
  timers,
  userId,
  onError,
}) => {
  const storageKey = `cameraSession.${userId}`;
  let lastActiveTime = 0;
  let heartbeatTimerId = null;
  // Incremented whenever an operation in progress becomes obsolete.
  let generation = 0;

  return createStore((set, get) => {
    const saveSession = () => {
      lastActiveTime = Date.now();
      const stored = {session: get().session, lastActiveTime};
      storage.setItem(storageKey, JSON.stringify(stored)).catch(onError);
    };

    const createLinkOptions = (eventId, getSessionId) => ({
      inventoryKey: eventId,
      createFile: async photo =>
        queue.createFile({...photo, eventId, sessionId: await getSessionId()}),
    });

    const closeSession = async (session, endedAt) => {
      await queue.endSession(session.id, endedAt);
      await storage.removeItem(storageKey);
    };

    const endSession = async endedAt => {
      const {session} = get();
      generation += 1;
      set({session: null, pendingEvent: null});
      await Promise.all([
        cameraLink.disconnect(),
        session && closeSession(session, endedAt),
      ]);
    };

    /** Returns false, and ends the session, if the camera has been away for too long. */
    const checkResumable = () => {
      const isResumable = Date.now() - lastActiveTime <= MAX_RESUME_INTERVAL_MS;
      if (!isResumable) {
        endSession(new Date(lastActiveTime).toISOString()).catch(onError);
      }
      return isResumable;
    };

    const recordActivity = () => {
      if (get().session && checkResumable()) {
        saveSession();
      }
    };

    // A suspended app still reports `connected`, so only a gap in this heartbeat reveals it.
    const scheduleHeartbeat = () => {
      heartbeatTimerId = timers.setTimeout(() => {
        scheduleHeartbeat();
        if (get().link.status === LinkStatus.CONNECTED) {
          recordActivity();
        }
      }, HEARTBEAT_INTERVAL_MS);
    };

    const restoreSession = async () => {
      const startGeneration = generation;
      const stored = JSON.parse(await storage.getItem(storageKey));
      if (!stored || generation !== startGeneration) {
        return;
      }
      const {id, eventId, camera} = stored.session;
      lastActiveTime = stored.lastActiveTime;
      set({session: stored.session});
      if (!checkResumable()) {
        return;
      }
      cameraLink
        .connect(camera.brand, camera.transport, {
          ...createLinkOptions(eventId, () => id),
          cameraId: camera.id,
          isResuming: true,
        })
        .catch(ignoreLinkError);
    };

    const handleLinkState = link => {
      const wasConnected = get().link.status === LinkStatus.CONNECTED;
      set({link});
      if (wasConnected !== (link.status === LinkStatus.CONNECTED)) {
        recordActivity();
      }
    };

    const assertCurrent = expectedGeneration => {
      if (generation !== expectedGeneration) {
        throw new CameraError(ErrorCode.CANCELED, 'connect was canceled');
      }
    };

    const openSession = async (event, {brand, transport, ...options}) => {
      const startGeneration = generation;
      // The link may deliver a photo before the session is stored, so createFile awaits its id.
      const sessionIdPromise = cameraLink
        .connect(brand, transport, {
          ...options,
          ...createLinkOptions(event.id, () => sessionIdPromise),
        })
        .then(({model}) =>
          queue.startSession({
            eventId: event.id,
            cameraBrand: brand,
            cameraModel: model,
            transport,
          }),
        );
      const id = await sessionIdPromise;
      if (generation !== startGeneration) {
        await queue.endSession(id);
      }
      assertCurrent(startGeneration);
      const {camera} = cameraLink.getState();
      return {id, eventId: event.id, eventName: event.name, camera};
    };

    return {
      /** False until the stored session has been read. */
      isLoaded: false,
      /** @type {CameraSession | null} */
      session: null,
      /** The event that `connect` is connecting a camera to. */
      pendingEvent: null,
      /** @type {import('../../modules/camera-link/src/types').LinkState} */
      link: cameraLink.getState(),

      /** Resumes a stored session. The returned function disconnects and leaves it stored. */
      start: () => {
        const unsubscribe = cameraLink.onState(handleLinkState);
        scheduleHeartbeat();
        restoreSession()
          .catch(onError)
          .finally(() => set({isLoaded: true}));
        return () => {
          generation += 1;
          unsubscribe();
          timers.clearTimeout(heartbeatTimerId);
          cameraLink.disconnect();
        };
      },

      /**
       * Ends any current session and starts one for `event`. Rejects with the link's CameraError.
       *
       * @param {{id: string, name: string}} event
       * @param {{brand: string, transport: string, address?: string, cameraId?: string}} request
       */
      connect: async (event, request) => {
        const ending = endSession();
        const startGeneration = generation;
        set({pendingEvent: event});
        try {
          await ending;
          assertCurrent(startGeneration);
          set({session: await openSession(event, request), pendingEvent: null});
          saveSession();
        } catch (error) {
          if (generation === startGeneration) {
            await endSession();
          }
          throw error;
        }
      },

      /** Cancels `connect`, and has no effect once it has finished. */
      cancelConnect: () => {
        if (get().pendingEvent) {
          endSession().catch(onError);
        }
      },

      /** Has no effect unless the link of a session is down. */
      reconnect: () => {
        const {session, link} = get();
        if (session && isLinkDown(link) && checkResumable()) {
          cameraLink.reconnect().catch(ignoreLinkError);
        }
      },

      endSession: () => endSession(),
    };
  });
};

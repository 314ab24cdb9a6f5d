import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useApi} from '../api/ApiProvider';
import {creditKeys, useBalance} from '../api/credits';
import {queryKeys} from '../api/queryKeys';
import {createRequiredContext} from '../createRequiredContext';
import {useServices} from '../services/ServicesProvider';
import {QUEUE_SCOPE} from '../uploads/counts';
import {createQueueApi} from '../uploads/createQueueApi';
import UploadQueue from '../uploads/UploadQueue';
import {useAuth, useSignOutListener} from './AuthProvider';

const INVALIDATION_INTERVAL_MS = 1000;
const LIST_INTERVAL_MS = 300;

const [UploadsContext, useUploadQueue] =
  createRequiredContext('UploadsProvider');

/** Calls `listener` after changes to the queue, at most once in `intervalMs`. */
const subscribeThrottled = (view, intervalMs, listener) => {
  let timer = null;
  const unsubscribe = view.store.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = null;
      listener();
    }, intervalMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

const useQueueLifecycle = queue => {
  const {network, crashReporter} = useServices();

  useEffect(() => {
    const reportNetwork = () =>
      queue.setNetwork({
        isOnline: network.isOnline(),
        isWifi: network.isWifi(),
      });
    reportNetwork();
    const unsubscribe = network.subscribe(reportNetwork);
    const appStateSubscription = AppState.addEventListener('change', state =>
      queue.setAppActive(state === 'active'),
    );
    queue.start().catch(error => crashReporter.report(error));
    return () => {
      queue.stop();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [queue, network, crashReporter]);

  useSignOutListener(({reason}) => reason === 'deleted' && queue.eraseAll());
};

/** Returns text that changes whenever the queue has changed something on the server. */
const getServerSignature = view => {
  const counts = view.getCounts(QUEUE_SCOPE);
  return [
    counts.processing,
    counts.ready,
    counts.failed,
    counts.unsentOriginals,
    view.getStatus().isBlockedByCredits,
  ].join();
};

/** Tells the queue the balance, and refetches the server data that its uploads change. */
const useServerDataSync = queue => {
  const queryClient = useQueryClient();
  const balance = useBalance().data?.balance;

  useEffect(() => {
    if (balance !== undefined) {
      queue.setBalance(balance);
    }
  }, [queue, balance]);

  useEffect(() => {
    const {view} = queue;
    let lastSignature = getServerSignature(view);
    return subscribeThrottled(view, INVALIDATION_INTERVAL_MS, () => {
      const signature = getServerSignature(view);
      if (signature !== lastSignature) {
        lastSignature = signature;
        queryClient.invalidateQueries({queryKey: creditKeys.all});
        queryClient.invalidateQueries({queryKey: queryKeys.events});
      }
    });
  }, [queue, queryClient]);
};

/** Runs the signed-in user's upload queue. */
const UploadsProvider = ({children}) => {
  const {storage, files, images, uploadFile, timers, createId, crashReporter} =
    useServices();
  const client = useApi();
  const userId = useAuth(state => state.user?.id);
  const [queue] = useState(
    () =>
      new UploadQueue({
        userId,
        storage,
        files,
        images,
        timers,
        createId,
        api: createQueueApi(client, uploadFile),
        onError: error => crashReporter.report(error),
      }),
  );
  useQueueLifecycle(queue);
  useServerDataSync(queue);

  return <UploadsContext value={queue}>{children}</UploadsContext>;
};

/** Renders the caller again only when the result of `select` changes, compared shallowly. */
const useQueueView = select => {
  const {view} = useUploadQueue();
  return useStore(
    view.store,
    useShallow(() => select(view)),
  );
};

export const useUploadStatus = () => useQueueView(view => view.getStatus());

/** tools/uploads/counts.js describes the counts. */
const useCounts = scope => useQueueView(view => view.getCounts(scope));

export const useQueueCounts = () => useCounts(QUEUE_SCOPE);
export const useEventCounts = eventId => useCounts(eventId);
export const useSessionCounts = sessionId => useCounts(sessionId);

/** @returns {import('../uploads/types').QueuedPhoto[]} The latest 10, newest first. */
export const useRecentPhotos = sessionId =>
  useQueueView(view => view.getRecentPhotos(sessionId));

/** Returns the progress from 0 to 1, or null while nothing is sent for the photo. */
export const useUploadProgress = photoId =>
  useStore(
    useUploadQueue().view.progressStore,
    progress => progress[photoId] ?? null,
  );

/**
 * Lists the photos on the phone in capture order. Listing scans the queue, so it follows
 * changes at an interval.
 *
 * @returns {import('../uploads/types').QueuedPhoto[]}
 */
export const useStoredPhotos = () => {
  const {view} = useUploadQueue();
  const [photos, setPhotos] = useState(() => view.listPhotos());
  useEffect(
    () =>
      subscribeThrottled(view, LIST_INTERVAL_MS, () =>
        setPhotos(view.listPhotos()),
      ),
    [view],
  );
  return photos;
};

export {useUploadQueue};
export default UploadsProvider;

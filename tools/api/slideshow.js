import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {mergePhotoChanges} from '../slideshow/Playlist';
import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';

/** @typedef {import('./schema').components['schemas']['SlideshowSettings']} SlideshowSettings */

const POLL_INTERVAL_MS = 1000;

const getSettingsKey = eventId => ['slideshow', eventId, 'settings'];
const getPath = eventId => `/events/${eventId}/slideshow`;

export const useSlideshowSettings = (eventId, options) => {
  const api = useApi();
  return useQuery({
    queryKey: getSettingsKey(eventId),
    queryFn: ({signal}) => api.get(getPath(eventId), {signal}),
    ...options,
  });
};

/**
 * Saves settings as they change. Requests go one at a time, and a queued one is
 * skipped when a later one includes it. `unsavedChanges` holds the fields that
 * are being saved or failed to save, and `save()` without fields retries them.
 */
export const useAutosaveSlideshow = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getSettingsKey(eventId);
  const [unsavedChanges, setUnsavedChanges] = useState(null);
  // Requests read the ref, because they can start after the screen has closed.
  const latestChanges = useRef(null);
  const storeChanges = changes => {
    latestChanges.current = changes;
    setUnsavedChanges(changes);
  };

  const mutation = useMutation({
    scope: {id: `slideshow:${eventId}`},
    mutationFn: async changes => {
      if (changes !== latestChanges.current) {
        return;
      }
      const settings = await api.put(getPath(eventId), changes);
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, settings);
      if (changes === latestChanges.current) {
        storeChanges(null);
      }
    },
  });

  return {
    unsavedChanges,
    error: mutation.error,
    save: fields => {
      storeChanges({...latestChanges.current, ...fields});
      mutation.mutate(latestChanges.current);
    },
  };
};

/** Follows the photos that guests may see. The data is `{revision, photos}`. */
export const useSlideshowPhotos = (eventId, {isLive}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['slideshow', eventId, 'photos'];
  return useQuery({
    ...memoryOnly,
    // A list that outlived its screen could flash a photo that was since hidden.
    gcTime: 0,
    queryKey,
    queryFn: async ({signal}) => {
      const list = queryClient.getQueryData(queryKey);
      const feed = await api.get(`${getPath(eventId)}/photos`, {
        params: {since: list?.revision},
        signal,
      });
      if (feed.revision === list?.revision) {
        return list;
      }
      return {
        revision: feed.revision,
        photos: feed.isSnapshot
          ? feed.items
          : mergePhotoChanges(list.photos, feed),
      };
    },
    enabled: isLive,
    refetchInterval: ({state}) => (state.data ? POLL_INTERVAL_MS : false),
    structuralSharing: false,
    // A poll that finds nothing renders nothing.
    notifyOnChangeProps: ['data', 'error'],
  });
};

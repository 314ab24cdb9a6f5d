import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';

import {useApi} from './ApiProvider';
import {appendPage, applyChanges} from './photoList';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';

const POLL_INTERVAL_MS = 2000;
const MAX_SELECTION_SIZE = 1000;
const NO_PHOTOS = [];

const getPhotosPath = eventId => `/events/${eventId}/photos`;

const postSelection = async (api, path, photoIds) => {
  for (let start = 0; start < photoIds.length; start += MAX_SELECTION_SIZE) {
    await api.post(path, {
      photoIds: photoIds.slice(start, start + MAX_SELECTION_SIZE),
    });
  }
};

const fetchChanges = async ({api, eventId, filter, list, signal}) => {
  let updatedList = list;
  let changes;
  do {
    changes = await api.get(getPhotosPath(eventId), {
      params: {since: updatedList.changeCursor},
      signal,
    });
    updatedList = {
      ...applyChanges(updatedList, changes, filter),
      changeCursor: changes.cursor,
    };
  } while (changes.hasMore);
  return updatedList;
};

/**
 * An event's photos, newest capture first. A refetch requests only the changes
 * since the last one, and `isLive` repeats it every two seconds. The result is
 * useQuery's, plus `items`, `hasMore`, `loadMore` and `isLoadingMore`.
 *
 * @param {{source?: string, sessionId?: string, status?: string,
 *   awaitingReview?: boolean}} filter
 */
export const usePhotos = (eventId, filter = {}, {isLive = true} = {}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.photoList(eventId, filter);
  const fetchPage = (cursor, signal) =>
    api.get(getPhotosPath(eventId), {params: {...filter, cursor}, signal});

  const query = useQuery({
    ...memoryOnly,
    queryKey,
    queryFn: async ({signal}) => {
      const list = queryClient.getQueryData(queryKey);
      if (list) {
        return fetchChanges({api, eventId, filter, list, signal});
      }
      const page = await fetchPage(null, signal);
      return appendPage([], page, page.changeCursor);
    },
    enabled: ({state}) => isLive || !state.data,
    refetchInterval: ({state}) =>
      isLive && state.data ? POLL_INTERVAL_MS : false,
    structuralSharing: false,
  });

  const nextPage = useMutation({
    mutationFn: async ({cursor, changeCursor}) => {
      const page = await fetchPage(cursor);
      // Rewinding changeCursor replays what changed while the page was loading.
      await queryClient.cancelQueries({queryKey, exact: true});
      queryClient.setQueryData(queryKey, list =>
        list?.cursor === cursor
          ? appendPage(list.items, page, changeCursor)
          : list,
      );
    },
  });

  const hasMore = Boolean(query.data?.boundary);
  return {
    ...query,
    items: query.data?.items ?? NO_PHOTOS,
    hasMore,
    isLoadingMore: nextPage.isPending,
    loadMoreError: nextPage.error,
    loadMore: () => {
      if (hasMore && !nextPage.isPending) {
        nextPage.mutate(query.data);
      }
    },
  };
};

/** Returns a function that shows the result of a write in every photo list. */
export const useApplyPhotoChanges = eventId => {
  const queryClient = useQueryClient();
  return async changes => {
    const queryKey = queryKeys.photos(eventId);
    await queryClient.cancelQueries({queryKey});
    for (const [key, list] of queryClient.getQueriesData({queryKey})) {
      if (list?.changeCursor) {
        queryClient.setQueryData(key, applyChanges(list, changes, key.at(-1)));
      }
    }
    queryClient.invalidateQueries({queryKey});
    queryClient.invalidateQueries({queryKey: queryKeys.events});
  };
};

/** The mutation takes `{id, isHidden?, isApproved?}`. Calls are sent in order. */
export const useUpdatePhoto = eventId => {
  const api = useApi();
  const applyPhotoChanges = useApplyPhotoChanges(eventId);
  return useMutation({
    scope: {id: useId()},
    mutationFn: ({id, ...fields}) => api.put(`/photos/${id}`, fields),
    onSuccess: photo => applyPhotoChanges({items: [photo]}),
  });
};

/** The mutation takes a list of photo ids. */
export const useDeletePhotos = eventId => {
  const api = useApi();
  const applyPhotoChanges = useApplyPhotoChanges(eventId);
  return useMutation({
    mutationFn: photoIds =>
      postSelection(api, `${getPhotosPath(eventId)}/delete`, photoIds),
    onSuccess: (_, deletedIds) => applyPhotoChanges({deletedIds}),
  });
};

/**
 * The mutation takes a list of photo ids.
 *
 * @param {'approve' | 'hide' | 'unhide'} action
 */
export const useChangeSelection = (eventId, action) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: photoIds =>
      postSelection(api, `${getPhotosPath(eventId)}/${action}`, photoIds),
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: queryKeys.events});
      return queryClient.invalidateQueries({
        queryKey: queryKeys.photos(eventId),
      });
    },
  });
};

/** The mutation takes a filter and resolves to the ids on all of its pages. */
export const useListPhotoIds = eventId => {
  const api = useApi();
  return useMutation({
    mutationFn: async filter => {
      const photoIds = [];
      let page;
      do {
        page = await api.get(getPhotosPath(eventId), {
          params: {...filter, cursor: page?.cursor},
        });
        photoIds.push(...page.items.map(photo => photo.id));
      } while (page.hasMore);
      return photoIds;
    },
  });
};

/** The mutation takes the export's kind and resolves to a short-lived link. */
export const useCreateExport = eventId => {
  const api = useApi();
  return useMutation({
    mutationFn: kind => api.post(`/events/${eventId}/exports`, {kind}),
  });
};

import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const REFETCH_INTERVAL_MS = 5000;

/** The event's photos with `status` on the server. Without `eventId` there are none. */
export const useServerPhotos = (eventId, status) =>
  usePagedQuery({
    // Below `events`, which the upload queue invalidates as its photos change.
    queryKey: [...queryKeys.events, 'unready', eventId, status],
    path: `/events/${eventId}/photos`,
    params: {status},
    enabled: Boolean(eventId),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...memoryOnly,
  });

/** The mutation takes `{photoIds, action}` for failed photos; `action` is 'retry' or 'delete'. */
export const useResolveFailedPhotos = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const requests = {
    retry: photoId => api.post(`/photos/${photoId}/retry`),
    delete: photoId => api.delete(`/photos/${photoId}`),
  };
  return useMutation({
    mutationFn: async ({photoIds, action}) => {
      for (const photoId of photoIds) {
        await requests[action](photoId);
      }
    },
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: queryKeys.events}),
  });
};

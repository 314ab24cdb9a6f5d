import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** Guests' requests whose photo is not hidden yet, newest first. */
export const useRemovalRequests = (eventId, options) =>
  usePagedQuery({
    queryKey: queryKeys.removalRequests(eventId),
    path: `/events/${eventId}/removal-requests`,
    ...memoryOnly,
    ...options,
  });

/** The mutation takes the request's id. */
export const useDismissRemovalRequest = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestId =>
      api.delete(`/events/${eventId}/removal-requests/${requestId}`),
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.removalRequests(eventId),
      }),
  });
};

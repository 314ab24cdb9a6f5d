import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';

const POLL_INTERVAL_MS = 1000;

const getQueryKey = eventId => ['reapply', eventId];

/** `{totalCount, remainingCount}`, polled while photos remain. */
export const useReapplyProgress = eventId => {
  const api = useApi();
  return useQuery({
    ...memoryOnly,
    queryKey: getQueryKey(eventId),
    queryFn: ({signal}) => api.get(`/events/${eventId}/reapply`, {signal}),
    refetchInterval: ({state}) =>
      state.data?.remainingCount > 0 && POLL_INTERVAL_MS,
  });
};

export const useStartReapply = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/events/${eventId}/reapply`),
    onSuccess: async progress => {
      await queryClient.cancelQueries({queryKey: getQueryKey(eventId)});
      queryClient.setQueryData(getQueryKey(eventId), progress);
    },
  });
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']['LineSendResponse']} LineSend */

const getPath = (eventId, resource) => `/line/events/${eventId}/${resource}`;

const useLineResource = (eventId, resource, options) => {
  const api = useApi();
  return useQuery({
    queryKey: ['line', eventId, resource],
    queryFn: ({signal}) => api.get(getPath(eventId, resource), {signal}),
    ...options,
  });
};

export const useLineSettings = eventId => useLineResource(eventId, 'settings');

export const useLineStatistics = (eventId, options) =>
  useLineResource(eventId, 'statistics', options);

/** Newest first. The pages hold guests' names, so they are not persisted. */
export const useLineSends = (eventId, options) =>
  usePagedQuery({
    queryKey: ['line', eventId, 'sends'],
    path: getPath(eventId, 'sends'),
    ...memoryOnly,
    ...options,
  });

export const useSaveLineSettings = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: settings => api.put(getPath(eventId, 'settings'), settings),
    onSuccess: settings => {
      queryClient.setQueryData(['line', eventId, 'settings'], settings);
      // The switch is also the event's `lineEnabled`.
      queryClient.invalidateQueries({queryKey: queryKeys.events});
    },
  });
};

/** The mutation takes a send's id, or nothing to resend every failed send. */
export const useResend = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendId =>
      api.post(
        sendId ? `/line/sends/${sendId}/resend` : getPath(eventId, 'resend'),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: ['line', eventId]}),
  });
};

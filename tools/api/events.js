import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';

import {useFtpPasswordStore} from '../ftp/useFtpPasswordStore';
import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']['EventResponse']} Event */

const findListedEvent = (queryClient, eventId) =>
  queryClient
    .getQueriesData({queryKey: queryKeys.eventLists})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(event => event.id === eventId);

const updateEventLists = (queryClient, updateItems) => {
  queryClient.setQueriesData(
    {queryKey: queryKeys.eventLists},
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: updateItems(page.items),
        })),
      },
  );
  queryClient.invalidateQueries({queryKey: queryKeys.eventLists});
};

/** A mutation whose response is the event, which then replaces the cached one. */
const useEventMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Quick successive calls must reach the server in order.
    scope: {id: useId()},
    onSuccess: async event => {
      await queryClient.cancelQueries({queryKey: queryKeys.event(event.id)});
      queryClient.setQueryData(queryKeys.event(event.id), event);
      updateEventLists(queryClient, items =>
        items.map(item => (item.id === event.id ? event : item)),
      );
    },
  });
};

/** The user's events, newest date first; see usePagedQuery for the result. */
export const useEvents = (search = '') =>
  usePagedQuery({
    queryKey: queryKeys.eventList(search),
    path: '/events',
    params: {search: search || undefined},
    ...(search && memoryOnly),
  });

/** Starts from the cached list, so a listed event opens without a network. */
export const useEvent = (eventId, options) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.event(eventId),
    queryFn: ({signal}) => api.get(`/events/${eventId}`, {signal}),
    initialData: () => findListedEvent(queryClient, eventId),
    initialDataUpdatedAt: 0,
    enabled: Boolean(eventId),
    ...options,
  });
};

export const useEventStatistics = (eventId, options) => {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statistics(eventId),
    queryFn: ({signal}) => api.get(`/events/${eventId}/statistics`, {signal}),
    ...options,
  });
};

export const useCreateEvent = () => {
  const api = useApi();
  return useEventMutation(fields => api.post('/events', fields));
};

/** The mutation takes the fields to change. */
export const useUpdateEvent = eventId => {
  const api = useApi();
  return useEventMutation(fields => api.put(`/events/${eventId}`, fields));
};

export const useResetShareLink = eventId => {
  const api = useApi();
  return useEventMutation(() => api.post(`/events/${eventId}/share-link`));
};

export const useResetSlideshowToken = eventId => {
  const api = useApi();
  return useEventMutation(() => api.post(`/events/${eventId}/slideshow-token`));
};

export const useDeleteEvent = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  const ftpPasswordStore = useFtpPasswordStore();
  return useMutation({
    mutationFn: () => api.delete(`/events/${eventId}`),
    onSuccess: () => {
      updateEventLists(queryClient, items =>
        items.filter(item => item.id !== eventId),
      );
      queryClient.removeQueries({
        predicate: query => query.queryKey.includes(eventId),
      });
      return ftpPasswordStore.removePassword(eventId);
    },
  });
};

import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** An event's capture sessions, newest first. */
export const useSessions = (eventId, options) =>
  usePagedQuery({
    queryKey: queryKeys.sessions(eventId),
    path: '/sessions',
    params: {eventId},
    ...options,
  });

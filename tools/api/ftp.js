import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useFtpPasswordStore} from '../ftp/useFtpPasswordStore';
import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';

/** @typedef {import('./schema').components['schemas']['FtpCredentialResponse']} FtpCredential */

const MAX_PAGE_SIZE = 200;

const listKey = ['ftp', 'list'];
const getCredentialKey = eventId => ['ftp', 'credential', eventId];
const getPasswordKey = ({eventId, id, passwordVersion}) => [
  'ftp',
  'password',
  eventId,
  id,
  passwordVersion,
];

const fetchCredentials = async (api, params, signal) => {
  const credentials = [];
  let page;
  do {
    page = await api.get('/ftp', {
      params: {...params, limit: MAX_PAGE_SIZE, cursor: page?.cursor},
      signal,
    });
    credentials.push(...page.items);
  } while (page.hasMore);
  return credentials;
};

/** The data maps each event id to its credential. */
export const useFtpCredentials = options => {
  const api = useApi();
  const passwordStore = useFtpPasswordStore();
  return useQuery({
    queryKey: listKey,
    queryFn: async ({signal}) => {
      // Read first, so that a password saved during the request is not removed.
      const storedEventIds = await passwordStore.listEventIds();
      const credentials = await fetchCredentials(api, {}, signal);
      const byEventId = Object.fromEntries(
        credentials.map(credential => [credential.eventId, credential]),
      );
      await passwordStore.removePasswords(
        storedEventIds.filter(eventId => !byEventId[eventId]),
      );
      return byEventId;
    },
    ...options,
  });
};

/** The data is null while the event has no credential. */
export const useFtpCredential = (eventId, options) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getCredentialKey(eventId),
    queryFn: async ({signal}) =>
      (await fetchCredentials(api, {eventId}, signal))[0] ?? null,
    initialData: () => queryClient.getQueryData(listKey)?.[eventId],
    initialDataUpdatedAt: 0,
    ...options,
  });
};

/** The data is null if the password was created on another phone. */
export const useFtpPassword = credential => {
  const passwordStore = useFtpPasswordStore();
  return useQuery({
    queryKey: getPasswordKey(credential),
    queryFn: () => passwordStore.readPassword(credential),
    staleTime: Infinity,
    ...memoryOnly,
  });
};

/** `mutationFn` resolves to the event's new credential, or null. */
const useCredentialMutation = (eventId, mutationFn) => {
  const queryClient = useQueryClient();
  const queryKey = getCredentialKey(eventId);
  return useMutation({
    mutationFn,
    onSuccess: async credential => {
      await queryClient.cancelQueries({queryKey: ['ftp']});
      queryClient.setQueryData(queryKey, credential);
      // A poll during the mutation can have looked for the password too early.
      queryClient.invalidateQueries({queryKey: ['ftp', 'password', eventId]});
    },
    // Another phone may have changed it, or only the response may have been lost.
    onError: () => {
      queryClient.invalidateQueries({queryKey});
    },
  });
};

/** The password goes to secure storage and never into the cached credential. */
const usePasswordMutation = (eventId, sendRequest) => {
  const passwordStore = useFtpPasswordStore();
  return useCredentialMutation(eventId, async () => {
    const {password, ...credential} = await sendRequest();
    await passwordStore.savePassword({...credential, password});
    return credential;
  });
};

export const useCreateFtpCredential = eventId => {
  const api = useApi();
  return usePasswordMutation(eventId, () => api.post('/ftp', {eventId}));
};

export const useRegenerateFtpPassword = ({id, eventId}) => {
  const api = useApi();
  return usePasswordMutation(eventId, () => api.put(`/ftp/${id}`));
};

export const useDeleteFtpCredential = ({id, eventId}) => {
  const api = useApi();
  const passwordStore = useFtpPasswordStore();
  return useCredentialMutation(eventId, async () => {
    await api.delete(`/ftp/${id}`);
    await passwordStore.removePassword(eventId);
    return null;
  });
};

export const useClearFtpRefusals = ({id, eventId}) => {
  const api = useApi();
  return useCredentialMutation(eventId, async () => {
    await api.delete(`/ftp/${id}/refusals`);
    return api.get(`/ftp/${id}`);
  });
};

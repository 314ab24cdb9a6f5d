import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {useImageUpload} from './imageUpload';

/** @typedef {import('./schema').components['schemas']['EventBrandingResponse']} Branding */

const getQueryKey = eventId => ['branding', eventId ?? 'account'];
const getPath = eventId =>
  eventId ? `/events/${eventId}/branding` : '/branding';

/** The branding of an event, or without `eventId` the account's default. */
export const useBranding = eventId => {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey(eventId),
    queryFn: ({signal}) => api.get(getPath(eventId), {signal}),
  });
};

/** With `isInherited`, the mutation returns the event to the account's default. */
export const useSaveBranding = eventId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({isInherited, ...fields}) =>
      isInherited
        ? api.delete(getPath(eventId))
        : api.put(getPath(eventId), fields),
    onSuccess: branding => {
      queryClient.setQueryData(getQueryKey(eventId), branding);
      queryClient.invalidateQueries({queryKey: ['branding']});
    },
  });
};

/** The mutation takes a file from `importPicker` and resolves to `{id}`. */
export const useUploadLogo = () => {
  const uploadImage = useImageUpload();
  return useMutation({
    mutationFn: file => uploadImage('/branding/logos', file),
  });
};

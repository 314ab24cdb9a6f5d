import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiProvider';
import {useImageUpload} from './imageUpload';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']['PresetResponse']} Preset */

const LIST_KEY = ['presets', 'list'];
const SAMPLE_KEY = ['presets', 'sample'];
const SAMPLE_RESIZE_OPTIONS = {longEdge: 1080, quality: 0.95};

/** The user's presets, newest first; see usePagedQuery for the result. */
export const usePresets = () =>
  usePagedQuery({queryKey: LIST_KEY, path: '/presets', params: {limit: 200}});

/** Changes the cached list at once, and then fetches it again. */
const useListUpdate = () => {
  const queryClient = useQueryClient();
  return updateItems => {
    queryClient.setQueryData(
      LIST_KEY,
      list =>
        list && {
          ...list,
          pages: list.pages.map((page, pageIndex) => ({
            ...page,
            items: updateItems(page.items, pageIndex),
          })),
        },
    );
    queryClient.invalidateQueries({queryKey: LIST_KEY});
  };
};

/** The mutation creates a preset, or updates the one whose `id` it is given. */
export const useSavePreset = () => {
  const api = useApi();
  const updateList = useListUpdate();
  return useMutation({
    mutationFn: ({id, ...fields}) =>
      id ? api.put(`/presets/${id}`, fields) : api.post('/presets', fields),
    onSuccess: (preset, {id}) =>
      updateList((items, pageIndex) =>
        !id && pageIndex === 0
          ? [preset, ...items]
          : items.map(item => (item.id === id ? preset : item)),
      ),
  });
};

export const useDeletePreset = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateList = useListUpdate();
  return useMutation({
    mutationFn: presetId => api.delete(`/presets/${presetId}`),
    onSuccess: (_, presetId) => {
      updateList(items => items.filter(item => item.id !== presetId));
      queryClient.invalidateQueries({queryKey: queryKeys.events});
    },
  });
};

/** `data.id` identifies the photo that previews show; null is the bundled one. */
export const useSample = () => {
  const api = useApi();
  return useQuery({
    queryKey: SAMPLE_KEY,
    queryFn: ({signal}) => api.get('/presets/sample', {signal}),
    staleTime: 60_000,
  });
};

const useSampleMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: sample => queryClient.setQueryData(SAMPLE_KEY, sample),
  });
};

/** The mutation takes a file from `importPicker`. */
export const useReplaceSample = () => {
  const uploadImage = useImageUpload();
  return useSampleMutation(file =>
    uploadImage('/presets/sample', file, SAMPLE_RESIZE_OPTIONS),
  );
};

export const useResetSample = () => {
  const api = useApi();
  return useSampleMutation(async () => {
    await api.delete('/presets/sample');
    return {id: null};
  });
};

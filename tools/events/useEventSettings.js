import {useUpdateEvent} from '../api/events';

/**
 * For controls that save at once. `settings` is `event` with the fields being
 * saved, and reverts when `saveSettings(fields)` rejects.
 */
export const useEventSettings = event => {
  const update = useUpdateEvent(event.id);
  return {
    settings: update.isPending ? {...event, ...update.variables} : event,
    saveSettings: update.mutateAsync,
  };
};

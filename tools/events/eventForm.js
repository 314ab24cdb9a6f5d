import {getToday} from './calendarDates';

export const MAX_NAME_LENGTH = 80;

/** Returns the editor's values for `event`, or the defaults of a new one. */
export const getFormValues = event => ({
  name: event?.name ?? '',
  date: event?.date ?? getToday(),
  defaultPresetId: event?.defaultPresetId ?? null,
  faceSearchEnabled: event?.faceSearchEnabled ?? false,
  lineEnabled: event?.lineEnabled ?? false,
  ...(event && {isArchived: event.status === 'archived'}),
});

/** Returns the react-hook-form rules of the name. The server counts code points. */
export const getNameRules = t => ({
  validate: {
    required: name => name.trim() !== '' || t('events:editor.nameRequired'),
    maxLength: name =>
      [...name.trim()].length <= MAX_NAME_LENGTH ||
      t('events:editor.nameTooLong', {limit: MAX_NAME_LENGTH}),
  },
});

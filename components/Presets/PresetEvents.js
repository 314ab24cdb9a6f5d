import {useTranslation} from 'react-i18next';

import {useEvents, useUpdateEvent} from '../../tools/api/events';
import {usePresets} from '../../tools/api/presets';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  Button,
  ErrorBanner,
  ListGroup,
  LoadingState,
  SwitchRow,
  Text,
  useErrorToast,
} from '../common';

const EventSwitch = ({event, presetId}) => {
  const {t} = useTranslation('presets');
  const {formatDate} = useFormat();
  const showError = useErrorToast();
  const update = useUpdateEvent(event.id);
  const {defaultPresetId} = update.isPending ? update.variables : event;
  const currentPreset = usePresets().items.find(
    ({id}) => id === defaultPresetId,
  );

  return (
    <SwitchRow
      title={event.name}
      subtitle={`${formatDate(event.date)} · ${currentPreset?.name ?? t('events.noPreset')}`}
      value={defaultPresetId === presetId}
      onValueChange={isDefault =>
        update.mutate(
          {defaultPresetId: isDefault ? presetId : null},
          {onError: showError},
        )
      }
    />
  );
};

/** Lists the user's events, each with a switch that makes `preset` its default. */
const PresetEvents = ({preset}) => {
  const {t} = useTranslation('presets');
  const events = useEvents();
  const hasEvents = events.items.length > 0;

  return (
    <>
      <ErrorBanner error={events.error} onRetry={events.refetch} />
      {events.isPending && <LoadingState />}
      {events.data && (
        <Text color="textSecondary">
          {t(hasEvents ? 'events.hint' : 'events.empty')}
        </Text>
      )}
      {hasEvents && (
        <ListGroup>
          {events.items.map(event => (
            <EventSwitch key={event.id} event={event} presetId={preset.id} />
          ))}
        </ListGroup>
      )}
      {events.hasNextPage && (
        <Button
          variant="text"
          title={t('events.more')}
          isLoading={events.isFetchingNextPage}
          onPress={events.loadMore}
        />
      )}
    </>
  );
};

export default PresetEvents;

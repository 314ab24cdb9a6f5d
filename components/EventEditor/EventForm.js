import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCreateEvent, useUpdateEvent} from '../../tools/api/events';
import {getDeviceTimeZone} from '../../tools/events/calendarDates';
import {getFormValues, getNameRules} from '../../tools/events/eventForm';
import {openTab} from '../../tools/navigation';
import {
  Button,
  ErrorBanner,
  Form,
  Header,
  ListGroup,
  Screen,
  SectionLabel,
  SwitchField,
  TextField,
  useUnsavedChangesGuard,
} from '../common';
import DateField from './DateField';
import DeleteEventButton from './DeleteEventButton';
import FaceSearchNotice from './FaceSearchNotice';
import PresetField from './PresetField';

/**
 * Edits `event`, or creates one when it is undefined. Saving goes back, or opens
 * `nextRouteName` with the saved event.
 */
const EventForm = ({event, nextRouteName}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {
    control,
    handleSubmit,
    formState: {isDirty, dirtyFields},
  } = useForm({defaultValues: getFormValues(event)});
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const creation = useCreateEvent();
  const update = useUpdateEvent(event?.id);
  const mutation = event ? update : creation;

  // An update sends only edited fields, to keep changes made on other devices.
  const createRequest = values =>
    event
      ? Object.fromEntries(
          Object.entries(values).filter(([name]) => dirtyFields[name]),
        )
      : {...values, timeZone: getDeviceTimeZone()};

  const saveEvent = handleSubmit(values =>
    mutation.mutate(createRequest(values), {
      onSuccess: savedEvent => {
        allowLeaving();
        if (nextRouteName) {
          navigation.replace(nextRouteName, {eventId: savedEvent.id});
        } else {
          navigation.goBack();
        }
      },
    }),
  );

  const handleDeleted = () => {
    allowLeaving();
    openTab('Events');
  };

  return (
    <Screen>
      <Header
        leading="close"
        title={t(event ? 'editEvent' : 'newEvent')}
        right={
          <Button
            variant="text"
            title={t('common:actions.save')}
            isLoading={mutation.isPending}
            onPress={saveEvent}
          />
        }
      />
      <Form>
        <ErrorBanner error={mutation.error} onRetry={saveEvent} />
        <TextField
          control={control}
          name="name"
          rules={getNameRules(t)}
          label={t('editor.name')}
          hint={t('editor.nameHint')}
          autoFocus={!event}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <ListGroup>
          <DateField control={control} name="date" />
          <PresetField control={control} name="defaultPresetId" />
        </ListGroup>
        <SectionLabel>{t('editor.guests')}</SectionLabel>
        <ListGroup>
          <SwitchField
            control={control}
            name="faceSearchEnabled"
            icon="scan-outline"
            title={t('editor.faceSearch')}
            subtitle={t('editor.faceSearchHint')}
            disabled={event?.accessMode === 'own_photos'}
          />
          <SwitchField
            control={control}
            name="lineEnabled"
            icon="chatbubble-outline"
            title={t('editor.line')}
            subtitle={t('editor.lineHint')}
          />
        </ListGroup>
        <FaceSearchNotice control={control} event={event} />
        {event && (
          <>
            <SectionLabel>{t('editor.afterEvent')}</SectionLabel>
            <ListGroup>
              <SwitchField
                control={control}
                name="isArchived"
                icon="archive-outline"
                title={t('editor.archive')}
                subtitle={t('editor.archiveHint')}
              />
            </ListGroup>
            <DeleteEventButton event={event} onDeleted={handleDeleted} />
          </>
        )}
      </Form>
    </Screen>
  );
};

export default EventForm;

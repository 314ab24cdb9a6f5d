import {useTranslation} from 'react-i18next';

import {useEvent} from '../tools/api/events';
import {Header, QueryState, Screen} from './common';
import EventForm from './EventEditor/EventForm';

const EventEditor = ({route}) => {
  const {t} = useTranslation('events');
  const {eventId, nextRouteName} = route.params ?? {};
  const query = useEvent(eventId);

  if (!eventId || query.data) {
    return <EventForm event={query.data} nextRouteName={nextRouteName} />;
  }
  return (
    <Screen>
      <Header leading="close" title={t('editEvent')} />
      <QueryState query={query} />
    </Screen>
  );
};

export default EventEditor;

import {useTranslation} from 'react-i18next';

import {useEvent} from '../tools/api/events';
import {Header, QueryState, Screen} from './common';
import ConnectionForm from './ConnectCamera/ConnectionForm';

const ConnectCamera = ({route}) => {
  const {t} = useTranslation('camera');
  const eventQuery = useEvent(route.params.eventId);
  const event = eventQuery.data;
  const header = <Header title={t('connect.title')} subtitle={event?.name} />;

  // A camera's WiFi has no internet access, so a cached event needs no Retry banner.
  return event ? (
    <ConnectionForm event={event} header={header} />
  ) : (
    <Screen>
      {header}
      <QueryState query={eventQuery} />
    </Screen>
  );
};

export default ConnectCamera;

import {useTranslation} from 'react-i18next';

import {EmptyState, Header} from './common';
import PhotoBrowser from './Photos/PhotoBrowser';

const SessionPhotos = ({route}) => {
  const {t} = useTranslation('events');
  const {eventId, sessionId, title, subtitle} = route.params;

  return (
    <PhotoBrowser
      eventId={eventId}
      filter={{sessionId}}
      renderHeader={selectButton => (
        <Header title={title} subtitle={subtitle} right={selectButton} />
      )}
      emptyState={
        <EmptyState
          icon="images-outline"
          title={t('sessions.noPhotos')}
          message={t('sessions.noPhotosMessage')}
        />
      }
    />
  );
};

export default SessionPhotos;

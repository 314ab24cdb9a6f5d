import {useTranslation} from 'react-i18next';

import {sizes} from '../constants/theme';
import {useEvent} from '../tools/api/events';
import {Banner, Content, Header, QueryState, Screen} from './common';
import AccessModes from './GuestAccess/AccessModes';
import Downloads from './GuestAccess/Downloads';
import SlideshowLink from './GuestAccess/SlideshowLink';

const GuestAccess = ({route}) => {
  const {t} = useTranslation('control');
  const query = useEvent(route.params.eventId);

  return (
    <Screen>
      <Header
        title={t('events:overview.guestAccess')}
        subtitle={query.data?.name}
      />
      <QueryState query={query} maxWidth={sizes.formWidth}>
        {event => (
          <Content maxWidth={sizes.formWidth}>
            {!event.shareEnabled && (
              <Banner
                tone="neutral"
                icon="ban-outline"
                title={t('events:share.disabled')}
                message={t('access.linkDisabled')}
              />
            )}
            <AccessModes event={event} />
            <Downloads event={event} />
            {event.accessMode !== 'link' && (
              <SlideshowLink eventId={event.id} />
            )}
          </Content>
        )}
      </QueryState>
    </Screen>
  );
};

export default GuestAccess;

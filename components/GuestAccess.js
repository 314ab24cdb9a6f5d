import {useTranslation} from 'react-i18next';

import {sizes} from '../constants/theme';
import {useEvent} from '../tools/api/events';
import {Content, Header, QueryState, Screen} from './common';
import AccessModes from './GuestAccess/AccessModes';
import DisabledLinkBanner from './GuestAccess/DisabledLinkBanner';
import Downloads from './GuestAccess/Downloads';
import SlideshowLink from './GuestAccess/SlideshowLink';

const GuestAccess = ({route}) => {
  const {t} = useTranslation('events');
  const query = useEvent(route.params.eventId);

  return (
    <Screen>
      <Header title={t('overview.guestAccess')} subtitle={query.data?.name} />
      <QueryState query={query} maxWidth={sizes.formWidth}>
        {event => (
          <Content maxWidth={sizes.formWidth}>
            {!event.shareEnabled && <DisabledLinkBanner event={event} />}
            <AccessModes event={event} />
            <Downloads event={event} />
            {event.accessMode !== 'link' && <SlideshowLink event={event} />}
          </Content>
        )}
      </QueryState>
    </Screen>
  );
};

export default GuestAccess;

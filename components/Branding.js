import {useTranslation} from 'react-i18next';

import {useBranding} from '../tools/api/branding';
import {useEvent} from '../tools/api/events';
import BrandingForm from './Branding/BrandingForm';
import {Header, QueryState, Screen} from './common';

/** Edits the branding of `eventId`, or without one the account's default. */
const Branding = ({route}) => {
  const {t} = useTranslation('branding');
  const eventId = route.params?.eventId;
  const {data: event} = useEvent(eventId);
  const branding = useBranding(eventId);

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={eventId ? event?.name : t('accountDefault')}
      />
      <QueryState query={branding}>
        {data => <BrandingForm eventId={eventId} branding={data} />}
      </QueryState>
    </Screen>
  );
};

export default Branding;

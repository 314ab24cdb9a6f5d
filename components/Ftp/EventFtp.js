import {useTranslation} from 'react-i18next';

import {sizes} from '../../constants/theme';
import {useEvent} from '../../tools/api/events';
import {useFtpCredential} from '../../tools/api/ftp';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {Content, Header, QueryState, Screen} from '../common';
import CreateLogin from './CreateLogin';
import LoginDetails from './LoginDetails';

const EventFtp = ({eventId}) => {
  const {t} = useTranslation('ftp');
  const {data: event} = useEvent(eventId);
  const query = useFtpCredential(eventId, useFocusedQueryOptions());

  return (
    <Screen>
      <Header title={t('title')} subtitle={event?.name} />
      <QueryState query={query} maxWidth={sizes.formWidth}>
        {credential => (
          <Content maxWidth={sizes.formWidth} onRefresh={query.refetch}>
            {credential ? (
              <LoginDetails credential={credential} />
            ) : (
              <CreateLogin
                eventId={eventId}
                hasErrorBanner={Boolean(query.error)}
              />
            )}
          </Content>
        )}
      </QueryState>
    </Screen>
  );
};

export default EventFtp;

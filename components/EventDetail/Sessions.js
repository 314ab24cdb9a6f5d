import {useTranslation} from 'react-i18next';

import {useSessions} from '../../tools/api/sessions';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {Content, EmptyState, PagedList, QueryState, Screen} from '../common';
import EventHeader from './EventHeader';
import SessionCard from './SessionCard';
import {useOpenShoot} from './useOpenShoot';

const Sessions = ({event}) => {
  const {t} = useTranslation('events');
  const query = useSessions(event.id, useFocusedQueryOptions());
  const {openShoot} = useOpenShoot(event.id);

  return (
    <Screen>
      <EventHeader event={event} />
      <QueryState query={query}>
        {() =>
          query.items.length > 0 ? (
            <PagedList
              query={query}
              renderItem={({item}) => (
                <SessionCard session={item} timeZone={event.timeZone} />
              )}
            />
          ) : (
            <Content onRefresh={query.refetch}>
              <EmptyState
                icon="time-outline"
                title={t('sessions.empty')}
                message={t('sessions.emptyMessage')}
                actionLabel={t('overview.shoot')}
                actionIcon="camera"
                onAction={openShoot}
              />
            </Content>
          )
        }
      </QueryState>
    </Screen>
  );
};

export default Sessions;

import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useEvents} from '../../tools/api/events';
import {useFtpCredentials} from '../../tools/api/ftp';
import {
  Content,
  EmptyState,
  Header,
  PagedList,
  QueryState,
  Screen,
  Text,
} from '../common';
import EventFtpRow from './EventFtpRow';

const EventFtpList = () => {
  const {t} = useTranslation('ftp');
  const navigation = useNavigation();
  const events = useEvents();
  const credentials = useFtpCredentials({enabled: useIsFocused()});
  // One loading state and one Retry cover both queries.
  const query = {
    ...events,
    data: events.data && credentials.data,
    error: events.error ?? credentials.error,
    isFetching: events.isFetching || credentials.isFetching,
    refetch: () => Promise.all([events.refetch(), credentials.refetch()]),
  };

  const renderList = credentialsByEventId => (
    <PagedList
      query={query}
      extraData={credentialsByEventId}
      ListHeaderComponent={
        <Text color="textMuted" style={styles.introduction}>
          {t('list.introduction')}
        </Text>
      }
      renderItem={({item: event}) => (
        <EventFtpRow
          event={event}
          credential={credentialsByEventId[event.id]}
          onPress={() => navigation.push('Ftp', {eventId: event.id})}
        />
      )}
    />
  );

  const renderEmptyState = () => (
    <Content onRefresh={query.refetch}>
      <EmptyState
        icon="server-outline"
        title={t('list.empty')}
        message={t('list.emptyMessage')}
        actionLabel={t('events:newEvent')}
        actionIcon="add"
        onAction={() =>
          navigation.navigate('EventEditor', {nextRouteName: 'Ftp'})
        }
      />
    </Content>
  );

  return (
    <Screen>
      <Header title={t('title')} />
      <QueryState query={query}>
        {events.items.length > 0 ? renderList : renderEmptyState}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {marginTop: spacing.xs, marginBottom: spacing.lg},
});

export default EventFtpList;

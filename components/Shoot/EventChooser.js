import {useNavigation} from '@react-navigation/native';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useEvents} from '../../tools/api/events';
import {
  Button,
  EmptyState,
  LargeHeader,
  PagedList,
  QueryState,
  Screen,
  Text,
} from '../common';
import EventRow from '../Events/EventRow';
import UploadBanners from '../Uploads/UploadBanners';

const getDayDistance = event =>
  Math.abs(differenceInCalendarDays(parseISO(event.date), new Date()));

/** Lists the events that are not archived, nearest to today first. */
const EventChooser = () => {
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const query = useEvents();
  const events = query.items
    .filter(event => event.status !== 'archived')
    .sort((first, second) => getDayDistance(first) - getDayDistance(second));
  const isEmpty = events.length === 0 && !query.hasNextPage;

  const openEditor = () =>
    navigation.navigate('EventEditor', {nextRouteName: 'ConnectCamera'});

  const renderEmptyState = () => (
    <EmptyState
      icon="camera-outline"
      title={t('chooser.emptyTitle')}
      message={t('chooser.emptyMessage')}
      actionLabel={t('events:newEvent')}
      actionIcon="add"
      onAction={openEditor}
    />
  );

  const renderEvents = () => (
    <PagedList
      query={query}
      data={events}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <UploadBanners />
          <Text variant="row" color="textSecondary">
            {t('chooser.question')}
          </Text>
        </View>
      }
      renderItem={({item: event}) => (
        <EventRow
          event={event}
          onPress={() =>
            navigation.navigate('ConnectCamera', {eventId: event.id})
          }
        />
      )}
    />
  );

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.Shoot')}
        right={
          !isEmpty && (
            <Button
              variant="text"
              icon="add"
              title={t('events:newEvent')}
              onPress={openEditor}
              style={styles.newEvent}
            />
          )
        }
      />
      <QueryState query={query}>
        {isEmpty ? renderEmptyState : renderEvents}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
  newEvent: {paddingRight: 0},
});

export default EventChooser;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {getToday} from '../../tools/events/calendarDates';
import {groupEvents} from '../../tools/events/groupEvents';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {FLOATING_BUTTON_CLEARANCE, PagedList, SectionLabel} from '../common';
import EventRow from './EventRow';
import FeaturedEvent from './FeaturedEvent';

const createEventRow = event => ({type: 'event', id: event.id, event});

const createSectionedRows = ({featured, sections}) => [
  ...(featured ? [{...createEventRow(featured), type: 'featured'}] : []),
  ...sections.flatMap(({name, events}) => [
    {type: 'label', id: name},
    ...events.map(createEventRow),
  ]),
];

/** Search results are a plain list; otherwise the events are in sections. */
const EventList = ({query, isSearchResult}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const shootingEventId = useCameraSession(state => state.session?.eventId);
  const rows = isSearchResult
    ? query.items.map(createEventRow)
    : createSectionedRows(
        groupEvents(query.items, {today: getToday(), shootingEventId}),
      );

  const renderRow = ({item: {type, id, event}}) => {
    if (type === 'label') {
      return (
        <SectionLabel style={styles.label}>
          {t(`list.sections.${id}`)}
        </SectionLabel>
      );
    }
    const EventCard = type === 'featured' ? FeaturedEvent : EventRow;
    return (
      <EventCard
        event={event}
        isShooting={id === shootingEventId}
        onPress={() => navigation.navigate('EventDetail', {eventId: id})}
      />
    );
  };

  return (
    <PagedList
      query={query}
      data={rows}
      getItemType={row => row.type}
      renderItem={renderRow}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
};

const styles = StyleSheet.create({
  label: {marginTop: spacing.md, marginBottom: spacing.sm},
});

export default EventList;

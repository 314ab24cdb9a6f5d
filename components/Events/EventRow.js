import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Card, Pill, Text} from '../common';
import EventCover from './EventCover';
import {useEventSummary} from './useEventSummary';

const EventRow = ({event, onPress}) => {
  const {t} = useTranslation('events');
  const summary = useEventSummary(event);

  return (
    <Card onPress={onPress} style={styles.card}>
      <EventCover event={event} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {event.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </View>
      <Pill
        label={t(`status.${event.status}`)}
        tone={event.status === 'active' ? 'success' : 'neutral'}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
  },
  cover: {width: 60, height: 60, borderRadius: radii.thumbnail},
  texts: {flex: 1, gap: 2},
});

export default EventRow;

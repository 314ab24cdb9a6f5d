import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors, gradients, radii, spacing} from '../../constants/theme';
import {Pill, Text, Touchable, useIsTablet} from '../common';
import EventCover from './EventCover';
import {useEventSummary} from './useEventSummary';

/** The large card of the event that is being shot, or of today's. */
const FeaturedEvent = ({event, isShooting, onPress}) => {
  const {t} = useTranslation('events');
  const summary = useEventSummary(event);
  const minHeight = useIsTablet() ? 340 : 212;

  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, !event.cover && styles.bordered, {minHeight}]}>
      <EventCover
        event={event}
        rendition="graded"
        iconSize={48}
        style={[StyleSheet.absoluteFill, !event.cover && styles.placeholder]}
      />
      <LinearGradient colors={gradients.photoScrim} style={styles.caption}>
        <Pill
          isOverPhoto
          icon={isShooting ? 'ellipse' : undefined}
          label={
            isShooting ? t('list.shootingNow') : t(`status.${event.status}`)
          }
          tone={isShooting || event.status === 'active' ? 'success' : 'neutral'}
        />
        <Text variant="heading" numberOfLines={2}>
          {event.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </LinearGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  bordered: {borderWidth: 1, borderColor: colors.border},
  placeholder: {paddingBottom: 56},
  caption: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: 56,
  },
});

export default FeaturedEvent;

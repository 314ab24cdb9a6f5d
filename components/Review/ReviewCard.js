import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  colors,
  durations,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import {
  EmptyState,
  Icon,
  IconButton,
  LoadingState,
  PhotoImage,
  Pill,
  Text,
} from '../common';

const DRAG_SLOP = 10;
const DECISION_DISTANCE = 100;
// A release counts as if the card kept its velocity for this long.
const PROJECTION_SECONDS = 0.08;
const MAX_ROTATION_DEGREES = 12;

const Stamp = ({offset, direction, icon, label, color, style}) => {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((direction * offset.get()) / DECISION_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        {backgroundColor: colors[color]},
        style,
        opacityStyle,
      ]}>
      <Icon name={icon} size={sizes.iconLarge} color="onAccent" />
      <Text variant="header" color="onAccent">
        {label}
      </Text>
    </Animated.View>
  );
};

/**
 * A photo that a swipe to the right approves, once `isLoaded`, and a swipe to
 * the left hides. Cards that are not `isCurrent` only preload their image.
 */
const ReviewCard = ({
  photo,
  caption,
  isCurrent,
  isLoaded,
  onLoad,
  onDecide,
  onOpen,
}) => {
  const {t} = useTranslation('control');
  const {width} = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const offset = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.get()},
      {rotate: `${(offset.get() / width) * MAX_ROTATION_DEGREES}deg`},
    ],
  }));

  const swipe = Gesture.Pan()
    .withTestId(`${photo.fileName} swipe`)
    .enabled(isCurrent)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({translationX}) => offset.set(translationX))
    .onEnd(({translationX, velocityX}, isSuccessful) => {
      const direction = Math.sign(translationX);
      const distance =
        direction * (translationX + velocityX * PROJECTION_SECONDS);
      const isAllowed = direction < 0 || isLoaded;
      if (!isSuccessful || !isAllowed || distance < DECISION_DISTANCE) {
        offset.set(withTiming(0, {duration: durations.medium}));
        return;
      }
      offset.set(
        withTiming(direction * width, {duration: durations.short}, isDone => {
          if (isDone) {
            scheduleOnRN(onDecide, direction > 0 ? 'approve' : 'hide');
          }
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View aria-hidden={!isCurrent} style={[styles.card, cardStyle]}>
        {hasFailed ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('events:viewer.loadFailed')}
            actionLabel={t('common:actions.retry')}
            actionVariant="secondary"
            onAction={() => setHasFailed(false)}
          />
        ) : (
          <View style={styles.images}>
            <PhotoImage photo={photo} blurRadius={30} style={styles.backdrop} />
            <PhotoImage
              accessible
              accessibilityLabel={photo.fileName}
              photo={photo}
              rendition="graded"
              contentFit="contain"
              priority={isCurrent ? 'high' : 'low'}
              onLoad={onLoad}
              onError={() => setHasFailed(true)}
              style={styles.image}
            />
            {!isLoaded && <LoadingState />}
          </View>
        )}
        <View style={styles.footer}>
          <Pill isOverPhoto label={caption} style={styles.caption} />
          <IconButton
            icon="expand-outline"
            size={sizes.icon}
            label={t('review.enlarge')}
            onPress={onOpen}
            style={styles.enlarge}
          />
        </View>
        <Stamp
          offset={offset}
          direction={1}
          icon="checkmark"
          color="success"
          label={t('review.approve')}
          style={styles.approveStamp}
        />
        <Stamp
          offset={offset}
          direction={-1}
          icon="eye-off"
          color="danger"
          label={t('review.hide')}
          style={styles.hideStamp}
        />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  images: {flex: 1, pointerEvents: 'none'},
  backdrop: {...StyleSheet.absoluteFill, opacity: opacities.backdropImage},
  image: {...StyleSheet.absoluteFill, backgroundColor: colors.transparent},
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: {flexShrink: 1},
  enlarge: {backgroundColor: colors.scrim, borderRadius: radii.pill},
  stamp: {
    position: 'absolute',
    top: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  approveStamp: {left: spacing.xl},
  hideStamp: {right: spacing.xl},
});

export default ReviewCard;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
  radii,
  scaleSize,
  sizes,
  spacing,
} from '../../constants/theme';
import {Icon, Text} from '../common';

const TRACK_WIDTH = scaleSize(280);
const THUMB_SIZE = sizes.touchTarget + spacing.sm;
const TRAVEL_DISTANCE = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;

/** A pocket causes taps and long presses, but rarely a drag along the whole track. */
const UnlockSlider = ({onUnlock}) => {
  const {t} = useTranslation('camera');
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  const pan = Gesture.Pan()
    .withTestId('unlockSlider')
    .maxPointers(1)
    .onUpdate(({translationX}) => {
      offset.set(clamp(translationX, 0, TRAVEL_DISTANCE));
    })
    .onEnd(({translationX}, isSuccessful) => {
      if (isSuccessful && translationX >= TRAVEL_DISTANCE * 0.9) {
        scheduleOnRN(onUnlock);
      } else {
        offset.set(withTiming(0, {duration: durations.medium}));
      }
    });

  return (
    <View
      accessible
      role="button"
      aria-label={t('pocket.unlock')}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={() => onUnlock()}
      style={styles.track}>
      <Text
        variant="bodyStrong"
        color="textMuted"
        align="center"
        style={styles.label}>
        {t('pocket.slide')}
      </Text>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <Icon name="arrow-forward" size={sizes.iconLarge} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
  },
  label: {position: 'absolute', left: THUMB_SIZE, right: spacing.lg},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
});

export default UnlockSlider;

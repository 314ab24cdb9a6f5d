import {LinearGradient} from 'expo-linear-gradient';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {colors, durations, radii, sizes} from '../../constants/theme';
import {useServices} from '../../tools/services/ServicesProvider';
import Text from './Text';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 3;
// A drag that first moves this far vertically scrolls the page instead.
const DRAG_SLOP = 8;

/**
 * An integer slider. A drag anywhere on it moves the thumb from where it is, a
 * tap moves it one `step` towards the finger, and a double tap returns it to
 * `defaultValue`. The track fills from 0, unless it shows `trackColors`.
 */
const Slider = ({
  label,
  value,
  onChange,
  min,
  max,
  defaultValue = 0,
  step = 5,
  formatValue = String,
  trackColors,
}) => {
  const {t} = useTranslation('presets');
  const {haptics} = useServices();
  const thumbValue = useSharedValue(value);
  const trackWidth = useSharedValue(1);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      thumbValue.set(withTiming(value, {duration: durations.short}));
    }
  }, [value, isDragging, thumbValue]);

  const thumbOffset = useDerivedValue(
    () => ((thumbValue.get() - min) / (max - min)) * trackWidth.get(),
  );
  const moveBy = distance => onChange(clamp(value + distance, min, max));
  const resetValue = () => {
    haptics.select();
    onChange(defaultValue);
  };
  const actions = {
    increment: () => moveBy(step),
    decrement: () => moveBy(-step),
    reset: resetValue,
  };

  const drag = Gesture.Pan()
    .withTestId(`${label} drag`)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => isDragging.set(true))
    .onChange(({changeX}) => {
      const distance = (changeX / trackWidth.get()) * (max - min);
      const next = clamp(thumbValue.get() + distance, min, max);
      thumbValue.set(next);
      // `|| 0` turns -0 into 0.
      scheduleOnRN(onChange, Math.round(next) || 0);
    })
    .onFinalize(() => isDragging.set(false));
  const doubleTap = Gesture.Tap()
    .withTestId(`${label} double tap`)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(durations.medium)
    .maxDistance(sizes.touchTarget)
    .onStart(resetValue);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart(({x}) =>
      moveBy(step * Math.sign(x - THUMB_SIZE / 2 - thumbOffset.get())),
    );

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: thumbOffset.get()}],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const originOffset = (Math.max(-min, 0) / (max - min)) * trackWidth.get();
    return {
      left: Math.min(originOffset, thumbOffset.get()),
      width: Math.abs(thumbOffset.get() - originOffset),
    };
  });

  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={Gesture.Race(drag, Gesture.Exclusive(doubleTap, tap))}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={formatValue(value)}
        accessibilityActions={[
          {name: 'increment'},
          {name: 'decrement'},
          {name: 'reset', label: t('slider.reset')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          actions[nativeEvent.actionName]()
        }
        onLayout={({nativeEvent}) =>
          trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.slider}>
        <View style={styles.labels}>
          <Text color="textSecondary" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text
            variant="bodyStrong"
            color={value === 0 ? 'textMuted' : 'textPrimary'}
            style={styles.value}>
            {formatValue(value)}
          </Text>
        </View>
        <View style={styles.rail}>
          <View style={styles.track}>
            {trackColors ? (
              <LinearGradient
                colors={trackColors}
                start={[0, 0]}
                end={[1, 0]}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Animated.View
                style={[styles.fill, min < 0 && styles.centered, fillStyle]}
              />
            )}
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  slider: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  labels: {flexDirection: 'row'},
  label: {flex: 1},
  value: {fontVariant: ['tabular-nums']},
  rail: {height: THUMB_SIZE + 2, justifyContent: 'center'},
  track: {
    height: TRACK_HEIGHT,
    backgroundColor: colors.surfaceSelected,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: colors.accent,
  },
  centered: {marginLeft: THUMB_SIZE / 2},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.textPrimary,
    borderRadius: radii.pill,
  },
});

export default Slider;

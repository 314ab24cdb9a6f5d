import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {colors, radii, scaleSize, tones} from '../../constants/theme';
import {Icon} from '../common';

const OUTER_SIZE = scaleSize(120);
const INNER_SIZE = scaleSize(76);

const pulse = {
  animationName: {
    from: {opacity: 1, transform: [{scale: INNER_SIZE / OUTER_SIZE}]},
    to: {opacity: 0, transform: [{scale: 1}]},
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

const SearchIndicator = ({icon}) => {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.circle, styles.outer]}>
      {!isMotionReduced && <Animated.View style={[styles.ring, pulse]} />}
      <View style={[styles.circle, styles.inner]}>
        <Icon name={icon} size={scaleSize(32)} color="accent" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outer: {
    width: OUTER_SIZE,
    height: OUTER_SIZE,
    backgroundColor: colors.accentSurface,
  },
  ring: {
    ...StyleSheet.absoluteFill,
    backgroundColor: tones.accent.border,
    borderRadius: radii.pill,
  },
  inner: {
    width: INNER_SIZE,
    height: INNER_SIZE,
    backgroundColor: tones.accent.background,
    borderWidth: 1,
    borderColor: tones.accent.border,
  },
});

export default SearchIndicator;

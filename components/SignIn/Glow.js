import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import {gradients} from '../../constants/theme';

const [GLOW_COLOR] = gradients.placeholder;

/** A beam of light from the top edge, which also fills the safe area insets. */
const Glow = () => {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      style={[styles.glow, {top: -top, left: -left, right: -right}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="0%" fx="50%" fy="0%" r="100%">
            <Stop offset={0} stopColor={GLOW_COLOR} stopOpacity={0.85} />
            <Stop offset={0.5} stopColor={GLOW_COLOR} stopOpacity={0.28} />
            <Stop offset={1} stopColor={GLOW_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: {position: 'absolute', height: '50%', pointerEvents: 'none'},
});

export default Glow;

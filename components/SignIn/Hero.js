import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import {colors, spacing} from '../../constants/theme';
import {Text} from '../common';

const LOGO_SIZE = 88;
const COMPACT_LOGO_SIZE = 64;
const COMPACT_WINDOW_HEIGHT = 720;
const HALO_SIZE = 440;
const RINGS = [
  {radius: 68, opacity: 0.26},
  {radius: 108, opacity: 0.14},
  {radius: 156, opacity: 0.07},
];

/** Rings that spread from the logo, like a signal from the camera. */
const Halo = () => {
  const center = {cx: HALO_SIZE / 2, cy: HALO_SIZE / 2};
  return (
    <Svg aria-hidden width={HALO_SIZE} height={HALO_SIZE} style={styles.halo}>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset={0.45} stopColor={colors.accent} stopOpacity={0.09} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...center} r={HALO_SIZE / 2} fill="url(#glow)" />
      {RINGS.map(({radius, opacity}) => (
        <Circle
          key={radius}
          {...center}
          r={radius}
          fill="none"
          stroke={colors.accentSoft}
          strokeOpacity={opacity}
        />
      ))}
    </Svg>
  );
};

const Hero = () => {
  const {t} = useTranslation('account');
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size = isCompact ? COMPACT_LOGO_SIZE : LOGO_SIZE;

  return (
    <View style={[styles.hero, !isCompact && styles.spacious]}>
      <View style={styles.centered}>
        <Halo />
        <Image
          accessible={false}
          source={require('../../assets/logo.png')}
          style={{width: size, height: size}}
        />
      </View>
      <Text role="heading" variant="title" align="center">
        Shutterbeam
      </Text>
      <Text color="textSecondary" align="center">
        {t('signIn.tagline')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.xs},
  spacious: {paddingVertical: spacing.md},
  centered: {alignItems: 'center', justifyContent: 'center'},
  halo: {position: 'absolute', pointerEvents: 'none'},
});

export default Hero;

import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Text} from '../common';

const LOGO_SIZE = 88;
const COMPACT_LOGO_SIZE = 56;
// The window height below which the sign-in screen has no room to spare.
const COMPACT_HEIGHT = 760;

const Hero = () => {
  const {t} = useTranslation('account');
  const spareHeight = Math.max(
    0,
    useWindowDimensions().height - COMPACT_HEIGHT,
  );
  const size = spareHeight > 0 ? LOGO_SIZE : COMPACT_LOGO_SIZE;

  // A margin, not centring, keeps the form still when a field or error appears.
  return (
    <View style={[styles.hero, {marginTop: spareHeight / 3}]}>
      <Image
        accessible={false}
        source={require('../../assets/logo.png')}
        style={{width: size, height: size}}
      />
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
  hero: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md},
});

export default Hero;

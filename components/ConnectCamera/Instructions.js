import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Brand} from '../../modules/camera-link/src';
import {Card, Text} from '../common';

const listStepKeys = (brand, transport) => {
  const menuKeys = [
    `steps.${brand}.${transport}`,
    // A Sony saves to the connected device only, unless its own menu says otherwise.
    ...(brand === Brand.SONY ? ['steps.sony.saveSettings'] : []),
  ];
  return {
    wifi: [...menuKeys, 'steps.joinWifi', 'steps.confirmPairing'],
    hotspot: ['steps.startHotspot', ...menuKeys, 'steps.confirmPairing'],
    usb: [...menuKeys, 'steps.plugIn', 'steps.allowAccess'],
  }[transport];
};

const Instructions = ({brand, transport, hasTip}) => {
  const {t} = useTranslation('camera');
  return (
    <>
      <Card style={styles.card}>
        {listStepKeys(brand, transport).map((key, index) => (
          <View key={key} style={styles.step}>
            <View style={styles.number}>
              <Text variant="captionStrong" color="accentSoft">
                {index + 1}
              </Text>
            </View>
            <Text color="textSecondary" style={styles.text}>
              {t(key)}
            </Text>
          </View>
        ))}
      </Card>
      {hasTip && (
        <Text variant="caption" color="textMuted">
          {t('steps.tip')}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingHorizontal: spacing.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  number: {
    minWidth: sizes.iconLarge,
    minHeight: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
  },
  text: {flex: 1},
});

export default Instructions;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useBalance} from '../../tools/api/credits';
import {useFormat} from '../../tools/i18n/useFormat';
import {openTab} from '../../tools/navigation';
import {Icon, Text, Touchable} from '../common';

const BalancePill = () => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const balance = useBalance().data?.balance;
  if (balance === undefined) {
    return null;
  }
  const color = balance > 0 ? 'textSecondary' : 'warning';

  return (
    <Touchable
      aria-label={t('creditCount', {count: balance})}
      onPress={() => openTab('Credits')}
      style={styles.target}>
      <View style={styles.pill}>
        <Icon name="wallet-outline" size={sizes.iconSmall} color={color} />
        <Text variant="bodyStrong" color={color}>
          {formatNumber(balance)}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
  },
});

export default BalancePill;

import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Pill, Text} from '../common';

const PRICE_HEIGHT = 36;

/** `savingPercent` compares the price per credit with the smallest pack's. */
const PackCard = ({pack, savingPercent, isBuying, style, ...props}) => {
  const {t} = useTranslation('account');
  const {formatNumber} = useFormat();
  const label = t('packs.buy', {count: pack.credits, price: pack.displayPrice});

  return (
    <Card
      aria-label={label}
      aria-busy={isBuying}
      style={[styles.card, style]}
      {...props}>
      <View style={styles.top}>
        <View>
          <Text variant="counter">{formatNumber(pack.credits)}</Text>
          <Text variant="caption" color="textMuted">
            {t('packs.unit')}
          </Text>
        </View>
        {savingPercent > 0 && (
          <Pill
            tone="success"
            label={t('packs.saving', {percent: savingPercent})}
          />
        )}
      </View>
      <View style={styles.price}>
        {isBuying ? (
          <ActivityIndicator color={colors.accentSoft} />
        ) : (
          <Text variant="rowTitle" color="accentSoft" align="center">
            {pack.displayPrice}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {justifyContent: 'space-between', gap: spacing.md, padding: spacing.md},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  price: {
    minHeight: PRICE_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: tones.accent.background,
  },
});

export default PackCard;

import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Text} from '../common';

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
      <View>
        <Text variant="counter">{formatNumber(pack.credits)}</Text>
        <View style={styles.captions}>
          <Text variant="caption" color="textMuted">
            {t('packs.unit')}
          </Text>
          {savingPercent > 0 && (
            <Text variant="captionStrong" color="success">
              {t('packs.saving', {percent: savingPercent})}
            </Text>
          )}
        </View>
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
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  price: {
    minHeight: PRICE_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: tones.accent.background,
  },
});

export default PackCard;

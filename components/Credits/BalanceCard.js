import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing, tones} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Icon, Text} from '../common';

const EMBLEM_SIZE = 56;

const STATES = {
  sufficient: {tone: 'accent', icon: 'wallet-outline'},
  low: {tone: 'warning', icon: 'warning-outline'},
  empty: {tone: 'warning', icon: 'pause-circle-outline'},
  negative: {tone: 'danger', icon: 'alert-circle-outline'},
};

const getBalanceState = ({balance, isLow}) => {
  if (balance <= 0) {
    return balance < 0 ? 'negative' : 'empty';
  }
  return isLow ? 'low' : 'sufficient';
};

const BalanceCard = ({credits}) => {
  const {t} = useTranslation('account');
  const {formatNumber} = useFormat();
  const state = getBalanceState(credits);
  const {tone, icon} = STATES[state];
  const {color, background, border} = tones[tone];

  return (
    <Card hasGradient style={styles.card}>
      <View style={styles.summary}>
        <View
          accessible
          aria-label={t('credits.balanceLabel', {count: credits.balance})}
          style={styles.texts}>
          <Text variant="bodyStrong" color="textMuted">
            {t('credits.balance')}
          </Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(credits.balance)}
          </Text>
        </View>
        <View
          style={[
            styles.emblem,
            {backgroundColor: background, borderColor: border},
          ]}>
          <Icon name={icon} size={sizes.iconLarge} color={color} />
        </View>
      </View>
      <Text color={state === 'sufficient' ? 'textSecondary' : color}>
        {t(`credits.states.${state}`)}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});

export default BalanceCard;

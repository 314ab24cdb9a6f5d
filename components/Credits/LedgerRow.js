import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, tones} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Icon, ListRow, Text} from '../common';

const BADGE_SIZE = 36;

const KINDS = {
  usage: {icon: 'images-outline', tone: 'neutral'},
  purchase: {icon: 'card-outline', tone: 'accent'},
  promo: {icon: 'gift-outline', tone: 'success'},
  refund: {icon: 'arrow-undo-outline', tone: 'warning'},
};

const describeEntry = ({kind, label, amount}, t) => {
  switch (kind) {
    case 'usage':
      return {title: label, detail: t('common:photoCount', {count: -amount})};
    case 'promo':
      return {title: t('ledger.promo'), detail: label};
    case 'refund':
      return {title: t(amount < 0 ? 'ledger.refund' : 'ledger.refundReversed')};
    default:
      return {title: t('ledger.purchase')};
  }
};

const LedgerRow = ({entry}) => {
  const {t} = useTranslation('account');
  const {formatDate, formatNumber} = useFormat();
  const {title, detail} = describeEntry(entry, t);
  const {icon, tone} = KINDS[entry.kind];
  const {color, background} = tones[tone];
  const isGain = entry.amount > 0;

  return (
    <ListRow
      accessible
      title={title}
      subtitle={[formatDate(entry.createdAt), detail]
        .filter(Boolean)
        .join(' · ')}
      left={
        <View style={[styles.badge, {backgroundColor: background}]}>
          <Icon name={icon} color={color} />
        </View>
      }
      right={
        <Text variant="rowTitle" color={isGain ? 'success' : 'textPrimary'}>
          {`${isGain ? '+' : '−'}${formatNumber(Math.abs(entry.amount))}`}
        </Text>
      }
    />
  );
};

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default LedgerRow;

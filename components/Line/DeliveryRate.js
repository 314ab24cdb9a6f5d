import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {Card, ProgressBar, Text} from '../common';

/** The share of finished sends that LINE accepted. */
const DeliveryRate = ({statistics: {sentCount, failedCount}}) => {
  const {t} = useTranslation('line');
  const total = sentCount + failedCount;

  if (total === 0) {
    return (
      <Card hasGradient style={styles.card}>
        <Text variant="header">{t('history.empty')}</Text>
        <Text color="textMuted">{t('history.emptyMessage')}</Text>
      </Card>
    );
  }
  // Rounded down, so that 100% means that nothing failed.
  const percent = Math.floor((100 * sentCount) / total);
  return (
    <Card hasGradient style={styles.card}>
      <Text variant="display">{`${percent}%`}</Text>
      <Text color="textSecondary">
        {t('stats.rate', {sent: sentCount, count: total})}
      </Text>
      <ProgressBar
        progress={percent / 100}
        label={t('stats.sent')}
        color="success"
        style={styles.bar}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  bar: {marginTop: spacing.sm},
});

export default DeliveryRate;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  useEventCounts,
  useSessionCounts,
} from '../../tools/stores/UploadsProvider';
import {Card, Icon, Text, Touchable} from '../common';

const Count = ({label, count, color, onPress}) => {
  const {formatNumber} = useFormat();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={styles.count}>
      <Text variant="header" color={count > 0 ? color : 'textMuted'}>
        {formatNumber(count)}
      </Text>
      <Text variant="tabLabel" color="textMuted" align="center">
        {label}
      </Text>
    </Container>
  );
};

const SessionCounts = ({session}) => {
  const {t} = useTranslation('camera');
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const counts = useSessionCounts(session.id);
  // Counted per event, so that the originals of an earlier camera are included.
  const {unsentOriginals} = useEventCounts(session.eventId);

  const openUploads = filter =>
    navigation.navigate('Uploads', {eventId: session.eventId, filter});

  return (
    <Card hasGradient style={styles.card}>
      <View style={styles.counts}>
        <View
          accessible
          aria-label={t('counts.totalLabel', {count: counts.total})}
          style={styles.total}>
          <Text variant="display">{formatNumber(counts.total)}</Text>
          <Text variant="caption" color="textMuted">
            {t('counts.total')}
          </Text>
        </View>
        <Count label={t('counts.ready')} count={counts.ready} color="success" />
        <Count
          label={t('counts.uploading')}
          count={counts.uploading + counts.processing}
          color="accent"
          onPress={() => openUploads('pending')}
        />
        <Count
          label={t('counts.waiting')}
          count={counts.waiting}
          color="warning"
          onPress={() => openUploads('pending')}
        />
        <Count
          label={t('counts.failed')}
          count={counts.failed}
          color="danger"
          onPress={() => openUploads('failed')}
        />
      </View>
      {unsentOriginals > 0 && (
        <View style={styles.originals}>
          <Icon
            name="cloud-upload-outline"
            size={sizes.iconSmall}
            color="accentSoft"
          />
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.originalsText}>
            {t('counts.unsentOriginals', {count: unsentOriginals})}
          </Text>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  total: {flexGrow: 1, paddingRight: spacing.sm},
  count: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
  originals: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  originalsText: {flex: 1},
});

export default SessionCounts;

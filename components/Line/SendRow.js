import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Button, Card, Icon, Pill, Text} from '../common';

const AVATAR_SIZE = 40;
// The first letter or digit, except the vowels that Thai writes before a consonant.
const INITIAL_PATTERN = /(?![เ-ไ])[\p{L}\p{N}]/u;
const STATUS_PILLS = {
  pending: {tone: 'accent', icon: 'time-outline'},
  sent: {tone: 'success', icon: 'checkmark'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
};

/** @param {{send: import('../../tools/api/line').LineSend}} props */
const SendRow = ({send, timeZone, isResending, onResend}) => {
  const {t} = useTranslation('line');
  const {formatDate, formatTime} = useFormat();
  const name = send.recipientLabel || t('history.unnamed');
  const initial = name.match(INITIAL_PATTERN)?.[0].toUpperCase();
  const status = t(`status.${send.status}`);
  const photoCount = t('common:photoCount', {count: send.photoIds.length});
  const time = `${formatDate(send.sentAt, 'short', timeZone)} ${formatTime(send.sentAt, timeZone)}`;

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={[name, status, photoCount, time].join(', ')}
        style={styles.summary}>
        <View style={styles.avatar}>
          {initial ? (
            <Text variant="rowTitle" color="accentSoft">
              {initial}
            </Text>
          ) : (
            <Icon name="person" color="accentSoft" />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${photoCount} · ${time}`}
          </Text>
        </View>
        <Pill label={status} {...STATUS_PILLS[send.status]} />
      </View>
      {send.status === 'failed' && (
        <View style={styles.failure}>
          <Text variant="caption" color="textSecondary" style={styles.reason}>
            {t(`reasons.${send.error}`)}
          </Text>
          <Button
            variant="text"
            title={t('history.resend')}
            aria-label={t('history.resendTo', {name})}
            isLoading={isResending}
            onPress={onResend}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0, marginBottom: spacing.sm},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
  },
  texts: {flex: 1, gap: 2},
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reason: {flex: 1, paddingVertical: spacing.sm},
});

export default SendRow;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Icon, Pill, Text} from '../common';
import EventCover from '../Events/EventCover';

const EventFtpRow = ({event, credential, onPress}) => {
  const {t} = useTranslation('ftp');
  const {formatDate, formatDateTime} = useFormat();
  const detail = credential?.lastUploadAt
    ? t('list.lastUpload', {time: formatDateTime(credential.lastUploadAt)})
    : formatDate(event.date);

  return (
    <Card onPress={onPress} style={styles.card}>
      <EventCover event={event} iconSize={sizes.icon} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {event.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      {credential ? (
        <Pill tone="success" icon="checkmark" label={t('list.on')} />
      ) : (
        <Pill label={t('list.off')} />
      )}
      <Icon name="chevron-forward" size={sizes.iconSmall} color="textMuted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  cover: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  texts: {flex: 1, gap: 2},
});

export default EventFtpRow;

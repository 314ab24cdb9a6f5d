import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {describeCamera} from '../../tools/events/photoMetadata';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Icon, Pill, Row, Text} from '../common';

const BRAND_NAMES = {canon: 'Canon', nikon: 'Nikon', sony: 'Sony'};
const TRANSPORT_ICONS = {
  wifi: 'wifi',
  usb: 'flash-outline',
  hotspot: 'phone-portrait-outline',
};

const SessionCard = ({session, timeZone}) => {
  const {t} = useTranslation('events');
  const {formatDate, formatDuration, formatTime} = useFormat();
  const navigation = useNavigation();
  const {startedAt, endedAt, transport} = session;
  const cameraName = describeCamera({
    cameraMake: BRAND_NAMES[session.cameraBrand],
    cameraModel: session.cameraModel,
  });
  const times = [startedAt, endedAt]
    .filter(Boolean)
    .map(time => formatTime(time, timeZone))
    .join(' – ');
  const period = `${formatDate(startedAt, 'weekday', timeZone)} · ${times}`;

  const openPhotos = () =>
    navigation.navigate('SessionPhotos', {
      eventId: session.eventId,
      sessionId: session.id,
      title: cameraName,
      subtitle: period,
    });

  return (
    <Card onPress={openPhotos} style={styles.card}>
      <Row style={styles.heading}>
        <View style={styles.emblem}>
          <Icon
            name="camera-outline"
            size={sizes.iconLarge}
            color="accentSoft"
          />
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {cameraName}
          </Text>
          <Text variant="caption" color="textMuted">
            {period}
          </Text>
        </View>
        <Text variant="bodyStrong">
          {t('common:photoCount', {count: session.photoCount})}
        </Text>
        <Icon name="chevron-forward" size={sizes.iconSmall} color="textMuted" />
      </Row>
      <Row style={styles.pills}>
        {endedAt ? (
          <Pill
            icon="time-outline"
            label={formatDuration(Date.parse(endedAt) - Date.parse(startedAt))}
          />
        ) : (
          <Pill
            tone="success"
            icon="ellipse"
            label={t('sessions.inProgress')}
          />
        )}
        <Pill
          icon={TRANSPORT_ICONS[transport]}
          label={t(`camera:transports.${transport}`)}
        />
        <Pill
          icon="checkmark"
          label={t('sessions.ready', {count: session.readyCount})}
        />
        {session.failedCount > 0 && (
          <Pill
            tone="danger"
            icon="alert"
            label={t('sessions.failed', {count: session.failedCount})}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md, marginBottom: spacing.sm},
  heading: {alignItems: 'center'},
  emblem: {
    padding: 10,
    marginRight: spacing.xs,
    backgroundColor: colors.accentSurface,
    borderRadius: radii.thumbnail,
  },
  texts: {flex: 1, gap: 2},
  pills: {flexWrap: 'wrap'},
});

export default SessionCard;

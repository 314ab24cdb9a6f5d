import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing, tones} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Icon, Text} from '../common';

const UploadStatus = ({lastUploadAt}) => {
  const {t} = useTranslation('ftp');
  const {formatDateTime} = useFormat();
  const tone = lastUploadAt ? tones.success : tones.accent;

  return (
    <Card hasGradient aria-live="polite" style={styles.card}>
      <View style={[styles.emblem, {backgroundColor: tone.background}]}>
        <Icon
          name={lastUploadAt ? 'cloud-done-outline' : 'camera-outline'}
          size={sizes.iconLarge}
          color={tone.color}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">
          {t(lastUploadAt ? 'status.lastUpload' : 'status.waiting')}
        </Text>
        <Text color="textSecondary">
          {lastUploadAt
            ? formatDateTime(lastUploadAt)
            : t('status.waitingMessage')}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  emblem: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
});

export default UploadStatus;

import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Card, Icon, Text} from '../common';
import UploadStatusBadge from './UploadStatusBadge';

const THUMBNAIL_SIZE = 64;

/** The layout of a row of the Uploads screen. `children` appear below the texts. */
const PhotoRow = ({
  image,
  status,
  title,
  detail,
  reason,
  actions,
  children,
}) => (
  <Card style={styles.row}>
    <View style={styles.thumbnail}>
      {image || <Icon name="image-outline" color="textMuted" />}
      <UploadStatusBadge status={status} style={styles.badge} />
    </View>
    <View style={styles.texts}>
      <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
        {title}
      </Text>
      <Text
        variant="caption"
        color={status === 'failed' ? 'danger' : 'textSecondary'}>
        {reason}
      </Text>
      {children || (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </View>
    <View style={styles.actions}>{actions}</View>
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.xs,
    marginBottom: spacing.sm,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  badge: {position: 'absolute', right: 2, bottom: 2},
  texts: {flex: 1, gap: 2, paddingLeft: spacing.md},
  actions: {flexDirection: 'row'},
});

export default PhotoRow;

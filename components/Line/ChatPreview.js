import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, gradients, radii, sizes, spacing} from '../../constants/theme';
import {Card, Icon, PhotoImage, Text} from '../common';

const AVATAR_SIZE = 32;

/** The first push as it looks in the guest's chat. */
const ChatPreview = ({event, messageText}) => {
  const {t} = useTranslation('line');

  return (
    <Card hasGradient style={styles.card}>
      <Text variant="caption" color="textMuted" align="center">
        {t('preview.title')}
      </Text>
      <View style={styles.chat}>
        <View style={styles.avatar}>
          <Icon name="camera" size={sizes.iconSmall} color="onAccent" />
        </View>
        <View style={styles.messages}>
          <View style={styles.bubble}>
            <Text color="ink">
              {messageText.trim() ||
                t('preview.defaultText', {event: event.name})}
            </Text>
            <View>
              <Text color="ink">{t('preview.link')}</Text>
              <Text color="inkMuted" numberOfLines={1} style={styles.link}>
                {`${event.shareUrl}/me/…`}
              </Text>
            </View>
          </View>
          <LinearGradient colors={gradients.placeholder} style={styles.photo}>
            {event.cover ? (
              <PhotoImage
                photo={event.cover}
                rendition="thumbnail"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name="image-outline" size={28} color="accentSoft" />
            )}
          </LinearGradient>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingTop: spacing.md},
  chat: {flexDirection: 'row', gap: spacing.sm},
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
  messages: {flex: 1, maxWidth: 320, gap: spacing.sm, paddingRight: spacing.xl},
  bubble: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.paper,
    borderRadius: radii.sheet - spacing.xs,
    borderTopLeftRadius: spacing.xs,
  },
  link: {textDecorationLine: 'underline'},
  photo: {
    width: 132,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});

export default ChatPreview;

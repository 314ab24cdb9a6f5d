import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PROVIDERS} from '../../constants/account';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Card, Icon, Pill, Text} from '../common';

const AVATAR_SIZE = 56;

// The first letter of each of the first two words. Thai's leading vowels
// (U+0E40 to U+0E44) are written before the consonant that names a word.
const getInitials = name =>
  name
    .split(' ')
    .map(word => word.match(/(?![\u0E40-\u0E44])[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

const ProfileCard = ({user, onPress}) => {
  const {t} = useTranslation('account');
  const provider = PROVIDERS[user.signInMethod];
  const initials = getInitials(user.displayName);

  return (
    <Card
      hasGradient
      aria-label={`${user.displayName}, ${user.email}, ${t('profile.title')}`}
      style={styles.card}
      onPress={onPress}>
      <View style={styles.ring}>
        <View style={styles.avatar}>
          {initials ? (
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {initials}
            </Text>
          ) : (
            <Icon name="person" size={sizes.iconLarge} />
          )}
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        {provider && (
          <Pill
            icon={provider.icon}
            label={t('settings.signedInWith', {provider: provider.name})}
            style={styles.provider}
          />
        )}
      </View>
      <Icon name="chevron-forward" size={sizes.iconSmall} color="textMuted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  ring: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.pill,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  texts: {flex: 1},
  provider: {alignSelf: 'flex-start', marginTop: spacing.sm},
});

export default ProfileCard;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PROVIDERS} from '../../constants/account';
import {colors, spacing} from '../../constants/theme';
import {useProviders, useSocialSignIn} from '../../tools/api/account';
import {Button, ErrorBanner, Text} from '../common';

const SocialButtons = () => {
  const {t} = useTranslation('account');
  const providers = useProviders();
  const signIn = useSocialSignIn();

  if (!providers.data?.length) {
    return null;
  }
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="textMuted">
          {t('signIn.or')}
        </Text>
        <View style={styles.line} />
      </View>
      <ErrorBanner error={signIn.error} />
      {providers.data.map(provider => (
        <Button
          key={provider}
          variant="secondary"
          icon={PROVIDERS[provider].icon}
          title={t('signIn.continueWith', {provider: PROVIDERS[provider].name})}
          isLoading={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  divider: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  line: {flex: 1, height: 1, backgroundColor: colors.border},
});

export default SocialButtons;

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import {useIsOnline} from '../tools/services/platform/useIsOnline';
import {useAuth} from '../tools/stores/AuthProvider';
import LanguageSheet, {useLanguageName} from './Account/LanguageSheet';
import {useOpenPrivacyPolicy} from './Account/useOpenPrivacyPolicy';
import {Banner, Button, Form, Screen} from './common';
import EmailForm from './SignIn/EmailForm';
import Glow from './SignIn/Glow';
import Hero from './SignIn/Hero';
import SocialButtons from './SignIn/SocialButtons';

const SIGN_OUT_TONES = {expired: 'accent', deleted: 'success'};

const SignIn = () => {
  const {t} = useTranslation('account');
  const signOutReason = useAuth(state => state.signOutReason);
  const isOnline = useIsOnline();
  const languageName = useLanguageName();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen>
      <Glow />
      <Form contentStyle={styles.content}>
        <Hero />
        {signOutReason in SIGN_OUT_TONES && (
          <Banner
            tone={SIGN_OUT_TONES[signOutReason]}
            message={t(`signIn.${signOutReason}`)}
          />
        )}
        {!isOnline && (
          <Banner icon="cloud-offline-outline" message={t('signIn.offline')} />
        )}
        <EmailForm />
        <SocialButtons />
        <View style={styles.footer}>
          <Button
            variant="text"
            color="textMuted"
            icon="globe-outline"
            title={languageName}
            onPress={() => setIsChoosingLanguage(true)}
          />
          <Button
            role="link"
            variant="text"
            color="textMuted"
            title={t('settings.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </View>
      </Form>
      <LanguageSheet
        isVisible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 'auto',
  },
});

export default SignIn;

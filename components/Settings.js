import Constants from 'expo-constants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAuth} from '../tools/stores/AuthProvider';
import LanguageSheet, {useLanguageName} from './Account/LanguageSheet';
import {useOpenPrivacyPolicy} from './Account/useOpenPrivacyPolicy';
import {
  Content,
  ErrorBanner,
  LargeHeader,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
} from './common';
import ProfileCard from './Settings/ProfileCard';
import SignOutRow from './Settings/SignOutRow';
import {useProfileSync} from './Settings/useProfileSync';
import VerificationBanner from './Settings/VerificationBanner';
import UploadSettings from './Uploads/UploadSettings';

const Settings = ({navigation}) => {
  const {t} = useTranslation('account');
  const user = useAuth(state => state.user);
  const profile = useProfileSync(user);
  const languageName = useLanguageName();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.Settings')} />
      <Content>
        <ErrorBanner
          error={profile.error}
          onRetry={profile.refetch}
          isRetrying={profile.isFetching}
        />
        <ProfileCard
          user={user}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {!user.isEmailVerified && <VerificationBanner email={user.email} />}

        <SectionLabel>{t('settings.studio')}</SectionLabel>
        <ListGroup>
          <ListRow
            hasChevron
            icon="ribbon-outline"
            title={t('branding:title')}
            onPress={() => navigation.navigate('Branding')}
          />
          <ListRow
            hasChevron
            icon="server-outline"
            title={t('settings.ftp')}
            onPress={() => navigation.navigate('Ftp')}
          />
        </ListGroup>

        <SectionLabel>{t('uploads:settings.title')}</SectionLabel>
        <UploadSettings />

        <SectionLabel>{t('settings.app')}</SectionLabel>
        <ListGroup>
          <ListRow
            hasChevron
            icon="globe-outline"
            title={t('settings.language')}
            value={languageName}
            onPress={() => setIsChoosingLanguage(true)}
          />
          <ListRow
            hasChevron
            role="link"
            icon="shield-checkmark-outline"
            title={t('settings.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </ListGroup>

        <SectionLabel>{t('settings.account')}</SectionLabel>
        <ListGroup>
          {user.signInMethod === 'email' && (
            <ListRow
              hasChevron
              icon="key-outline"
              title={t('password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <SignOutRow />
          <ListRow
            hasChevron
            icon="trash-outline"
            color="danger"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Content>
      <LanguageSheet
        isVisible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Screen>
  );
};

export default Settings;

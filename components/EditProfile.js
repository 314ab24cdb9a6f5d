import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUpdateProfile} from '../tools/api/account';
import {useAuth} from '../tools/stores/AuthProvider';
import EmailField, {normalizeEmail} from './Account/EmailField';
import NameField from './Account/NameField';
import PasswordField from './Account/PasswordField';
import SubmitButton from './Account/SubmitButton';
import {useAccountForm} from './Account/useAccountForm';
import {Form, Header, Screen, useToast, useUnsavedChangesGuard} from './common';

const EditProfile = ({navigation}) => {
  const {t} = useTranslation('account');
  const user = useAuth(state => state.user);
  const updateProfile = useUpdateProfile();
  const showToast = useToast();

  const saveProfile = async values => {
    const {email} = await updateProfile.mutateAsync(values);
    showToast(
      email === user.email
        ? t('profile.saved')
        : t('settings.verificationSent', {email}),
    );
    allowLeaving();
    navigation.goBack();
  };

  const form = useAccountForm({
    defaultValues: {
      displayName: user.displayName,
      email: user.email,
      currentPassword: '',
    },
    onSubmit: saveProfile,
  });
  const allowLeaving = useUnsavedChangesGuard(form.isDirty);
  const typedEmail = useWatch({control: form.control, name: 'email'});
  const hasPassword = user.signInMethod === 'email';

  return (
    <Screen>
      <Header title={t('profile.title')} />
      <Form>
        <NameField
          control={form.control}
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          label={t('profile.contactEmail')}
          hint={t(
            hasPassword ? 'profile.signInEmailHint' : 'profile.emailHint',
          )}
        />
        {hasPassword && normalizeEmail(typedEmail) !== user.email && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            hint={t('profile.passwordHint')}
            onSubmitEditing={form.submit}
          />
        )}
        <SubmitButton
          form={form}
          title={t('common:actions.save')}

          disabled={!form.isDirty}
        />
      </Form>
    </Screen>
  );
};

export default EditProfile;

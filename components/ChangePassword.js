import {useTranslation} from 'react-i18next';

import {useChangePassword} from '../tools/api/account';
import PasswordField from './Account/PasswordField';
import SubmitButton from './Account/SubmitButton';
import {useAccountForm} from './Account/useAccountForm';
import {
  Form,
  Header,
  Screen,
  Text,
  useToast,
  useUnsavedChangesGuard,
} from './common';

const ChangePassword = ({navigation}) => {
  const {t} = useTranslation('account');
  const changePassword = useChangePassword();
  const showToast = useToast();

  const savePassword = async passwords => {
    await changePassword.mutateAsync(passwords);
    showToast(t('password.changed'));
    allowLeaving();
    navigation.goBack();
  };

  const form = useAccountForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    onSubmit: savePassword,
  });
  const allowLeaving = useUnsavedChangesGuard(form.isDirty);

  return (
    <Screen>
      <Header title={t('password.title')} />
      <Form>
        <Text color="textSecondary">{t('password.explanation')}</Text>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t('password.new')}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} title={t('password.save')} />
      </Form>
    </Screen>
  );
};

export default ChangePassword;

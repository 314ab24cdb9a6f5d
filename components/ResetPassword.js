import {useTranslation} from 'react-i18next';

import {useRequestPasswordReset} from '../tools/api/account';
import EmailField, {normalizeEmail} from './Account/EmailField';
import SubmitButton from './Account/SubmitButton';
import {useAccountForm} from './Account/useAccountForm';
import {Button, EmptyState, Form, Header, Screen, Text} from './common';

const ResetPassword = ({navigation, route}) => {
  const {t} = useTranslation('account');
  const request = useRequestPasswordReset();
  const form = useAccountForm({
    defaultValues: {email: route.params?.email ?? ''},
    onSubmit: ({email}) => request.mutateAsync(normalizeEmail(email)),
  });

  return (
    <Screen>
      <Header title={t('resetPassword.title')} />
      {request.isSuccess ? (
        <EmptyState
          icon="mail-unread-outline"
          title={t('resetPassword.sentTitle')}
          message={t('resetPassword.sentMessage', {email: request.variables})}
          actionLabel={t('resetPassword.backToSignIn')}
          onAction={navigation.goBack}>
          <Button
            variant="text"
            title={t('resetPassword.sendAgain')}
            onPress={request.reset}
          />
        </EmptyState>
      ) : (
        <Form>
          <Text color="textSecondary">{t('resetPassword.explanation')}</Text>
          <EmailField
            control={form.control}
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} title={t('resetPassword.send')} />
        </Form>
      )}
    </Screen>
  );
};

export default ResetPassword;

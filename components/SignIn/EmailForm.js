import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useEmailSignIn} from '../../tools/api/account';
import EmailField from '../Account/EmailField';
import NameField from '../Account/NameField';
import PasswordField from '../Account/PasswordField';
import SubmitButton from '../Account/SubmitButton';
import {useAccountForm} from '../Account/useAccountForm';
import {Button, SegmentedControl} from '../common';

const EmailForm = () => {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const signIn = useEmailSignIn();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const form = useAccountForm({
    defaultValues: {displayName: '', email: '', password: ''},
    onSubmit: values => signIn.mutateAsync({...values, isNewAccount}),
  });

  const changeMode = value => {
    setIsNewAccount(value);
    form.clearErrors();
  };

  return (
    <>
      <SegmentedControl
        label={t('signIn.mode')}
        options={[
          {value: false, label: t('signIn.signIn')},
          {value: true, label: t('signIn.createAccount')},
        ]}
        value={isNewAccount}
        onChange={changeMode}
      />
      {isNewAccount && (
        <NameField
          control={form.control}
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={isNewAccount}
        onSubmitEditing={form.submit}
      />
      {!isNewAccount && (
        <Button
          variant="text"
          title={t('signIn.forgotPassword')}
          style={styles.forgotPassword}
          onPress={() =>
            navigation.navigate('ResetPassword', {
              email: form.getValues('email'),
            })
          }
        />
      )}
      <SubmitButton
        form={form}
        title={t(isNewAccount ? 'signIn.createAccount' : 'signIn.signIn')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
    paddingHorizontal: 0,
  },
});

export default EmailForm;

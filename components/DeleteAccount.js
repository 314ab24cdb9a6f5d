import {useTranslation} from 'react-i18next';

import {useDeleteAccount} from '../tools/api/account';
import {useBalance} from '../tools/api/credits';
import {useAuth} from '../tools/stores/AuthProvider';
import {useQueueCounts} from '../tools/stores/UploadsProvider';
import PasswordField from './Account/PasswordField';
import SubmitButton from './Account/SubmitButton';
import {useAccountForm} from './Account/useAccountForm';
import {
  Banner,
  Form,
  Header,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  useConfirm,
} from './common';

const DeleteAccount = () => {
  const {t} = useTranslation('account');
  const user = useAuth(state => state.user);
  const balance = useBalance().data?.balance ?? 0;
  const {unsent} = useQueueCounts();
  const deleteAccount = useDeleteAccount();
  const confirm = useConfirm();

  const confirmDeletion = async fields => {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', {email: user.email}),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount.mutateAsync(fields);
    }
  };

  const form = useAccountForm({
    defaultValues: {currentPassword: ''},
    onSubmit: confirmDeletion,
  });

  return (
    <Screen>
      <Header title={t('deletion.title')} subtitle={user.email} />
      <Form>
        <Banner
          tone="danger"
          title={t('deletion.warningTitle')}
          message={t('deletion.warningMessage')}
        />
        <SectionLabel>{t('deletion.losses')}</SectionLabel>
        <ListGroup>
          <ListRow icon="images-outline" title={t('deletion.events')} />
          <ListRow icon="link-outline" title={t('deletion.links')} />
          <ListRow icon="color-filter-outline" title={t('deletion.presets')} />
          {balance > 0 && (
            <ListRow
              icon="wallet-outline"
              title={t('deletion.credits', {count: balance})}
            />
          )}
          {unsent > 0 && (
            <ListRow
              icon="phone-portrait-outline"
              title={t('deletion.unsent', {count: unsent})}
            />
          )}
        </ListGroup>
        {user.signInMethod === 'email' && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            onSubmitEditing={form.submit}
          />
        )}
        <SubmitButton
          form={form}
          variant="danger"
          icon="trash-outline"
          title={t('deletion.submit')}
          isLoading={deleteAccount.isPending}
        />
      </Form>
    </Screen>
  );
};

export default DeleteAccount;

import {useTranslation} from 'react-i18next';

import {useResendVerification} from '../../tools/api/account';
import {Banner, useErrorToast, useToast} from '../common';

const VerificationBanner = ({email}) => {
  const {t} = useTranslation('account');
  const resend = useResendVerification();
  const showToast = useToast();
  const showError = useErrorToast();

  const resendMail = () =>
    resend.mutate(undefined, {
      onSuccess: () => showToast(t('settings.verificationSent', {email})),
      onError: showError,
    });

  return (
    <Banner
      tone="accent"
      icon="mail-unread-outline"
      title={t('settings.verifyTitle')}
      message={t('settings.verifyMessage')}
      actionLabel={t('settings.resend')}
      isActionLoading={resend.isPending}
      onAction={resendMail}
    />
  );
};

export default VerificationBanner;

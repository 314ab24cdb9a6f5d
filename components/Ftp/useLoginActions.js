import {useTranslation} from 'react-i18next';

import {
  useDeleteFtpCredential,
  useRegenerateFtpPassword,
} from '../../tools/api/ftp';
import {useConfirm, useErrorToast, useToast} from '../common';

/** Regenerate and Delete, with their confirmations and toasts. */
export const useLoginActions = credential => {
  const {t} = useTranslation('ftp');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const regeneration = useRegenerateFtpPassword(credential);
  const deletion = useDeleteFtpCredential(credential);

  const runConfirmed = async (name, mutation) => {
    const isConfirmed = await confirm({
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      confirmLabel: t(`${name}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutation
        .mutateAsync()
        .then(() => showToast(t(`${name}.done`)), showError);
    }
  };

  return {
    isPending: regeneration.isPending || deletion.isPending,
    regeneratePassword: () => runConfirmed('regenerate', regeneration),
    deleteLogin: () => runConfirmed('delete', deletion),
  };
};

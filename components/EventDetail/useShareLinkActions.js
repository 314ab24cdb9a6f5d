import {useTranslation} from 'react-i18next';

import {useResetShareLink, useUpdateEvent} from '../../tools/api/events';
import {useServices} from '../../tools/services/ServicesProvider';
import {useConfirm, useErrorToast, useToast} from '../common';

/** The actions on an event's guest link, with their confirmations and toasts. */
export const useShareLinkActions = event => {
  const {t} = useTranslation('events');
  const {clipboard, linking, sharing} = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const update = useUpdateEvent(event.id);
  const reset = useResetShareLink(event.id);

  const confirmAction = name =>
    confirm({
      title: t(`share.${name}.title`),
      message: t(`share.${name}.message`),
      confirmLabel: t(`share.${name}.label`),
      isDestructive: true,
    });

  return {
    isPending: update.isPending || reset.isPending,
    copyLink: () =>
      clipboard
        .copy(event.shareUrl)
        .then(() => showToast(t('share.copied')), showError),
    shareLink: () =>
      sharing
        .share({title: event.name, message: `${event.name}\n${event.shareUrl}`})
        .catch(showError),
    openLink: () => linking.openUrl(event.shareUrl).catch(showError),
    enableLink: () => update.mutate({shareEnabled: true}, {onError: showError}),
    disableLink: async () => {
      if (await confirmAction('disable')) {
        update.mutate({shareEnabled: false}, {onError: showError});
      }
    },
    resetLink: async () => {
      if (await confirmAction('reset')) {
        reset.mutate(undefined, {
          onSuccess: () => showToast(t('share.reset.done')),
          onError: showError,
        });
      }
    },
  };
};

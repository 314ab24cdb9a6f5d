import {useTranslation} from 'react-i18next';

import {useSignOut} from '../../tools/api/account';
import {useQueueCounts} from '../../tools/stores/UploadsProvider';
import {ListRow, useConfirm} from '../common';

const SignOutRow = () => {
  const {t} = useTranslation('account');
  const {unsent} = useQueueCounts();
  const confirm = useConfirm();
  const signOut = useSignOut();

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsent > 0
          ? t('signOut.unsent', {count: unsent})
          : t('signOut.message'),
      confirmLabel: t(unsent > 0 ? 'signOut.confirmAnyway' : 'signOut.confirm'),
      isDestructive: unsent > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };

  return (
    <ListRow
      icon="log-out-outline"
      title={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
};

export default SignOutRow;

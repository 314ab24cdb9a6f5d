import {useTranslation} from 'react-i18next';

import {useChangeSelection, useListPhotoIds} from '../../tools/api/photos';
import {REVIEW_FILTER} from '../../tools/review/useReviewQueue';
import {Button, useConfirm, useErrorToast, useToast} from '../common';

/** Approves the photos that wait when it is pressed, and no later arrival. */
const ApproveAllButton = ({eventId, queue}) => {
  const {t} = useTranslation('control');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const listing = useListPhotoIds(eventId);
  const approval = useChangeSelection(eventId, 'approve');

  const approveAll = async () => {
    const photoIds = await listing.mutateAsync(REVIEW_FILTER);
    const count = photoIds.length;
    const isConfirmed =
      count > 0 &&
      (await confirm({
        title: t('review.approveAllTitle', {count}),
        message: t('review.approveAllMessage', {count}),
        confirmLabel: t('review.publish'),
      }));
    if (isConfirmed) {
      await approval.mutateAsync(photoIds);
      queue.clearHistory();
      showToast(t('review.approved', {count}));
    }
  };

  return (
    <Button
      variant="text"
      title={t('review.approveAll')}
      // The server still lists a photo whose hiding has not been saved.
      disabled={queue.hasUnsavedChanges}
      isLoading={listing.isPending || approval.isPending}
      onPress={() => approveAll().catch(showError)}
    />
  );
};

export default ApproveAllButton;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useResetSlideshowToken} from '../../tools/api/events';
import {
  ListGroup,
  ListRow,
  SectionLabel,
  useConfirm,
  useErrorToast,
  useToast,
} from '../common';

/** The slideshow's own link, which exists in the restricted access modes. */
const SlideshowLink = ({eventId}) => {
  const {t} = useTranslation('control');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const reset = useResetSlideshowToken(eventId);

  const revokeLink = async () => {
    const isConfirmed = await confirm({
      title: t('slideshow.revokeTitle'),
      message: t('slideshow.revokeMessage'),
      confirmLabel: t('slideshow.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reset.mutateAsync();
      showToast(t('slideshow.revoked'));
    }
  };

  return (
    <>
      <SectionLabel>{t('events:overview.slideshow')}</SectionLabel>
      <ListGroup>
        <ListRow
          hasChevron
          icon="tv-outline"
          title={t('slideshow.link')}
          subtitle={t('slideshow.linkHint')}
          onPress={() => navigation.navigate('SlideshowSetup', {eventId})}
        />
        <ListRow
          icon="ban-outline"
          color="danger"
          title={t('slideshow.revoke')}
          disabled={reset.isPending}
          onPress={() => revokeLink().catch(showError)}
        />
      </ListGroup>
    </>
  );
};

export default SlideshowLink;

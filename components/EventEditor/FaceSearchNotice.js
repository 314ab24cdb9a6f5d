import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../common';

/** Says why face search is locked, or what switching it off deletes. */
const FaceSearchNotice = ({control, event}) => {
  const {t} = useTranslation('events');
  const isEnabled = useWatch({control, name: 'faceSearchEnabled'});

  if (event.accessMode === 'own_photos') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('errors.face_search_required')}
      />
    );
  }
  if (event.faceSearchEnabled && !isEnabled) {
    return <Banner message={t('editor.faceSearchOffWarning')} />;
  }
  return null;
};

export default FaceSearchNotice;

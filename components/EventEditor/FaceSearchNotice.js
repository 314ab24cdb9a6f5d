import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../common';

/** Says why face search is locked or needed, or what switching it off deletes. */
const FaceSearchNotice = ({control, event}) => {
  const {t} = useTranslation('events');
  const {field} = useController({control, name: 'faceSearchEnabled'});
  const isLineEnabled = useWatch({control, name: 'lineEnabled'});

  if (event?.accessMode === 'own_photos') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('errors.face_search_required')}
      />
    );
  }
  if (event?.faceSearchEnabled && !field.value) {
    return <Banner message={t('editor.faceSearchOffWarning')} />;
  }
  if (isLineEnabled && !field.value) {
    return (
      <Banner
        title={t('line:requirements.faceSearchEnabled.title')}
        message={t('line:requirements.faceSearchEnabled.message')}
        actionLabel={t('line:requirements.action')}
        onAction={() => field.onChange(true)}
      />
    );
  }
  return null;
};

export default FaceSearchNotice;

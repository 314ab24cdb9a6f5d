import {useTranslation} from 'react-i18next';

import {useUpdateEvent} from '../../tools/api/events';
import {Banner, useErrorToast} from '../common';

const REQUIRED_EVENT_FIELDS = ['faceSearchEnabled', 'shareEnabled'];

/** Names the first event setting that stops delivery, and switches it on. */
const RequirementBanner = ({event}) => {
  const {t} = useTranslation('line');
  const showError = useErrorToast();
  const updating = useUpdateEvent(event.id);
  const field = REQUIRED_EVENT_FIELDS.find(name => !event[name]);

  return field ? (
    <Banner
      title={t(`requirements.${field}.title`)}
      message={t(`requirements.${field}.message`)}
      actionLabel={t('requirements.action')}
      isActionLoading={updating.isPending}
      onAction={() => updating.mutate({[field]: true}, {onError: showError})}
    />
  ) : null;
};

export default RequirementBanner;

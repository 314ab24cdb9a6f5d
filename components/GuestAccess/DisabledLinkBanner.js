import {useTranslation} from 'react-i18next';

import {Banner} from '../common';
import {useShareLinkActions} from '../EventDetail/useShareLinkActions';

const DisabledLinkBanner = ({event}) => {
  const {t} = useTranslation('events');
  const {enableLink} = useShareLinkActions(event);

  return (
    <Banner
      icon="ban-outline"
      title={t('share.disabled')}
      message={t('control:access.linkDisabled')}
      actionLabel={t('share.enable')}
      onAction={enableLink}
    />
  );
};

export default DisabledLinkBanner;

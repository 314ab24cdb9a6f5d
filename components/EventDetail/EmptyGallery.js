import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../common';
import {useOpenShoot} from './useOpenShoot';

/** Explains the empty `source` filter and opens the screen that fills it. */
const EmptyGallery = ({eventId, source}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {openShoot} = useOpenShoot(eventId);

  const shootAction = {
    actionLabel: t('overview.shoot'),
    actionIcon: 'camera-outline',
    onAction: openShoot,
  };
  // The import source has the gallery's floating button.
  const actionsBySource = {
    all: shootAction,
    camera: shootAction,
    ftp: {
      actionLabel: t('ftp:title'),
      actionIcon: 'server-outline',
      onAction: () => navigation.navigate('Ftp', {eventId}),
    },
  };

  return (
    <EmptyState
      icon="images-outline"
      title={t(`gallery.empty.${source}`)}
      message={t(`gallery.emptyMessage.${source}`)}
      actionVariant="secondary"
      {...actionsBySource[source]}
    />
  );
};

export default EmptyGallery;

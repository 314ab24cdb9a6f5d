import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../tools/i18n/useFormat';
import {ListGroup, ListRow, Pill} from '../common';
import ReapplyRow from '../Presets/ReapplyRow';

const EventSettings = ({event, awaitingReviewCount = 0}) => {
  const {t} = useTranslation('events');
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const openRoute = routeName =>
    navigation.navigate(routeName, {eventId: event.id});

  return (
    <ListGroup>
      <ListRow
        hasChevron
        icon="checkmark-done-outline"
        title={t('overview.review')}
        subtitle={t(
          event.reviewEnabled ? 'overview.reviewOn' : 'overview.reviewOff',
        )}
        right={
          awaitingReviewCount > 0 && (
            <Pill tone="warning" label={formatNumber(awaitingReviewCount)} />
          )
        }
        onPress={() => openRoute('Review')}
      />
      <ListRow
        hasChevron
        icon="lock-closed-outline"
        title={t('overview.guestAccess')}
        subtitle={t(`accessModes.${event.accessMode}`)}
        onPress={() => openRoute('GuestAccess')}
      />
      <ListRow
        hasChevron
        icon="ribbon-outline"
        title={t('overview.branding')}
        subtitle={t('overview.brandingHint')}
        onPress={() => openRoute('Branding')}
      />
      <ReapplyRow event={event} />
    </ListGroup>
  );
};

export default EventSettings;

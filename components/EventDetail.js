import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {useEvent} from '../tools/api/events';
import {useFocusedQueryOptions} from '../tools/api/useFocusedQueryOptions';
import {openTab} from '../tools/navigation';
import {EmptyState, Header, QueryState, Screen} from './common';
import Gallery from './EventDetail/Gallery';
import Overview from './EventDetail/Overview';
import Sessions from './EventDetail/Sessions';
import Share from './EventDetail/Share';
import {useTabOptions} from './Navigation/useTabOptions';

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Overview', Component: Overview, icon: 'stats-chart'},
  {name: 'Gallery', Component: Gallery, icon: 'images'},
  {name: 'Sessions', Component: Sessions, icon: 'time'},
  {name: 'Share', Component: Share, icon: 'qr-code'},
];

const EventDetail = ({route}) => {
  const {t} = useTranslation('events');
  const getTabOptions = useTabOptions();
  const query = useEvent(route.params.eventId, useFocusedQueryOptions());
  const event = query.data;
  const isDeleted = query.error?.code === 'event_not_found';

  if (!event || isDeleted) {
    return (
      <Screen>
        <Header title={event?.name} />
        {isDeleted ? (
          <EmptyState
            icon="trash-outline"
            title={t('common:errors.event_not_found')}
            actionLabel={t('detail.backToEvents')}
            onAction={() => openTab('Events')}
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Tab.Navigator key={event.id} backBehavior="none">
      {TABS.map(({name, Component, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          options={getTabOptions(t(`detail.tabs.${name}`), icon)}>
          {() => <Component event={event} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default EventDetail;

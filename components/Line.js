import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import {useEvent} from '../tools/api/events';
import {Header, QueryState, Screen, TabStrip} from './common';
import HistoryTab from './Line/HistoryTab';
import SettingsTab from './Line/SettingsTab';
import StatsTab from './Line/StatsTab';

const TABS = {settings: SettingsTab, stats: StatsTab, history: HistoryTab};

/** LINE delivery of `eventId`. The optional `tab` is a key of TABS. */
const Line = ({navigation, route}) => {
  const {t} = useTranslation('line');
  const {eventId, tab = 'settings'} = route.params;
  const query = useEvent(eventId);

  const selectTab = key => {
    Keyboard.dismiss();
    navigation.setParams({tab: key});
  };
  const tabs = Object.keys(TABS).map(key => ({key, title: t(`tabs.${key}`)}));

  return (
    <Screen>
      <Header title={t('title')} subtitle={query.data?.name} />
      {/* Each tab shows its own Retry banner when a refresh fails. */}
      <QueryState query={query.data ? {data: query.data} : query}>
        {event => (
          <TabStrip
            key={event.id}
            tabs={tabs}
            // The route holds the selection, so that a notification can change it.
            navigationState={{
              index: Object.keys(TABS).indexOf(tab),
              routes: tabs,
            }}
            onChange={selectTab}
            pagerStyle={styles.pager}
            renderTab={key => {
              const Tab = TABS[key];
              return <Tab event={event} onSelectTab={selectTab} />;
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pager: {marginTop: spacing.md},
});

export default Line;

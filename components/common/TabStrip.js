import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TabBar, TabView} from 'react-native-tab-view';

import {colors, sizes} from '../../constants/theme';
import {useGutter} from './layout';
import Text from './Text';

const renderLabel = ({route, focused}) => (
  <Text
    variant="bodyStrong"
    color={focused ? 'textPrimary' : 'textMuted'}
    numberOfLines={1}>
    {route.title}
  </Text>
);

/**
 * Underlined tabs above swipeable pages. `tabs` is a list of `{key, title}`,
 * and `renderTab(key)` returns a page. Other props go to the TabView.
 */
const TabStrip = ({
  tabs,
  renderTab,
  initialKey,
  onChange,
  maxWidth,
  ...props
}) => {
  const {width} = useWindowDimensions();
  const gutter = useGutter(maxWidth);
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      tabs.findIndex(tab => tab.key === initialKey),
    ),
  );

  return (
    <TabView
      lazy
      initialLayout={{width}}
      navigationState={{index, routes: tabs}}
      commonOptions={{label: renderLabel}}
      onIndexChange={nextIndex => {
        setIndex(nextIndex);
        onChange?.(tabs[nextIndex].key);
      }}
      renderScene={({route}) => renderTab(route.key)}
      renderTabBar={barProps => (
        <TabBar
          {...barProps}
          style={[styles.bar, {marginHorizontal: gutter}]}
          tabStyle={styles.tab}
          indicatorStyle={styles.indicator}
          pressColor={colors.surfaceSelected}
        />
      )}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.transparent,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    elevation: 0,
    shadowOpacity: 0,
  },
  tab: {minHeight: sizes.touchTarget, paddingHorizontal: 0},
  indicator: {height: 2, backgroundColor: colors.textPrimary},
});

export default TabStrip;

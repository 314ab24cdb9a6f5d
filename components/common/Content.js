import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useGutter} from './layout';
import PullToRefresh from './PullToRefresh';

/** A scrolling column with gutters and gaps, at most `maxWidth` wide. */
const Content = ({
  as: Scroller = ScrollView,
  maxWidth,
  onRefresh,
  contentStyle,
  ...props
}) => (
  <Scroller
    keyboardShouldPersistTaps="handled"
    indicatorStyle="white"
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    contentContainerStyle={[
      styles.content,
      {paddingHorizontal: useGutter(maxWidth)},
      contentStyle,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});

export default Content;

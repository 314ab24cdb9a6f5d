import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useGutter} from './layout';
import Text from './Text';

/** The left-aligned title of a main tab; `children` replace the title. */
const LargeHeader = ({title, right, maxWidth, children}) => (
  <View style={[styles.header, {paddingHorizontal: useGutter(maxWidth)}]}>
    {children ?? (
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
    )}
    {right}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.xs,
  },
  title: {flex: 1},
});

export default LargeHeader;

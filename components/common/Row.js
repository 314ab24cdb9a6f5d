import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';

/** Lays tiles or buttons out side by side with the standard gap. */
const Row = ({style, ...props}) => (
  <View style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});

export default Row;

import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import Card from './Card';

/** A card of rows with dividers between them. */
const ListGroup = ({style, children}) => (
  <Card style={[styles.group, style]}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.divider} />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: {padding: 0},
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});

export default ListGroup;

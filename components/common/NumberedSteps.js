import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import Card from './Card';
import Text from './Text';

/** A card of instructions; `steps` are their translated texts. */
const NumberedSteps = ({steps}) => (
  <Card style={styles.card}>
    {steps.map((step, index) => (
      <View key={step} style={styles.step}>
        <View style={styles.number}>
          <Text variant="captionStrong" color="accentSoft">
            {index + 1}
          </Text>
        </View>
        <Text color="textSecondary" style={styles.text}>
          {step}
        </Text>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingHorizontal: spacing.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  number: {
    minWidth: sizes.iconLarge,
    minHeight: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
  },
  text: {flex: 1},
});

export default NumberedSteps;

import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {colors, gradients, radii, spacing} from '../../constants/theme';
import Touchable from './Touchable';

/** A bordered surface; it is a button when it has `onPress`. */
const Card = ({hasGradient = false, style, children, ...props}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...props}>
      {hasGradient && (
        <LinearGradient
          colors={gradients.card}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});

export default Card;

import {useFocusEffect} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {radii, shadows, sizes, spacing} from '../../constants/theme';
import {useFeedback} from '../../tools/stores/FeedbackProvider';
import Button from './Button';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Toasts appear above this button while its screen is focused. */
const FloatingButton = props => {
  useFocusEffect(useFeedback(state => state.addFloatingButton));
  return <Button style={styles.button} {...props} />;
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.gutter,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});

export default FloatingButton;

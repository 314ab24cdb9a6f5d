import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import Text from './Text';

const SectionLabel = ({style, children}) => (
  <Text
    role="heading"
    variant="captionStrong"
    color="textMuted"
    style={[styles.label, style]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  // The negative margin pulls the label towards its section in a Content.
  label: {
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export default SectionLabel;

import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones} from '../../constants/theme';
import {Banner, Button} from '../common';

/** A Banner with its actions below the text, where a long label or a second action fits. */
const ActionNotice = ({
  tone,
  actionLabel,
  onAction,
  dismissLabel,
  onDismiss,
  ...bannerProps
}) => {
  const {color, background, border} = tones[tone];
  return (
    <View
      style={[
        styles.notice,
        {backgroundColor: background, borderColor: border},
      ]}>
      <Banner tone={tone} style={styles.banner} {...bannerProps} />
      <View style={styles.actions}>
        {onDismiss && (
          <Button
            variant="text"
            color="textMuted"
            title={dismissLabel}
            onPress={() => onDismiss()}
          />
        )}
        <Button
          variant="text"
          color={color}
          title={actionLabel}
          onPress={() => onAction()}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {borderWidth: 1, borderRadius: radii.card},
  banner: {borderWidth: 0},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});

export default ActionNotice;

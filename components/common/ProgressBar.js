import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';

/** `progress` runs from 0 to 1; `label` is the accessibility label. */
const ProgressBar = ({progress, label, color = 'accent', style}) => {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 4,
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: {height: '100%'},
});

export default ProgressBar;

import {StyleSheet, Switch, View} from 'react-native';

import {colors} from '../../constants/theme';
import ListRow from './ListRow';

/** A ListRow that toggles as a whole, so the target is the full row. */
const SwitchRow = ({value, onValueChange, ...props}) => (
  <ListRow
    role="switch"
    aria-label={props.title}
    accessibilityHint={props.subtitle}
    aria-checked={value}
    onPress={() => onValueChange(!value)}
    right={
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{false: colors.borderStrong, true: colors.accent}}
          thumbColor={colors.textPrimary}
          activeThumbColor={colors.textPrimary}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

export default SwitchRow;

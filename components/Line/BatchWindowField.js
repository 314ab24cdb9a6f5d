import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {SegmentedControl, Text} from '../common';

const WINDOW_SECONDS = [30, 120, 300, 900];

const BatchWindowField = ({control}) => {
  const {t} = useTranslation('line');
  const {field} = useController({control, name: 'batchWindowSeconds'});
  // The API accepts other values, and the stored one is always offered.
  const options = [...new Set([...WINDOW_SECONDS, field.value])]
    .sort((first, second) => first - second)
    .map(seconds => ({
      value: seconds,
      label:
        seconds > 0 && seconds % 60 === 0
          ? t('common:duration.minutes', {minutes: seconds / 60})
          : t('settings.seconds', {seconds}),
    }));

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong" color="textSecondary">
        {t('settings.window')}
      </Text>
      <SegmentedControl
        label={t('settings.window')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption" color="textMuted">
        {t('settings.windowHint')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default BatchWindowField;

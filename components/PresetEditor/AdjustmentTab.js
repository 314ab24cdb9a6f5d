import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {TRACK_GRADIENTS} from '../../constants/presets';
import {spacing} from '../../constants/theme';
import {Content, SliderField, Text} from '../common';

const formatSignedValue = value => (value > 0 ? `+${value}` : `${value}`);

const AdjustmentTab = ({control, names}) => {
  const {t} = useTranslation('presets');
  return (
    <Content maxWidth={Infinity} contentStyle={styles.content}>
      {names.map(name => (
        <SliderField
          key={name}
          control={control}
          name={`adjustments.${name}`}
          label={t(`adjustments.${name}`)}
          min={-100}
          max={100}
          formatValue={formatSignedValue}
          trackColors={TRACK_GRADIENTS[name]}
        />
      ))}
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.hint}>
        {t('slider.hint')}
      </Text>
    </Content>
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: spacing.sm},
  hint: {marginTop: spacing.md},
});

export default AdjustmentTab;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {INTERVAL_SECONDS, TEMPLATES} from '../../constants/slideshow';
import {spacing} from '../../constants/theme';
import {ListGroup, SegmentedControl, Slider, SwitchRow} from '../common';
import ColorField from './ColorField';

const TEMPLATE_ICONS = {
  grid: 'grid-outline',
  single: 'image-outline',
  'ken-burns': 'scan-outline',
};

/** `onChange` gets the settings that changed. */
const SettingsFields = ({event, settings, onChange}) => {
  const {t} = useTranslation('slideshow');

  const changeInterval = intervalSec => {
    // A drag reports the same value many times.
    if (intervalSec !== settings.intervalSec) {
      onChange({intervalSec});
    }
  };

  return (
    <>
      <SegmentedControl
        label={t('template')}
        options={TEMPLATES.map(template => ({
          value: template,
          label: t(`templates.${template}`),
          icon: TEMPLATE_ICONS[template],
          iconColor: 'accent',
        }))}
        value={settings.template}
        onChange={template => onChange({template})}
      />
      <ListGroup>
        {['bgColor', 'accentColor'].map(name => (
          <ColorField
            key={name}
            name={name}
            value={settings[name]}
            onChange={color => onChange({[name]: color})}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <View style={styles.interval}>
          <Slider
            label={t('interval')}
            value={settings.intervalSec}
            min={INTERVAL_SECONDS.min}
            max={INTERVAL_SECONDS.max}
            defaultValue={INTERVAL_SECONDS.default}
            step={1}
            formatValue={seconds => t('seconds', {seconds})}
            onChange={changeInterval}
          />
        </View>
        <SwitchRow
          title={t('showQr')}
          subtitle={t(event.shareEnabled ? 'showQrHint' : 'showQrDisabled')}
          value={settings.showQr}
          onValueChange={showQr => onChange({showQr})}
        />
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  interval: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});

export default SettingsFields;

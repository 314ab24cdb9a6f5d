import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getTextColor} from '../tools/slideshow/appearance';
import {Icon} from './common';
import Panel, {PANEL_UNITS} from './Slideshow/Panel';
import SlideText from './Slideshow/SlideText';
import Stage from './Slideshow/Stage';

const choosePanelLayout = (hasQrCode, {width, height}) => {
  if (!hasQrCode) {
    return 'line';
  }
  return width > height ? 'side' : 'bottom';
};

/**
 * A playing slideshow of `size`, for the preview and the player. Its parts are
 * measured in units of 1% of the shorter side, so both look the same.
 */
const Slideshow = ({event, settings, photos, size, isPaused}) => {
  const {t} = useTranslation('slideshow');
  const unit = Math.min(size.width, size.height) / 100;
  const color = getTextColor(settings.bgColor);
  // The QR code of a disabled link would lead guests to an error page.
  const layout = choosePanelLayout(settings.showQr && event.shareEnabled, size);
  const panelExtent = PANEL_UNITS[layout] * unit;
  const stageSize =
    layout === 'side'
      ? {...size, width: size.width - panelExtent}
      : {...size, height: size.height - panelExtent};

  return (
    <View
      style={[
        size,
        layout === 'side' && styles.row,
        {backgroundColor: settings.bgColor},
      ]}>
      <View style={[styles.stage, stageSize]}>
        <Stage
          photos={photos}
          settings={settings}
          size={stageSize}
          unit={unit}
          isPaused={isPaused}
        />
        {photos.length === 0 && (
          <View style={[styles.waiting, {gap: 2 * unit, padding: 6 * unit}]}>
            <Icon
              name="images-outline"
              size={15 * unit}
              style={{color: settings.accentColor}}
            />
            <SlideText isBold size={6.4 * unit} color={color}>
              {t('waiting.title')}
            </SlideText>
            <SlideText size={Math.max(11, 3.6 * unit)} color={color}>
              {t('waiting.message')}
            </SlideText>
          </View>
        )}
      </View>
      <Panel event={event} settings={settings} layout={layout} unit={unit} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  stage: {overflow: 'hidden'},
  waiting: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default Slideshow;

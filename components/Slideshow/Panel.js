import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {colors, radii} from '../../constants/theme';
import {getTextColor, LONG_NAME_LENGTH} from '../../tools/slideshow/appearance';
import SlideText from './SlideText';

/** The panel's extent in units: its width in 'side', otherwise its height. */
export const PANEL_UNITS = {side: 44, bottom: 42, line: 9};

/** The event's name, with the gallery's QR code unless `layout` is 'line'. */
const Panel = ({event, settings, layout, unit}) => {
  const {t} = useTranslation('events');
  const color = getTextColor(settings.bgColor);
  const extent = PANEL_UNITS[layout] * unit;
  const hasLargeName =
    layout !== 'line' && event.name.length <= LONG_NAME_LENGTH;

  const title = (
    <View
      style={[styles.group, layout === 'line' && styles.row, {gap: 2 * unit}]}>
      <View
        style={{
          width: 6 * unit,
          height: 0.6 * unit,
          borderRadius: radii.pill,
          backgroundColor: settings.accentColor,
        }}
      />
      <SlideText
        isBold
        size={(hasLargeName ? 4.8 : 3.2) * unit}
        color={color}
        numberOfLines={layout === 'line' ? 1 : 5}
        style={styles.name}>
        {event.name}
      </SlideText>
    </View>
  );
  if (layout === 'line') {
    return (
      <View
        style={[styles.panel, {height: extent, paddingHorizontal: 4 * unit}]}>
        {title}
      </View>
    );
  }

  const qrCode = (
    <View
      accessible
      role="img"
      aria-label={t('share.qrCode')}
      style={{
        padding: 2.6 * unit,
        borderWidth: 0.6 * unit,
        borderRadius: 2 * unit,
        borderColor: settings.accentColor,
        backgroundColor: colors.paper,
      }}>
      <QRCode
        value={event.shareUrl}
        size={Math.round(27 * unit)}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
  const caption = (
    <SlideText size={3 * unit} color={color}>
      {t(event.faceSearchEnabled ? 'share.scanToFind' : 'share.scanToSee')}
    </SlideText>
  );
  const spacing = {gap: 3 * unit, padding: 3 * unit};

  return layout === 'side' ? (
    <View style={[styles.panel, spacing, {width: extent}]}>
      {title}
      {qrCode}
      {caption}
    </View>
  ) : (
    <View style={[styles.panel, styles.row, spacing, {height: extent}]}>
      {qrCode}
      <View style={[styles.group, {gap: unit}]}>
        {title}
        {caption}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {alignItems: 'center', justifyContent: 'center'},
  group: {maxWidth: '100%', flexShrink: 1, alignItems: 'center'},
  row: {flexDirection: 'row'},
  name: {flexShrink: 1},
});

export default Panel;

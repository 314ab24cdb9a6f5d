import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {colors} from '../../constants/theme';
import {Text} from '../common';

// Every size below is drawn for a card of this width and scales with it.
const DESIGN_WIDTH = 310;

/** The card that guests scan, on screen and in print. */
const QrCard = ({event, width, ref, style}) => {
  const {t} = useTranslation('events');
  const scale = width / DESIGN_WIDTH;

  const getTextProps = fontSize => ({
    align: 'center',
    allowFontScaling: false,
    style: {fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.4},
  });

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.card,
        {width, gap: 18 * scale, padding: 22 * scale},
        style,
      ]}>
      <Text
        variant="heading"
        color="ink"
        {...getTextProps(event.name.length > 36 ? 16 : 22)}>
        {event.name}
      </Text>
      <View accessible role="img" aria-label={t('share.qrCode')}>
        <QRCode
          value={event.shareUrl}
          size={Math.round(204 * scale)}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <View style={{gap: 6 * scale}}>
        <Text variant="bodyStrong" color="inkMuted" {...getTextProps(14)}>
          {t(event.faceSearchEnabled ? 'share.scanToFind' : 'share.scanToSee')}
        </Text>
        {event.faceSearchEnabled && (
          <Text color="inkMuted" {...getTextProps(10.5)}>
            {t('share.faceSearchNotice')}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', backgroundColor: colors.paper},
});

export default QrCard;

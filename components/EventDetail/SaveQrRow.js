import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {useServices} from '../../tools/services/ServicesProvider';
import {ListRow, useToast} from '../common';
import QrCard from './QrCard';

/** Six inches at 300 dpi. */
const PRINT_WIDTH_PIXELS = 1800;

/** Saves a print-size copy of the card, which is laid out off screen. */
const SaveQrRow = ({event}) => {
  const {t} = useTranslation('events');
  const {linking, photoLibrary, viewCapture} = useServices();
  const showToast = useToast();
  const cardRef = useRef(null);
  const [isSaving, setIsSaving] = useState(false);

  const saveCard = async () => {
    setIsSaving(true);
    try {
      const uri = await viewCapture.capture(cardRef);
      if (await photoLibrary.save(uri)) {
        showToast(t('share.saved'));
      } else {
        showToast(t('share.saveDenied'), {
          tone: 'warning',
          actionLabel: t('common:actions.openSettings'),
          onAction: linking.openSettings,
        });
      }
    } catch {
      showToast(t('share.saveFailed'), {tone: 'danger'});
    } finally {
      setIsSaving(false);
    }
  };

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('share.saveQr')}
        disabled={isSaving}
        onPress={saveCard}
      />
      <View aria-hidden style={styles.offScreen}>
        <QrCard
          ref={cardRef}
          event={event}
          width={PRINT_WIDTH_PIXELS / PixelRatio.get()}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  offScreen: {position: 'absolute', left: -2 * PRINT_WIDTH_PIXELS},
});

export default SaveQrRow;

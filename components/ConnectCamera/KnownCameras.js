import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {
  IconButton,
  ListGroup,
  ListRow,
  SectionLabel,
  Text,
  useConfirm,
} from '../common';
import {TRANSPORT_ICONS} from './transportIcons';

const SERIAL_SUFFIX_LENGTH = 4;

const KnownCameras = ({cameras, onConnect, onForget}) => {
  const {t} = useTranslation('camera');
  const confirm = useConfirm();

  const confirmForget = async ({id, model}) => {
    const isConfirmed = await confirm({
      title: t('known.forgetTitle', {model}),
      message: t('known.forgetMessage'),
      confirmLabel: t('known.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onForget(id);
    }
  };

  const renderCamera = camera => {
    const {id, brand, model, serialNumber, transport} = camera;
    const details = [
      t(`transports.${transport}`),
      serialNumber &&
        t('known.serial', {suffix: serialNumber.slice(-SERIAL_SUFFIX_LENGTH)}),
    ];
    return (
      <View key={id} style={styles.row}>
        <ListRow
          aria-label={t('known.connectTo', {model})}
          icon={TRANSPORT_ICONS[transport]}
          title={model}
          subtitle={details.filter(Boolean).join(' · ')}
          right={
            <Text variant="bodyStrong" color="accent">
              {t('connect.connect')}
            </Text>
          }
          onPress={() => onConnect({brand, transport, cameraId: id})}
          style={styles.camera}
        />
        <IconButton
          icon="close"
          label={t('known.forgetLabel', {model})}
          color="textMuted"
          size={sizes.icon}
          onPress={() => confirmForget(camera)}
        />
      </View>
    );
  };

  if (cameras.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('known.title')}</SectionLabel>
      <ListGroup>{cameras.map(renderCamera)}</ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  camera: {flex: 1, paddingRight: spacing.xs},
});

export default KnownCameras;

import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useUploadLogo} from '../../tools/api/branding';
import {useServices} from '../../tools/services/ServicesProvider';
import {Button, Card, Row, SliderField, Text, useErrorToast} from '../common';
import PositionGrid from './PositionGrid';

const SLIDERS = [
  {name: 'size', min: 5, defaultValue: 25},
  {name: 'opacity', min: 10, defaultValue: 90},
];

const formatPercent = value => `${value}%`;

const WatermarkFields = ({control}) => {
  const {t} = useTranslation('branding');
  const {importPicker} = useServices();
  const showError = useErrorToast();
  const upload = useUploadLogo();
  const {field: logoId} = useController({control, name: 'logoId'});

  const pickLogo = async () => {
    const [file] = await importPicker.pickFromLibrary({allowsMultiple: false});
    if (file) {
      logoId.onChange((await upload.mutateAsync(file)).id);
    }
  };

  return (
    <Card style={styles.card}>
      {logoId.value ? (
        <View style={styles.placement}>
          <PositionGrid control={control} />
          <View style={styles.sliders}>
            {SLIDERS.map(slider => (
              <SliderField
                key={slider.name}
                control={control}
                label={t(`watermark.${slider.name}`)}
                max={100}
                formatValue={formatPercent}
                {...slider}
              />
            ))}
          </View>
        </View>
      ) : (
        <Text color="textSecondary">{t('watermark.hint')}</Text>
      )}
      <Row>
        <Button
          variant="secondary"
          icon="image-outline"
          title={t(logoId.value ? 'watermark.replace' : 'watermark.add')}
          isLoading={upload.isPending}
          onPress={() => pickLogo().catch(showError)}
          style={styles.button}
        />
        {logoId.value && (
          <Button
            variant="danger"
            icon="trash-outline"
            title={t('watermark.remove')}
            onPress={() => logoId.onChange(null)}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  placement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  sliders: {flexGrow: 1, flexBasis: 140, gap: spacing.lg},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});

export default WatermarkFields;

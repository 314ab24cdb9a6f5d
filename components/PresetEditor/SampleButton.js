import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useReplaceSample} from '../../tools/api/presets';
import {useServices} from '../../tools/services/ServicesProvider';
import {Pill, Touchable, useErrorToast} from '../common';

/** Replaces the sample with a photo from the device library. */
const SampleButton = ({style}) => {
  const {t} = useTranslation('presets');
  const {importPicker} = useServices();
  const showError = useErrorToast();
  const replacement = useReplaceSample();
  const label = t(replacement.isPending ? 'sample.uploading' : 'sample.change');

  const pickSample = async () => {
    const [file] = await importPicker.pickFromLibrary({allowsMultiple: false});
    if (file) {
      await replacement.mutateAsync(file);
    }
  };

  return (
    <Touchable
      aria-label={label}
      disabled={replacement.isPending}
      onPress={() => pickSample().catch(showError)}
      style={[styles.button, style]}>
      <Pill isOverPhoto icon="image-outline" label={label} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, padding: spacing.md},
});

export default SampleButton;

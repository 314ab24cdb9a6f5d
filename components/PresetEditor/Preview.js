import {Image} from 'expo-image';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';

import bundledSample from '../../assets/presetSample.jpg';
import {NEUTRAL_GRADE} from '../../constants/presets';
import {colors, spacing} from '../../constants/theme';
import {useSample} from '../../tools/api/presets';
import {useLivePreview} from '../../tools/api/useLivePreview';
import {ErrorBanner, Pill} from '../common';
import SampleButton from './SampleButton';

const PREVIEW_PATH = '/presets/preview';

// expo-image keeps showing a source until the next one is decoded.
const PreviewImage = ({source, ...props}) => (
  <Image
    source={source}
    cachePolicy="none"
    contentFit="contain"
    style={StyleSheet.absoluteFill}
    {...props}
  />
);

const Preview = ({control, isErrorHidden, style}) => {
  const {t} = useTranslation('presets');
  const [adjustments, filter, filterStrength] = useWatch({
    control,
    name: ['adjustments', 'filter', 'filterStrength'],
  });
  const graded = useLivePreview(PREVIEW_PATH, {
    adjustments: {...adjustments},
    filter,
    filterStrength,
  });
  const original = useLivePreview(PREVIEW_PATH, NEUTRAL_GRADE);
  const placeholder = useSample().data?.id ? null : bundledSample;
  const [isComparing, setIsComparing] = useState(false);
  const error = graded.error ?? original.error;

  return (
    <View style={[styles.preview, style]}>
      <Pressable
        role="button"
        aria-label={t('editor.compare')}
        aria-selected={isComparing}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => setIsComparing(!isComparing)}
        onPressIn={() => setIsComparing(true)}
        onPressOut={() => setIsComparing(false)}
        style={styles.photo}>
        <PreviewImage
          testID="gradedPreview"
          source={graded.preview?.imageUri ?? placeholder}
        />
        <View style={[StyleSheet.absoluteFill, !isComparing && styles.hidden]}>
          <PreviewImage
            testID="originalPreview"
            source={original.preview?.imageUri ?? placeholder}
          />
        </View>
        {!graded.preview && !error && (
          <ActivityIndicator color={colors.textPrimary} />
        )}
        <Pill
          isOverPhoto
          label={t(isComparing ? 'editor.original' : 'editor.compare')}
          style={styles.compareLabel}
        />
      </Pressable>
      <SampleButton style={styles.sampleButton} />
      <ErrorBanner
        error={isErrorHidden ? null : error}
        onRetry={() => Promise.all([graded.retry(), original.retry()])}
        style={styles.error}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {backgroundColor: colors.black},
  photo: {flex: 1, justifyContent: 'center'},
  hidden: {opacity: 0},
  compareLabel: {position: 'absolute', right: spacing.md, bottom: spacing.md},
  sampleButton: {position: 'absolute', left: 0, bottom: 0},
  error: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
  },
});

export default Preview;

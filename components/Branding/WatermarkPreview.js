import {Image} from 'expo-image';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {useBranding} from '../../tools/api/branding';
import {useLivePreview} from '../../tools/api/useLivePreview';
import {ErrorBanner, Row} from '../common';

const ASPECT_RATIOS = {landscape: 3 / 2, portrait: 2 / 3};

const WatermarkPreview = ({control}) => {
  const {t} = useTranslation('branding');
  const values = useWatch({control});
  const {data: accountDefault = values} = useBranding();
  const {logoId, position, size, opacity} = values.isInherited
    ? accountDefault
    : values;
  const {preview, error, retry} = useLivePreview('/branding/preview', {
    logoId,
    position,
    size,
    opacity,
  });

  return (
    <>
      <Row>
        {Object.entries(ASPECT_RATIOS).map(([orientation, aspectRatio]) => (
          <Image
            key={orientation}
            accessible
            accessibilityLabel={t(`preview.${orientation}`)}
            source={preview?.[`${orientation}Uri`]}
            cachePolicy="none"
            style={[styles.image, {flex: aspectRatio, aspectRatio}]}
          />
        ))}
      </Row>
      <ErrorBanner error={error} onRetry={retry} />
    </>
  );
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surfaceRaised, borderRadius: radii.thumbnail},
});

export default WatermarkPreview;

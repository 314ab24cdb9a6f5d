import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Button, LoadingState, Text, useGutter} from '../common';
import Slideshow from '../Slideshow';

const ASPECT_RATIO = 16 / 9;
// The settings scroll below the preview, and need the rest of a short screen.
const MAX_HEIGHT_SHARE = 0.36;

/** The slideshow as a 16:9 screen shows it. */
const Preview = ({event, settings, photosQuery, isPaused}) => {
  const {t} = useTranslation('slideshow');
  const window = useWindowDimensions();
  const width = Math.min(
    window.width - 2 * useGutter(),
    window.height * MAX_HEIGHT_SHARE * ASPECT_RATIO,
  );
  const size = {width, height: width / ASPECT_RATIO};

  const renderContent = () => {
    if (photosQuery.data) {
      return (
        <Slideshow
          event={event}
          settings={settings}
          photos={photosQuery.data.photos}
          size={size}
          isPaused={isPaused}
        />
      );
    }
    if (!photosQuery.error || photosQuery.isFetching) {
      return <LoadingState />;
    }
    return (
      <>
        <Text color="textMuted" align="center">
          {t('previewFailed')}
        </Text>
        <Button
          variant="text"
          icon="refresh"
          title={t('reloadPreview')}
          onPress={() => photosQuery.refetch()}
        />
      </>
    );
  };

  return (
    <View style={[styles.preview, size]}>
      {renderContent()}
      <View style={styles.outline} />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});

export default Preview;

import {Image} from 'expo-image';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {colors, durations} from '../../constants/theme';
import {useApi} from '../../tools/api/ApiProvider';
import {getPhotoSource} from '../../tools/api/photoSource';

/**
 * A cached rendition of a server photo; `photo` needs `id` and `version`. Other
 * props go to expo-image.
 */
const PhotoImage = ({photo, rendition = 'thumbnail', style, ...props}) => {
  const api = useApi();
  const {id, version} = photo;
  const source = useMemo(
    () => getPhotoSource(api, {id, version}, rendition),
    [api, id, version, rendition],
  );

  return (
    <Image
      source={source}
      recyclingKey={id}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={durations.short}
      style={[styles.image, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surfaceRaised},
});

export default PhotoImage;

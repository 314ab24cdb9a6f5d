import {Image} from 'expo-image';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {colors, durations} from '../../constants/theme';
import {useApi} from '../../tools/api/ApiProvider';
import {useSample} from '../../tools/api/presets';

/** The server's rendering of the sample at `path`, cached per `version`. */
const SampleThumbnail = ({path, version = '', style}) => {
  const api = useApi();
  const {data: sample} = useSample();
  const source = useMemo(() => {
    if (!sample) {
      return null;
    }
    const cacheVersion = encodeURIComponent(`${sample.id}${version}`);
    const uri = api.getUrl(`${path}?v=${cacheVersion}`);
    return {uri, cacheKey: uri, headers: api.getHeaders()};
  }, [api, path, sample, version]);

  return (
    <Image
      aria-hidden
      source={source}
      cachePolicy="memory-disk"
      transition={durations.short}
      style={[styles.image, style]}
    />
  );
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surfaceRaised},
});

export default SampleThumbnail;

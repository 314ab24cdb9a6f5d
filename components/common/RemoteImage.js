import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {colors, durations} from '../../constants/theme';
import {useIsOnline} from '../../tools/services/platform/useIsOnline';

/**
 * A cached server image that loads again after a failure, once the network
 * returns. Other props go to expo-image.
 */
const RemoteImage = ({source, onLoad, onError, style, ...props}) => {
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState(null);
  // expo-image retries only when `source` changes, so it is null until then.
  const isAwaitingNetwork =
    !isOnline && failedUri !== null && source?.uri === failedUri;

  return (
    <Image
      source={isAwaitingNetwork ? null : source}
      cachePolicy="memory-disk"
      transition={durations.short}
      onLoad={event => {
        setFailedUri(null);
        onLoad?.(event);
      }}
      onError={event => {
        setFailedUri(source?.uri ?? null);
        onError?.(event);
      }}
      style={[styles.image, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.surfaceRaised},
});

export default RemoteImage;

import {setStringAsync} from 'expo-clipboard';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {Share} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {imageCache} from './imageCache';
import {pickImages} from './pickImages';

export const createMediaServices = () => ({
  photoLibrary: {
    pick: pickImages,
    /** Resolves to false when the user denies write access. */
    save: async uri => {
      const {granted} = await requestPermissionsAsync(true);
      if (granted) {
        await Asset.create(uri);
      }
      return granted;
    },
  },
  imageCache,
  clipboard: {copy: text => setStringAsync(text)},
  sharing: {share: ({title, message}) => Share.share({title, message})},
  viewCapture: {
    /** Resolves to the URI of a PNG of the view, at the screen's density. */
    capture: viewRef =>
      captureRef(viewRef, {format: 'png', useRenderInContext: true}),
  },
});

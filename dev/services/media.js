import {setStringAsync} from 'expo-clipboard';
import {captureRef} from 'react-native-view-shot';

import {imageCache} from '../../tools/services/media/imageCache';
import {pickImages} from '../../tools/services/media/pickImages';

const downloadImage = async uri => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = 'shutterbeam.png';
  link.click();
  return true;
};

export const createMediaServices = () => ({
  photoLibrary: {pick: pickImages, save: downloadImage},
  imageCache,
  clipboard: {copy: text => setStringAsync(text)},
  sharing: {
    share: async ({message}) => window.alert(`A phone shares: ${message}`),
  },
  viewCapture: {
    capture: viewRef =>
      captureRef(viewRef, {format: 'png', result: 'data-uri'}),
  },
});

import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {getFile} from './files';

/** @type {import('../../uploads/types').Images} */
export const images = {
  resize: async (sourcePath, targetPath, {longEdge, quality}) => {
    // The context applies the EXIF orientation and keeps the decoded image between renders.
    const context = ImageManipulator.manipulate(getFile(sourcePath).uri);
    const nativeObjects = [context];
    const renderImage = async () => {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    };
    try {
      let image = await renderImage();
      const {width, height} = image;
      if (Math.max(width, height) > longEdge) {
        context.resize(width > height ? {width: longEdge} : {height: longEdge});
        image = await renderImage();
      }
      const {uri} = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      await new File(uri).move(getFile(targetPath), {overwrite: true});
      return {width, height};
    } finally {
      nativeObjects.forEach(nativeObject => nativeObject.release());
    }
  },
};

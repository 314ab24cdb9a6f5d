import {launchImageLibraryAsync} from 'expo-image-picker';

/**
 * Opens the system photo picker, which needs no permission.
 *
 * @returns {Promise<{uri: string, fileName: string, mimeType?: string,
 *   byteCount?: number, width: number, height: number}[]>} The original files;
 *   empty when the user cancels.
 */
export const pickImages = async ({allowsMultiple = false} = {}) => {
  const {assets} = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: allowsMultiple,
    // These two options prevent re-encoding, which would drop EXIF.
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
  return (assets ?? []).map(asset => ({
    uri: asset.uri,
    fileName: asset.fileName ?? asset.uri.split('/').pop(),
    mimeType: asset.mimeType,
    byteCount: asset.fileSize,
    width: asset.width,
    height: asset.height,
  }));
};

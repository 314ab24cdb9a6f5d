const LONG_EDGE = 1024;
const JPEG_QUALITY = 0.9;

/**
 * Returns the selfie as a small upright JPEG. If the browser cannot decode it
 * (HEIC outside Safari), returns it unchanged for the server to decode.
 */
export const reduceSelfie = async file => {
  // An <img> applies EXIF orientation in every browser; createImageBitmap does not.
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
  } catch {
    return file;
  } finally {
    URL.revokeObjectURL(image.src);
  }
  const scale = Math.min(LONG_EDGE / Math.max(image.width, image.height), 1);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
};

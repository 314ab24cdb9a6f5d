/** Cameras pad the file after the marker, so more than its last two bytes are searched. */
const TAIL_BYTES = 256 * 1024;

const hasMarker = (bytes, index, marker) =>
  bytes[index] === 0xff && bytes[index + 1] === marker;

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;

/**
 * True for a JPEG with no end marker near its end. Phones decode such a file without an error,
 * so its proxy would publish, and charge for, a photo whose original the server then refuses.
 *
 * @param {import('./types').Files} files
 */
export const isTruncatedJpeg = async (files, path, byteCount) => {
  if (!hasMarker(await files.readRange(path, 0, 2), 0, START_OF_IMAGE)) {
    return false;
  }
  const offset = Math.max(0, byteCount - TAIL_BYTES);
  const tail = await files.readRange(path, offset, TAIL_BYTES);
  for (let index = tail.length - 2; index >= 0; index -= 1) {
    if (hasMarker(tail, index, END_OF_IMAGE)) {
      return false;
    }
  }
  return true;
};

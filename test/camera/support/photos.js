import {createCipheriv, createHash} from 'node:crypto';

const JPEG_SIGNATURE = [0xff, 0xd8];

/** Bytes that depend on `seed` and start like a JPEG, which is all that the link looks at. */
export const createPhotoBytes = (seed, byteCount = 3000) => {
  const key = createHash('sha256').update(String(seed)).digest();
  const bytes = createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(
    Buffer.alloc(byteCount),
  );
  bytes.set(JPEG_SIGNATURE.slice(0, byteCount));
  return bytes;
};

export const hashBytes = bytes =>
  createHash('sha256').update(bytes).digest('hex');

import {CryptoDigestAlgorithm, digest} from 'expo-crypto';
import {Directory, File, FileMode, Paths} from 'expo-file-system';

import {formatHex} from '../../uploads/formatHex';

export const READ_CHUNK_BYTES = 1024 * 1024;

/** The document directory's location changes between iOS app updates, so paths stay relative. */
export const getFile = path => new File(Paths.document, path);

const getDirectory = path => new Directory(Paths.document, path);

/** Reads in chunks, because Android copies each read through the Java heap, which a large photo can exceed. */
const readRange = (path, offset, maxByteCount) => {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(
      Math.max(0, Math.min(maxByteCount, handle.size - offset)),
    );
    handle.offset = offset;
    for (let index = 0; index < bytes.length; index += READ_CHUNK_BYTES) {
      const chunkSize = Math.min(READ_CHUNK_BYTES, bytes.length - index);
      bytes.set(handle.readBytes(chunkSize), index);
    }
    return bytes;
  } finally {
    handle.close();
  }
};

/** @type {import('../../uploads/types').Files} */
export const files = {
  getUri: path => getFile(path).uri,

  getFreeBytes: async () => Paths.availableDiskSpace,

  getSize: async path => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  createDirectory: async path =>
    getDirectory(path).create({intermediates: true, idempotent: true}),

  list: async path =>
    getDirectory(path)
      .list()
      .map(entry => entry.name),

  openWriter: async path => {
    const file = getFile(path);
    file.create({overwrite: true});
    const handle = file.open(FileMode.Append);
    return {
      write: async bytes => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  writeText: async (path, text) => {
    const file = getFile(path);
    file.create({overwrite: true});
    file.write(text);
  },

  readText: async path => {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  readRange: async (path, offset, byteCount) =>
    readRange(path, offset, byteCount),

  hash: async path =>
    formatHex(
      await digest(CryptoDigestAlgorithm.SHA256, readRange(path, 0, Infinity)),
    ),

  move: (sourcePath, targetPath) =>
    getFile(sourcePath).move(getFile(targetPath), {overwrite: true}),

  remove: async path => {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
};

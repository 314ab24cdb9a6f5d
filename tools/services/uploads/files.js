import {CryptoDigestAlgorithm, digest} from 'expo-crypto';
import {Directory, File, FileMode, Paths} from 'expo-file-system';

import {formatHex} from '../../uploads/formatHex';

/** The document directory's location changes between iOS app updates, so paths stay relative. */
export const getFile = path => new File(Paths.document, path);

const getDirectory = path => new Directory(Paths.document, path);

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

  readRange: async (path, offset, byteCount) => {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      const availableCount = handle.size - offset;
      handle.offset = offset;
      return handle.readBytes(Math.min(byteCount, availableCount));
    } finally {
      handle.close();
    }
  },

  hash: async path => {
    const bytes = await getFile(path).bytes();
    return formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },

  move: (sourcePath, targetPath) =>
    getFile(sourcePath).move(getFile(targetPath), {overwrite: true}),

  remove: async path => {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
};

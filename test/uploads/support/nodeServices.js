/** The `uploads` service group on Node: real files, real HTTP, and sharp for resizing. */
import {Buffer} from 'node:buffer';
import {createHash, randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {pathToFileURL} from 'node:url';
import sharp from 'sharp';

import {encodeMultipartFrame} from '../../support/multipart';

const ignoreMissingFile = error =>
  error.code === 'ENOENT' ? null : Promise.reject(error);

/** @returns {import('../../../tools/uploads/types').Files} */
const createFiles = resolvePath => ({
  getUri: path => pathToFileURL(resolvePath(path)).href,
  getFreeBytes: async () => {
    const {bavail, bsize} = await fs.statfs(resolvePath('.'));
    return bavail * bsize;
  },
  getSize: path =>
    fs.stat(resolvePath(path)).then(({size}) => size, ignoreMissingFile),
  createDirectory: path => fs.mkdir(resolvePath(path), {recursive: true}),
  list: path => fs.readdir(resolvePath(path)),
  openWriter: async path => {
    const handle = await fs.open(resolvePath(path), 'w');
    return {
      write: bytes => handle.writeFile(bytes),
      close: () => handle.close(),
    };
  },
  writeText: (path, text) => fs.writeFile(resolvePath(path), text),
  readText: path =>
    fs.readFile(resolvePath(path), 'utf8').catch(ignoreMissingFile),
  readRange: async (path, offset, byteCount) => {
    const stream = createReadStream(resolvePath(path), {
      start: offset,
      end: offset + byteCount - 1,
    });
    return Buffer.concat(await stream.toArray());
  },
  hash: async path =>
    createHash('sha256')
      .update(await fs.readFile(resolvePath(path)))
      .digest('hex'),
  move: (sourcePath, targetPath) =>
    fs.rename(resolvePath(sourcePath), resolvePath(targetPath)),
  remove: path => fs.rm(resolvePath(path), {force: true}),
});

/** @returns {import('../../../tools/uploads/types').Images} */
const createImages = resolvePath => ({
  resize: async (sourcePath, targetPath, {longEdge, quality}) => {
    // Like a phone's decoder, this accepts a truncated file.
    const image = sharp(resolvePath(sourcePath), {failOn: 'none'});
    const {autoOrient: uprightSize} = await image.metadata();
    await image
      .autoOrient()
      .resize(longEdge, longEdge, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: Math.round(quality * 100)})
      .toFile(resolvePath(targetPath));
    return uprightSize;
  },
});

/** @returns {import('../../../tools/uploads/types').UploadFile} */
const createUploader =
  resolvePath =>
  async ({url, path, headers, fields, signal, onProgress}) => {
    const boundary = randomUUID();
    const {head, tail} = encodeMultipartFrame(boundary, fields);
    const {size} = await fs.stat(resolvePath(path));
    const request = http.request(url, {
      method: 'POST',
      signal,
      headers: {
        ...headers,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        'Content-Length': head.length + size + tail.length,
      },
    });
    async function* generateBody() {
      let sentByteCount = 0;
      yield head;
      for await (const chunk of createReadStream(resolvePath(path))) {
        yield chunk;
        sentByteCount += chunk.length;
        onProgress(sentByteCount / size);
      }
      yield tail;
    }
    const response = await new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
      pipeline(generateBody, request).catch(reject);
    });
    const body = Buffer.concat(await response.toArray()).toString();
    return {status: response.statusCode, headers: response.headers, body};
  };

/** `directory` stands for the phone's document directory. */
export const createNodeServices = directory => {
  const resolvePath = path => join(directory, path);
  return {
    files: createFiles(resolvePath),
    images: createImages(resolvePath),
    uploadFile: createUploader(resolvePath),
    createId: randomUUID,
  };
};

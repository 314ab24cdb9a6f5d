import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {File, Paths, UploadType} from 'expo-file-system';
import {AppState} from 'react-native';

import {createUploadsServices} from '../../tools/services/uploads';
import {READ_CHUNK_BYTES} from '../../tools/services/uploads/files';
import {expoModules} from './nativeModules';

const {files, images, importPicker, uploadFile} = createUploadsServices();

let directory;
let path;

const createCachedFile = (name, text) => {
  const file = new File(Paths.cache, randomUUID(), name);
  file.create({intermediates: true});
  file.write(text);
  return file;
};

beforeEach(async () => {
  directory = `uploads/${randomUUID()}`;
  path = `${directory}/photo`;
  await files.createDirectory(directory);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('files', () => {
  const writeChunks = async (...chunks) => {
    const writer = await files.openWriter(path);
    for (const chunk of chunks) {
      await writer.write(Uint8Array.from(chunk));
    }
    await writer.close();
  };

  it('appends written chunks in order', async () => {
    await writeChunks([1, 2], [3]);

    expect([...(await files.readRange(path, 0, 3))]).toEqual([1, 2, 3]);
  });

  it('starts a rewritten file empty', async () => {
    await writeChunks([1, 2, 3]);
    await writeChunks([4]);

    expect(await files.getSize(path)).toBe(1);
  });

  it('ends a range at the end of the file', async () => {
    await writeChunks([1, 2, 3]);

    expect([...(await files.readRange(path, 1, 100))]).toEqual([2, 3]);
  });

  it('hashes a file of several read chunks', async () => {
    const bytes = randomBytes(2.5 * READ_CHUNK_BYTES);
    await writeChunks(bytes);

    expect(await files.hash(path)).toBe(
      createHash('sha256').update(bytes).digest('hex'),
    );
  });

  it('moves a file over an existing one', async () => {
    await files.writeText(path, 'old');
    await files.writeText(`${directory}/partial`, 'new');

    await files.move(`${directory}/partial`, path);

    expect(await files.list(directory)).toEqual(['photo']);
    expect(await files.readText(path)).toBe('new');
  });

  it.each(['getSize', 'readText'])(
    '%s is null for a missing file',
    async method => {
      expect(await files[method](path)).toBeNull();
    },
  );

  it('accepts the removal of a missing file', async () => {
    await expect(files.remove(path)).resolves.toBeUndefined();
  });
});

describe('images', () => {
  const OPTIONS = {longEdge: 2048, quality: 0.8};

  /** The saved file holds the dimensions to which the context was resized. */
  const mockDecodedImage = size => {
    let resizeOptions = null;
    const release = jest.fn();
    const saveAsync = async () =>
      createCachedFile('resized.jpg', JSON.stringify(resizeOptions));
    expoModules.ExpoImageManipulator.manipulate.mockReturnValue({
      release,
      renderAsync: async () => ({...size, release, saveAsync}),
      resize: options => {
        resizeOptions = options;
      },
    });
    return release;
  };

  it.each([
    [{width: 6000, height: 4000}, {width: 2048}],
    [{width: 4000, height: 6000}, {height: 2048}],
    [{width: 1200, height: 800}, null],
  ])('resizes %j with %j', async (size, expectedOptions) => {
    mockDecodedImage(size);

    await images.resize('original', path, OPTIONS);

    expect(JSON.parse(await files.readText(path))).toEqual(expectedOptions);
  });

  it('releases the context and both bitmaps when saving fails', async () => {
    const release = mockDecodedImage({width: 6000, height: 4000});

    await expect(
      images.resize('original', 'missing/preview', OPTIONS),
    ).rejects.toThrow();

    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('uploadFile', () => {
  const startUpload = async (appState, onProgress) => {
    AppState.currentState = appState;
    const upload = jest.spyOn(File.prototype, 'upload');
    await files.writeText(path, 'photo');
    const response = await uploadFile({
      url: 'https://api.example.com/photos',
      path,
      fields: {fileName: 'DSC_1.JPG'},
      onProgress,
    });
    return {response, options: upload.mock.lastCall[1]};
  };

  it('sends the file as the multipart field "file"', async () => {
    const {options} = await startUpload('active', jest.fn());

    expect(options).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: {fileName: 'DSC_1.JPG'},
    });
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();

    await startUpload('active', onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it.each([
    ['active', 'foreground'],
    ['background', 'background'],
  ])('in the %s state uses a %s session', async (appState, sessionType) => {
    const {options} = await startUpload(appState, jest.fn());

    expect(options.sessionType).toBe(sessionType);
  });
});

describe('importPicker', () => {
  const DOCUMENTS_URI = 'content://com.example.documents/document';

  const pickDocument = async document => {
    jest
      .spyOn(File, 'pickFileAsync')
      .mockResolvedValue({result: [document], canceled: false});
    const [pickedFile] = await importPicker.pickFromFiles();
    return pickedFile;
  };

  it('moves a photo from the library into the queue', async () => {
    const {uri} = createCachedFile('copy.jpeg', 'photo');
    expoModules.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{uri, fileName: 'DSC_1.JPG'}],
    });

    const [pickedFile] = await importPicker.pickFromLibrary();
    await pickedFile.copyTo(path);

    expect(pickedFile).toMatchObject({fileName: 'DSC_1.JPG', byteCount: 5});
    expect(await files.readText(path)).toBe('photo');
  });

  it.each(['1A2B%3ADSC_1.JPG', '1A2B%3ADCIM%2F100NIKON%2FDSC_1.JPG'])(
    'takes the file name from the document id %s',
    async documentId => {
      const {fileName} = await pickDocument(
        new File(`${DOCUMENTS_URI}/${documentId}`),
      );

      expect(fileName).toBe('DSC_1.JPG');
    },
  );

  it('finds the file name of a document whose id is a number', async () => {
    const document = new File(`${DOCUMENTS_URI}/image%3A1234`);
    document.copy = target =>
      createCachedFile('DSC_1.JPG', 'photo').copy(target);

    const {fileName} = await pickDocument(document);

    expect(fileName).toBe('DSC_1.JPG');
  });
});

import {mkdtempSync, rmSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createNodeServices} from '../../uploads/support/nodeServices';

const directories = [];

afterAll(() =>
  directories
    .splice(0)
    .forEach(directory => rmSync(directory, {recursive: true, maxRetries: 3})),
);

/** Both pickers return `selection`, a list of `{fileName, data}`. */
class FakeImportPicker {
  selection = [];

  constructor(directory) {
    this.directory = directory;
  }

  pickFromLibrary = async () =>
    this.selection.map(({fileName, data}) => ({
      fileName,
      byteCount: data.length,
      copyTo: path => writeFile(join(this.directory, path), data),
    }));

  pickFromFiles = this.pickFromLibrary;
}

export const createUploadsServices = () => {
  const directory = mkdtempSync(join(tmpdir(), 'shutterbeam-phone-'));
  directories.push(directory);
  return {
    ...createNodeServices(directory),
    importPicker: new FakeImportPicker(directory),
  };
};

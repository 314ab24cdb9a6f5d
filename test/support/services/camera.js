import fs from 'node:fs/promises';
import path from 'node:path';

import {createFakeCameraServices} from '../fakes/cameraServices';

const PHOTO_DIRECTORY = path.join(__dirname, '../../photos');
const FILE_NAMES = ['coffee.jpg', 'cat.jpg', 'rocket.jpg'];

const loadPhoto = async shotIndex =>
  new Uint8Array(
    await fs.readFile(
      path.join(PHOTO_DIRECTORY, FILE_NAMES[shotIndex % FILE_NAMES.length]),
    ),
  );

/** `linkOptions` overrides the options of the FakeCameraLink. */
export const createCameraServices = ({storage}, linkOptions) =>
  createFakeCameraServices({loadPhoto, storage, ...linkOptions});

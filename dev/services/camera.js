import {Asset} from 'expo-asset';

import {createFakeCameraServices} from '../../test/support/fakes/cameraServices';

const SAMPLE_PHOTOS = [
  require('../../test/photos/portrait_astronaut.jpg'),
  require('../../test/photos/coffee.jpg'),
  require('../../test/photos/cat.jpg'),
  require('../../test/photos/rocket.jpg'),
  require('../../test/photos/portrait_admiral.jpg'),
  require('../../test/photos/galaxies.jpg'),
];

const fetchBytes = async uri => {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
};

/** Adds `cameraLink.takePhotoFrom(uri)`, which shoots that file instead of a sample photo. */
export const createCameraServices = ({storage}) => {
  const chosenUris = [];
  // Loaded at start, so that the camera also shoots with no network.
  const samples = SAMPLE_PHOTOS.map(photo =>
    fetchBytes(Asset.fromModule(photo).uri),
  );
  const loadPhoto = shotIndex =>
    chosenUris.length > 0
      ? fetchBytes(chosenUris.shift())
      : samples[shotIndex % samples.length];
  const {cameraLink, ...services} = createFakeCameraServices({
    loadPhoto,
    storage,
  });
  const takePhotoFrom = uri => {
    chosenUris.push(uri);
    return cameraLink.takePhoto();
  };
  return {...services, cameraLink: {...cameraLink, takePhotoFrom}};
};

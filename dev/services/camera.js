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

const getSampleUri = shotIndex =>
  Asset.fromModule(SAMPLE_PHOTOS[shotIndex % SAMPLE_PHOTOS.length]).uri;

/** Adds `cameraLink.takePhotoFrom(uri)`, which shoots that file instead of a sample photo. */
export const createCameraServices = ({storage}) => {
  const chosenUris = [];
  const loadPhoto = async shotIndex => {
    const response = await fetch(chosenUris.shift() ?? getSampleUri(shotIndex));
    return new Uint8Array(await response.arrayBuffer());
  };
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

import {
  describeCamera,
  describeExposure,
} from '../../tools/events/photoMetadata';

it.each([
  ['Canon', 'Canon EOS R6', 'Canon EOS R6'],
  ['NIKON CORPORATION', 'NIKON Z 8', 'NIKON Z 8'],
  ['SONY', 'ILCE-7M3', 'SONY ILCE-7M3'],
  [null, null, ''],
])('names the camera %s %s as "%s"', (cameraMake, cameraModel, expected) => {
  expect(describeCamera({cameraMake, cameraModel})).toBe(expected);
});

it.each([
  [{exposureTime: 0.004, iso: 400}, '1/250 s · ISO 400'],
  [{exposureTime: 2.5, fNumber: 5.599999}, 'f/5.6 · 2.5 s'],
  [{focalLength: 0, iso: null}, ''],
])('describes the exposure %j as "%s"', (metadata, expected) => {
  expect(describeExposure(metadata)).toBe(expected);
});

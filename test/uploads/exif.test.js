import fs from 'node:fs';
import path from 'node:path';

import {EXIF_HEAD_BYTES, readExif} from '../../tools/uploads/exif';
import {createJpeg} from '../support/api';

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;

const readTags = async tags => readExif(await createJpeg({exif: {IFD2: tags}}));

it('reads the capture time with its fraction and offset', async () => {
  const {captureTime} = await readTags({
    DateTimeOriginal: '2027:01:11 18:30:05',
    SubSecTimeOriginal: '25',
    OffsetTimeOriginal: '+07:00',
  });

  expect(captureTime).toBe('2027-01-11T18:30:05.25+07:00');
});

it('adds no offset that the camera did not write', async () => {
  const {captureTime} = await readTags({
    DateTimeOriginal: '2027:01:11 18:30:05',
  });

  expect(captureTime).toBe('2027-01-11T18:30:05');
});

it.each(['0000:00:00 00:00:00', '1970:01:01 00:00:05', '9999:12:31 23:59:59'])(
  'ignores the date %s of an unset clock, as the server does',
  async DateTimeOriginal => {
    const {captureTime} = await readTags({DateTimeOriginal});

    expect(captureTime).toBeUndefined();
  },
);

it('ignores an impossible offset, as the server does', async () => {
  const {captureTime} = await readTags({
    DateTimeOriginal: '2027:01:11 18:30:05',
    OffsetTimeOriginal: '+99:00',
  });

  expect(captureTime).toBe('2027-01-11T18:30:05');
});

it('returns no values for a file that is not an image', () => {
  expect(readExif(Buffer.from('not an image'))).toEqual({});
});

(SAMPLE_DATA_DIRECTORY ? describe : describe.skip)('camera files', () => {
  it.each([
    [
      'sony_a7m3_mpo_dcf_adobe_rgb.jpg',
      {captureTime: '2019-04-24T22:14:20+02:00', colorSpace: 'adobe_rgb'},
    ],
    [
      'canon_t3i_subsec.jpg',
      {
        captureTime: '2014-03-05T05:28:09.46',
        cameraSerial: '142066080698',
        colorSpace: 'srgb',
      },
    ],
    [
      'iphone_8_rotated_p3.heic',
      {cameraModel: 'iPhone 8 Plus', colorSpace: undefined},
    ],
    ['sony_a7s3_10bit.hif', {captureTime: '2020-09-14T11:09:34.641-05:00'}],
  ])('reads %s', (fileName, expected) => {
    const file = path.join(SAMPLE_DATA_DIRECTORY, 'photos', fileName);
    const head = fs.readFileSync(file).subarray(0, EXIF_HEAD_BYTES);

    expect(readExif(head)).toMatchObject(expected);
  });
});

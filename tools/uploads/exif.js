import {isValid, parseISO} from 'date-fns';
import ExifReader from 'exifreader';

import {isPlausibleYear} from './captureTime';

/** Length of the file's start that is searched for metadata. */
export const EXIF_HEAD_BYTES = 512 * 1024;

const INCLUDED_TAGS = {
  exif: [
    'BodySerialNumber',
    'ColorSpace',
    'DateTimeOriginal',
    'InteroperabilityIndex',
    'Model',
    'OffsetTimeOriginal',
    'SubSecTimeOriginal',
  ],
  icc: true,
};
const OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const SRGB_TAG_VALUE = 1;
/** The DCF standard's mark of an Adobe RGB file without a profile. */
const ADOBE_RGB_INDEX = 'R03';

/**
 * The values that resizing drops, named as the upload route's fields.
 *
 * @typedef {{captureTime?: string, cameraModel?: string, cameraSerial?: string,
 *   colorSpace?: string}} ExifValues
 */

const getText = tag => String(tag?.value?.[0] ?? '').trim();

/** Must accept what the server accepts, or it would not match a proxy to its original. */
const parseCaptureTime = tags => {
  const match = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(
    getText(tags.DateTimeOriginal),
  );
  if (!match || !isPlausibleYear(Number(match[1]))) {
    return undefined;
  }
  const [, year, month, day, time] = match;
  const fraction = /^\d{1,6}/.exec(getText(tags.SubSecTimeOriginal))?.[0];
  const offset = OFFSET_PATTERN.exec(getText(tags.OffsetTimeOriginal))?.[0];
  const text = `${year}-${month}-${day}T${time}${fraction ? `.${fraction}` : ''}${offset ?? ''}`;
  return isValid(parseISO(text)) ? text : undefined;
};

const getColorSpace = (tags, hasProfile) => {
  if (hasProfile) {
    // The resizer converts or keeps a profile, so the proxy describes itself.
    return undefined;
  }
  if (getText(tags.InteroperabilityIndex) === ADOBE_RGB_INDEX) {
    return 'adobe_rgb';
  }
  return tags.ColorSpace?.value === SRGB_TAG_VALUE ? 'srgb' : undefined;
};

/**
 * Reads EXIF from the start of an image file. A file that cannot be parsed has no values;
 * whether it is an image is for the server to judge.
 *
 * @param {Uint8Array} bytes
 * @returns {ExifValues}
 */
export const readExif = bytes => {
  let groups;
  try {
    groups = ExifReader.load(new Uint8Array(bytes).buffer, {
      expanded: true,
      includeTags: INCLUDED_TAGS,
    });
  } catch {
    return {};
  }
  const tags = groups.exif ?? {};
  return {
    captureTime: parseCaptureTime(tags),
    cameraModel: getText(tags.Model) || undefined,
    cameraSerial: getText(tags.BodySerialNumber) || undefined,
    colorSpace: getColorSpace(tags, Boolean(groups.icc)),
  };
};

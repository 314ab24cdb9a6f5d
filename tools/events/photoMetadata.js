// Cameras show shutter speeds up to a quarter of a second as fractions.
const LONGEST_FRACTION_SECONDS = 0.25;

const roundToTenth = value => Math.round(value * 10) / 10;

const formatExposureTime = seconds =>
  seconds <= LONGEST_FRACTION_SECONDS
    ? `1/${Math.round(1 / seconds)} s`
    : `${roundToTenth(seconds)} s`;

/** Returns the make and model without repeating the brand, as EXIF often does. */
export const describeCamera = ({cameraMake, cameraModel}) => {
  const brand = cameraMake?.split(' ')[0] ?? '';
  const model = cameraModel ?? '';
  return model.toLowerCase().startsWith(brand.toLowerCase())
    ? model
    : `${brand} ${model}`.trim();
};

/** Returns a line such as "50 mm · f/1.8 · 1/250 s · ISO 400". */
export const describeExposure = ({focalLength, fNumber, exposureTime, iso}) =>
  [
    focalLength && `${roundToTenth(focalLength)} mm`,
    fNumber && `f/${roundToTenth(fNumber)}`,
    exposureTime && formatExposureTime(exposureTime),
    iso && `ISO ${iso}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** The geometry, motion and text colour that both slideshows share. */

export const TRANSITION_MS = 900;
export const NEW_BADGE_MS = 8000;
// A longer event name is set in smaller type.
export const LONG_NAME_LENGTH = 28;

const KEN_BURNS_SCALE = 1.2;
// The origins are above the middle, where faces usually are.
const KEN_BURNS_ORIGINS = ['30% 30%', '70% 35%', '50% 25%'];
// Above this relative luminance, black has more WCAG contrast than white.
const LIGHT_COLOR_LUMINANCE = 0.179;

const getSum = values => values.reduce((total, value) => total + value, 0);

/** Splits `values` evenly, with the longer rows last. */
const splitIntoRows = (values, rowCount) => {
  const getStart = rowIndex =>
    Math.floor((rowIndex * values.length) / rowCount);
  return Array.from({length: rowCount}, (_, rowIndex) =>
    values.slice(getStart(rowIndex), getStart(rowIndex + 1)),
  );
};

/** Returns the frames of equally wide `rows` of aspect ratios, centred in `area`. */
const justifyRows = (rows, area, gap) => {
  const rowGaps = gap * (rows.length - 1);
  const getRowHeight = (row, width) =>
    (width - gap * (row.length - 1)) / getSum(row);
  const getHeight = width =>
    getSum(rows.map(row => getRowHeight(row, width))) + rowGaps;
  const heightPerWidth = getSum(rows.map(row => 1 / getSum(row)));
  const excessHeight = Math.max(0, getHeight(area.width) - area.height);
  const width = area.width - excessHeight / heightPerWidth;

  const frames = [];
  let top = area.top + (area.height - getHeight(width)) / 2;
  for (const row of rows) {
    const height = getRowHeight(row, width);
    let left = area.left + (area.width - width) / 2;
    for (const aspectRatio of row) {
      frames.push({left, top, width: aspectRatio * height, height});
      left += aspectRatio * height + gap;
    }
    top += height + gap;
  }
  return frames;
};

const getCoveredArea = frames =>
  getSum(frames.map(frame => frame.width * frame.height));

/**
 * Returns the `{left, top, width, height}` of each of `photos` on a stage. No
 * frame crops its photo, because that could cut off a face or the watermark.
 */
export const computeFrames = (template, photos, {width, height}) => {
  if (template === 'ken-burns' || photos.length === 0) {
    return photos.map(() => ({left: 0, top: 0, width, height}));
  }
  const margin = Math.min(width, height) * 0.035;
  const area = {
    left: margin,
    top: margin,
    width: width - 2 * margin,
    height: height - 2 * margin,
  };
  const aspectRatios = photos.map(photo => photo.width / photo.height);
  return photos
    .map((_, index) => splitIntoRows(aspectRatios, index + 1))
    .map(rows => justifyRows(rows, area, margin / 2))
    .sort((a, b) => getCoveredArea(b) - getCoveredArea(a))[0];
};

/** Slides zoom in and out alternately. At scale 1 the whole photo is visible. */
export const getKenBurnsMotion = (slideKey, intervalSec) => ({
  origin: KEN_BURNS_ORIGINS[slideKey % KEN_BURNS_ORIGINS.length],
  startScale: slideKey % 2 === 1 ? 1 : KEN_BURNS_SCALE,
  endScale: slideKey % 2 === 1 ? KEN_BURNS_SCALE : 1,
  durationMs: intervalSec * 1000 + TRANSITION_MS,
});

/** Returns black or white, whichever is more legible on `hexColor` (#RRGGBB). */
export const getTextColor = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > LIGHT_COLOR_LUMINANCE ? '#000000' : '#FFFFFF';
};

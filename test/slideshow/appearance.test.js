import fc from 'fast-check';

import {computeFrames, getTextColor} from '../../tools/slideshow/appearance';
import {parseHexColor} from '../../tools/slideshow/parseHexColor';

const TOLERANCE = 1e-6;

const size = fc.record({
  width: fc.integer({min: 200, max: 4000}),
  height: fc.integer({min: 200, max: 4000}),
});

const assertForAnyGrid = assertion =>
  fc.assert(
    fc.property(fc.array(size, {maxLength: 5}), size, (photos, stage) =>
      assertion({frames: computeFrames('grid', photos, stage), photos, stage}),
    ),
    {seed: 1},
  );

const isBefore = (first, second) =>
  first.left + first.width < second.left + TOLERANCE ||
  first.top + first.height < second.top + TOLERANCE;

describe('computeFrames', () => {
  it('crops no photo', () =>
    assertForAnyGrid(({frames, photos}) => {
      expect(frames.map(frame => frame.width / frame.height)).toEqual(
        photos.map(photo => expect.closeTo(photo.width / photo.height)),
      );
    }));

  it('keeps every frame on the stage', () =>
    assertForAnyGrid(({frames, stage}) => {
      for (const {left, top, width, height} of frames) {
        expect(Math.min(left, top, width, height)).toBeGreaterThan(0);
        expect(left + width).toBeLessThan(stage.width);
        expect(top + height).toBeLessThan(stage.height);
      }
    }));

  it('overlaps no frames', () =>
    assertForAnyGrid(({frames}) =>
      frames.every((frame, index) =>
        frames.slice(index + 1).every(other => isBefore(frame, other)),
      ),
    ));

  it('uses more rows on an upright screen', () => {
    const photos = Array(5).fill({width: 3, height: 2});
    const countRows = stage =>
      new Set(computeFrames('grid', photos, stage).map(({top}) => top)).size;

    expect(countRows({width: 900, height: 1600})).toBeGreaterThan(
      countRows({width: 1600, height: 900}),
    );
  });
});

describe('getTextColor', () => {
  it.each([
    ['#010914', '#FFFFFF'],
    ['#0000FF', '#FFFFFF'],
    ['#747474', '#FFFFFF'],
    ['#777777', '#000000'],
    ['#F6F0E4', '#000000'],
  ])('on %s is %s', (background, expected) => {
    expect(getTextColor(background)).toBe(expected);
  });
});

describe('parseHexColor', () => {
  it.each(['#AABBCC', 'aabbcc', ' #abc ', '＃ＡＡＢＢＣＣ'])(
    'accepts "%s"',
    text => {
      expect(parseHexColor(text)).toBe('#AABBCC');
    },
  );

  it.each(['', 'teal', '#ABCD', '#AABBCCDD'])('rejects "%s"', text => {
    expect(parseHexColor(text)).toBeNull();
  });
});

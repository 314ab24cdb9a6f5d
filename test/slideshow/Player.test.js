import fc from 'fast-check';

import {
  GRID_TILE_COUNT,
  INITIAL_STATE,
  LOAD_TIMEOUT_MS,
  NEW_PHOTO_LEAD_MS,
  Player,
  RETRY_DELAY_MS,
} from '../../tools/slideshow/Player';
import {mergePhotoChanges} from '../../tools/slideshow/Playlist';

const INTERVAL_MS = 5000;
const SINGLE = {template: 'single', intervalSec: INTERVAL_MS / 1000};
const GRID = {...SINGLE, template: 'grid'};

const createPhotos = ids => [...ids].map(id => ({id, width: 3, height: 2}));

/** A Player whose photos have one-letter ids, with a cache and a network. */
class Fixture {
  state = INITIAL_STATE;
  /** The id of every slide so far. */
  history = '';
  requests = '';
  /** @type {'online' | 'offline' | 'stalled'} */
  network = 'online';
  cachedIds = new Set();
  brokenIds = new Set();
  photos = [];

  player = new Player({
    loadImage: async ({id}) => {
      this.requests += id;
      const source = this.cachedIds.has(id) ? 'cache' : this.network;
      if (source === 'stalled') {
        await new Promise(() => {});
      }
      if (source === 'offline' || this.brokenIds.has(id)) {
        throw new Error(`Could not load id=${id}`);
      }
      this.cachedIds.add(id);
    },
    onChange: state => {
      const added = state.slides.filter(s => !this.state.slides.includes(s));
      this.history += added.map(slide => slide.photo.id).join('');
      this.state = state;
    },
  });

  get shownIds() {
    return this.state.slides.map(slide => slide.photo.id).join('');
  }

  async applyChanges({added = '', removed = ''}) {
    this.photos = mergePhotoChanges(this.photos, {
      items: createPhotos(added),
      removedIds: [...removed],
    });
    this.player.setPhotos(this.photos);
    await jest.advanceTimersByTimeAsync(0);
  }
}

const startPlayer = async (ids, options = SINGLE) => {
  const fixture = new Fixture();
  fixture.player.play(options);
  await fixture.applyChanges({added: [...ids].reverse()});
  return fixture;
};

const advanceIntervals = count =>
  jest.advanceTimersByTimeAsync(count * INTERVAL_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the order', () => {
  it('loops through the photos, one each interval', async () => {
    const fixture = await startPlayer('abc');

    await advanceIntervals(4);

    expect(fixture.history).toBe('abcab');
  });

  it('keeps an only photo without a transition', async () => {
    const fixture = await startPlayer('a');

    await advanceIntervals(3);

    expect(fixture.history).toBe('a');
  });

  it('preloads only the next photo', async () => {
    expect((await startPlayer('abcd')).requests).toBe('ab');
  });

  it('plays a new photo next, then continues where it was', async () => {
    const fixture = await startPlayer('abc');

    await fixture.applyChanges({added: 'x'});
    await advanceIntervals(3);

    expect(fixture.history).toBe('axbc');
  });

  it('plays a burst from its latest photo, omitting none', async () => {
    const fixture = await startPlayer('ab');

    await fixture.applyChanges({added: 'xyz'});
    await advanceIntervals(3);

    expect(fixture.history).toBe('azyx');
  });

  it('shows the first photo of an empty event at once, as new', async () => {
    const fixture = await startPlayer('');

    await fixture.applyChanges({added: 'x'});

    expect(fixture.state.slides).toMatchObject([{isNew: true}]);
  });

  it('does not treat a regraded photo as new', async () => {
    const fixture = await startPlayer('abc');

    await fixture.applyChanges({added: 'c'});
    await advanceIntervals(2);

    expect(fixture.history).toBe('abc');
  });

  it('loads the next photo again when it is regraded', async () => {
    const fixture = await startPlayer('ab');

    await fixture.applyChanges({added: 'b'});

    expect(fixture.requests).toBe('abb');
  });

  it('shows a photo within one interval, whenever it becomes ready', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(2 * INTERVAL_MS),
        fc.nat(NEW_PHOTO_LEAD_MS),
        fc.constantFrom(SINGLE, GRID),
        async (readyMs, latencyMs, options) => {
          const fixture = await startPlayer('abcdefg', options);
          await jest.advanceTimersByTimeAsync(readyMs + latencyMs);

          await fixture.applyChanges({added: 'x'});
          await jest.advanceTimersByTimeAsync(INTERVAL_MS - latencyMs);
          fixture.player.stop();

          expect(fixture.history).toContain('x');
        },
      ),
      {seed: 1},
    ));
});

describe('a withdrawn photo', () => {
  it('is replaced at once, without fading out', async () => {
    const fixture = await startPlayer('ab');

    await fixture.applyChanges({removed: 'a'});

    expect([fixture.shownIds, fixture.state.outgoingSlide]).toEqual([
      'b',
      null,
    ]);
  });

  it('disappears while it is fading out', async () => {
    const fixture = await startPlayer('abc');
    await advanceIntervals(1);

    await fixture.applyChanges({removed: 'a'});

    expect(fixture.state.outgoingSlide).toBeNull();
  });

  it('is not shown although it was preloaded', async () => {
    const fixture = await startPlayer('abc');

    await fixture.applyChanges({removed: 'b'});
    await advanceIntervals(2);

    expect(fixture.history).toBe('aca');
  });

  it('disappears while playback is paused', async () => {
    const fixture = await startPlayer('a', {...SINGLE, isPaused: true});

    await fixture.applyChanges({removed: 'a'});

    expect(fixture.shownIds).toBe('');
  });
});

describe('the grid', () => {
  it('fills its tiles without waiting', async () => {
    const fixture = await startPlayer('abcdefg', GRID);

    expect(fixture.state.slides).toHaveLength(GRID_TILE_COUNT);
  });

  it('replaces its oldest tile each interval', async () => {
    const fixture = await startPlayer('abcdefg', GRID);

    await advanceIntervals(2);

    expect(fixture.shownIds).toBe('fgcde');
  });

  it('never shows a photo twice at once', async () => {
    const fixture = await startPlayer('ab', GRID);

    await advanceIntervals(3);

    expect(fixture.shownIds).toBe('ab');
  });

  it('shows a regraded photo in its own tile', async () => {
    const fixture = await startPlayer('abc', GRID);

    await fixture.applyChanges({added: 'b'});

    expect([fixture.shownIds, fixture.history]).toEqual(['abc', 'abcb']);
  });

  it('keeps one photo when the template changes', async () => {
    const fixture = await startPlayer('abc', GRID);

    fixture.player.play(SINGLE);

    expect(fixture.shownIds).toBe('a');
  });
});

describe('a failing network', () => {
  it.each(['offline', 'stalled'])(
    'plays cached photos at the usual rate while %s',
    async network => {
      const fixture = await startPlayer('abcdef');
      await advanceIntervals(1);

      fixture.network = network;
      await advanceIntervals(7);

      expect(fixture.history).toBe('abcabcabc');
    },
  );

  it.each(['offline', 'stalled'])(
    'reaches the other photos after being %s',
    async network => {
      const fixture = await startPlayer('abcd');
      fixture.network = network;
      await advanceIntervals(3);

      fixture.network = 'online';
      await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS + 5 * INTERVAL_MS);

      expect(new Set(fixture.history)).toEqual(new Set('abcd'));
    },
  );

  it('waits between failed loads', async () => {
    const fixture = await startPlayer('');
    fixture.network = 'offline';

    await fixture.applyChanges({added: 'abcdefghij'});
    await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);

    expect(fixture.requests).toHaveLength(3);
  });

  it('still plays a new photo next after one failed load', async () => {
    const fixture = await startPlayer('abc');
    fixture.network = 'offline';
    await fixture.applyChanges({added: 'x'});

    fixture.network = 'online';
    await advanceIntervals(1);

    expect(fixture.history).toBe('ax');
  });

  it('skips a new photo that never loads', async () => {
    const fixture = await startPlayer('abc');
    fixture.brokenIds.add('x');

    await fixture.applyChanges({added: 'x'});
    await advanceIntervals(3);

    expect(fixture.history).toBe('abc');
  });
});

describe('the options', () => {
  it('holds the photo while paused', async () => {
    const fixture = await startPlayer('ab');

    fixture.player.play({...SINGLE, isPaused: true});
    await advanceIntervals(3);

    expect(fixture.history).toBe('a');
  });

  it('applies a shorter interval to the current photo', async () => {
    const fixture = await startPlayer('ab', {...SINGLE, intervalSec: 30});

    fixture.player.play(SINGLE);
    await advanceIntervals(1);

    expect(fixture.history).toBe('ab');
  });

  it('leaves no timer after stopping', async () => {
    (await startPlayer('ab')).player.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

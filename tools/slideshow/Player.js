/**
 * Plays a slideshow, in the app and on the venue page. Nothing in this
 * directory imports React or uses the DOM.
 *
 * @typedef {object} Slide
 * @property {number} key Increases with each slide.
 * @property {import('./Playlist').Photo} photo
 * @property {boolean} isNew
 * @property {*} image What `loadImage` resolved to.
 *
 * @typedef {object} PlayerState
 * @property {Slide[]} slides In tile order.
 * @property {Slide | null} outgoingSlide The slide that was replaced last, which
 *   fades out. A withdrawn photo is never outgoing: it disappears at once.
 */
import {Playlist} from './Playlist';

export const GRID_TILE_COUNT = 5;
// A new photo plays this much early. That covers the time to learn of it and to
// load it, so it appears within one interval of becoming ready.
export const NEW_PHOTO_LEAD_MS = 1500;
export const LOAD_TIMEOUT_MS = 20_000;
export const RETRY_DELAY_MS = 2000;

/** @type {PlayerState} */
export const INITIAL_STATE = {slides: [], outgoingSlide: null};

export class Player {
  #loadImage;
  #onChange;
  #playlist = new Playlist();
  #state = INITIAL_STATE;
  #options = null;
  /** The loads of the next photo and of its fallback, by playlist entry. */
  #loads = new Map();
  #slideCount = 0;
  #transitionTime = 0;
  #retryTime = 0;
  #timer;

  /**
   * @param {object} callbacks
   * @param {(photo: object) => Promise<*>} callbacks.loadImage
   * @param {(state: PlayerState) => void} callbacks.onChange
   */
  constructor({loadImage, onChange}) {
    this.#loadImage = loadImage;
    this.#onChange = onChange;
  }

  /** Starts playback, or changes its options. */
  play({template, intervalSec, isPaused = false}) {
    const tileCount = template === 'grid' ? GRID_TILE_COUNT : 1;
    const intervalMs = isPaused ? Infinity : intervalSec * 1000;
    this.#options = {tileCount, intervalMs};
    const {slides} = this.#state;
    if (slides.length > tileCount) {
      this.#setState({slides: slides.slice(0, tileCount), outgoingSlide: null});
    }
    this.#update();
  }

  stop() {
    this.#options = null;
    clearTimeout(this.#timer);
  }

  /** `photos` is everything that may be shown, newest first. */
  setPhotos(photos) {
    this.#playlist.setPhotos(photos);
    const isVisible = slide => this.#playlist.findPhoto(slide.photo.id);
    const {slides, outgoingSlide} = this.#state;
    const isOutgoingVisible = !outgoingSlide || isVisible(outgoingSlide);
    if (!slides.every(isVisible) || !isOutgoingVisible) {
      this.#setState({slides: slides.filter(isVisible), outgoingSlide: null});
    }
    this.#update();
  }

  #setState(state) {
    this.#state = state;
    this.#onChange(state);
  }

  /** Runs after every change: loads what is needed, and shows it when it is due. */
  #update() {
    clearTimeout(this.#timer);
    if (!this.#options) {
      return;
    }
    const now = performance.now();
    this.#discardFailedLoads(now);

    const {tileCount, intervalMs} = this.#options;
    // A regraded photo is a new object, so it can replace its own slide.
    const shownPhotos = this.#state.slides.map(slide => slide.photo);
    const dueTime =
      shownPhotos.length < tileCount ? now : this.#transitionTime + intervalMs;
    const getDueTime = entry =>
      entry.isNew ? dueTime - NEW_PHOTO_LEAD_MS : dueTime;

    const next = now >= this.#retryTime && this.#playlist.findNext(shownPhotos);
    // A slow or absent network must not freeze the screen.
    const isNextLate = now >= dueTime && !this.#loads.get(next)?.isLoaded;
    const fallback = isNextLate && this.#playlist.findCached(shownPhotos);
    const candidates = [next, fallback].filter(Boolean);
    this.#loadOnly(candidates, now);

    const dueEntry = candidates.find(
      entry => this.#loads.get(entry).isLoaded && now >= getDueTime(entry),
    );
    if (dueEntry) {
      this.#showEntry(dueEntry, now);
      this.#update();
    } else {
      this.#scheduleUpdate(now, [
        dueTime,
        this.#retryTime,
        ...candidates.map(getDueTime),
        ...[...this.#loads.values()].map(load => load.failureTime),
      ]);
    }
  }

  #scheduleUpdate(now, times) {
    const time = Math.min(...times.filter(candidate => candidate > now));
    if (time !== Infinity) {
      this.#timer = setTimeout(() => this.#update(), Math.ceil(time - now));
    }
  }

  #discardFailedLoads(now) {
    for (const [entry, load] of this.#loads) {
      if (!this.#playlist.findPhoto(entry.photo.id)) {
        this.#loads.delete(entry);
      } else if (now >= load.failureTime) {
        this.#loads.delete(entry);
        this.#playlist.recordFailure(entry);
        this.#retryTime = now + RETRY_DELAY_MS;
      }
    }
  }

  /** Starts the missing loads of `entries`, and forgets all others. */
  #loadOnly(entries, now) {
    const loads = new Map();
    for (const entry of new Set(entries)) {
      const load = this.#loads.get(entry);
      const isCurrent = load?.photo === entry.photo;
      loads.set(entry, isCurrent ? load : this.#startLoad(entry.photo, now));
    }
    this.#loads = loads;
  }

  #startLoad(photo, now) {
    const load = {photo, isLoaded: false, failureTime: now + LOAD_TIMEOUT_MS};
    this.#loadImage(photo)
      .then(
        image => ({image, isLoaded: true, failureTime: Infinity}),
        () => ({failureTime: 0}),
      )
      .then(outcome => {
        Object.assign(load, outcome);
        this.#update();
      });
    return load;
  }

  #showEntry(entry, now) {
    const {photo, image} = this.#loads.get(entry);
    this.#slideCount += 1;
    const slide = {key: this.#slideCount, photo, image, isNew: entry.isNew};
    this.#playlist.recordShown(entry);
    this.#transitionTime = now;

    const {slides} = this.#state;
    const outgoingSlide = this.#chooseOutgoingSlide(photo);
    this.#setState({
      slides: outgoingSlide
        ? slides.map(other => (other === outgoingSlide ? slide : other))
        : [...slides, slide],
      outgoingSlide,
    });
  }

  /** Returns the photo's earlier slide, null for an empty tile, or the oldest slide. */
  #chooseOutgoingSlide(photo) {
    const {slides} = this.#state;
    const [oldest] = [...slides].sort(
      (first, second) => first.key - second.key,
    );
    return (
      slides.find(slide => slide.photo.id === photo.id) ??
      (slides.length < this.#options.tileCount ? null : oldest)
    );
  }
}

import {
  computeFrames,
  getKenBurnsMotion,
  NEW_BADGE_MS,
  TRANSITION_MS,
} from '../../../../../tools/slideshow/appearance';
import {INITIAL_STATE} from '../../../../../tools/slideshow/Player';
import {cloneTemplate} from '../common/dom';
import {t} from '../common/page';

const BACKDROP_SIZE = 48;

export const setStyles = (element, properties) => {
  for (const [name, value] of Object.entries(properties)) {
    element.style.setProperty(name, value);
  }
};

/** Resolves to a decoded <img>, so that a transition never shows half a photo. */
export const loadImage = async photo => {
  const image = new Image();
  image.src = photo.gradedUrl;
  await image.decode();
  return image;
};

/** A small stretched copy, because a CSS blur is computed again for every frame. */
const createBackdrop = image => {
  const canvas = Object.assign(document.createElement('canvas'), {
    className: 'backdrop',
    width: BACKDROP_SIZE,
    height: BACKDROP_SIZE,
  });
  const context = canvas.getContext('2d');
  context.filter = 'blur(2px)';
  context.drawImage(image, 0, 0, BACKDROP_SIZE, BACKDROP_SIZE);
  return canvas;
};

const createSlideElement = ({photo, image, isNew}) => {
  const element = cloneTemplate('slide-template');
  element.dataset.photoId = photo.id;
  element.querySelector('.new-badge').hidden = !isNew;
  Object.assign(image, {className: 'photo', alt: t('slideshow.photo')});
  element.prepend(createBackdrop(image), image);
  return element;
};

/** Draws a Player's state in `container`, with one element for each slide. */
export class Stage {
  #container;
  #elements = new Map();
  #state = INITIAL_STATE;
  #settings;

  constructor(container, settings) {
    this.#container = container;
    this.#settings = settings;
    setStyles(container, {
      '--transition': `${TRANSITION_MS}ms`,
      '--badge-duration': `${NEW_BADGE_MS}ms`,
    });
    new ResizeObserver(() => this.#arrangeSlides()).observe(container);
  }

  setSettings(settings) {
    this.#settings = settings;
    this.#arrangeSlides();
  }

  setState(state) {
    this.#state = state;
    const {slides, outgoingSlide} = state;
    for (const [slide, element] of this.#elements) {
      if (slide === outgoingSlide) {
        element.classList.add('outgoing');
        element.setAttribute('aria-hidden', 'true');
      } else if (!slides.includes(slide)) {
        element.remove();
        this.#elements.delete(slide);
      }
    }
    this.#arrangeSlides();
  }

  #arrangeSlides() {
    const {slides} = this.#state;
    const {template, intervalSec} = this.#settings;
    const frames = computeFrames(
      template,
      slides.map(slide => slide.photo),
      this.#container.getBoundingClientRect(),
    );
    slides.forEach((slide, index) => {
      const {left, top, width, height} = frames[index];
      const motion = getKenBurnsMotion(slide.key, intervalSec);
      setStyles(this.#getSlideElement(slide), {
        left: `${left}px`,
        top: `${top}px`,
        width: `${width}px`,
        height: `${height}px`,
        '--zoom-origin': motion.origin,
        '--zoom-start': motion.startScale,
        '--zoom-end': motion.endScale,
        '--zoom-duration': `${motion.durationMs}ms`,
      });
    });
  }

  #getSlideElement(slide) {
    if (!this.#elements.has(slide)) {
      const element = createSlideElement(slide);
      this.#elements.set(slide, element);
      this.#container.append(element);
    }
    return this.#elements.get(slide);
  }
}

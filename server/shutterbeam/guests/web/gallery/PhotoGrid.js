import computeLayout from 'justified-layout';

import {cloneTemplate} from '../common/dom';
import {describePhoto} from './format';

const NARROW_WIDTH = 700;
// The largest row height at which a 512 px thumbnail still looks sharp.
const MAX_ROW_HEIGHT = 320;

const getLayoutOptions = width => {
  const isNarrow = width < NARROW_WIDTH;
  return {
    containerWidth: width,
    containerPadding: 0,
    boxSpacing: isNarrow ? 2 : 8,
    targetRowHeight: isNarrow
      ? Math.min(width * 0.37, 180)
      : Math.min(150 + width * 0.07, MAX_ROW_HEIGHT),
  };
};

const createTile = photo => {
  const tile = cloneTemplate('tile-template');
  const image = tile.firstElementChild;
  tile.dataset.photoId = photo.id;
  image.alt = describePhoto(photo);
  image.addEventListener('load', () => image.classList.add('loaded'));
  return tile;
};

/** Justified rows of photos. Only the tiles in or near the viewport are in the DOM. */
export default class PhotoGrid {
  #element;
  #onNearEnd;
  #photos = [];
  #hasMore = false;
  #boxes = [];
  #width = 0;
  #tiles = new Map();
  // Until the guest scrolls, the network is left to the cover and the visible tiles.
  #hasScrolled = false;

  constructor(element, {onOpen, onNearEnd}) {
    this.#element = element;
    this.#onNearEnd = onNearEnd;

    const renderAhead = () => {
      this.#hasScrolled = true;
      this.#renderTiles();
    };
    element.addEventListener('click', ({target}) => {
      const tile = target.closest('.tile');
      if (tile) {
        onOpen(tile.dataset.photoId);
      }
    });
    element.addEventListener('focusin', renderAhead);
    window.addEventListener('scroll', renderAhead, {passive: true});
    window.addEventListener('load', () => this.#renderTiles());
    window.addEventListener('resize', () => this.#renderTiles());
    window.addEventListener('online', () => this.#reloadFailedImages());
    new ResizeObserver(() => {
      if (element.clientWidth !== this.#width) {
        requestAnimationFrame(() => this.update(this.#photos, this.#hasMore));
      }
    }).observe(element);
  }

  /** Lays out `photos`, keeping the topmost visible photo where it is on the screen. */
  update(photos, hasMore) {
    const anchor = this.#findAnchor(photos);
    this.#photos = photos;
    this.#hasMore = hasMore;
    this.#width = this.#element.clientWidth;
    const {boxes, containerHeight} = computeLayout(this.#width ? photos : [], {
      ...getLayoutOptions(this.#width),
      // An incomplete last row would change its height when the next page arrives.
      showWidows: !hasMore,
    });
    this.#boxes = boxes;
    this.#element.style.height = `${Math.max(containerHeight, 0)}px`;

    const anchorBox = anchor && this.#findBox(anchor.photoId);
    if (anchorBox && anchorBox.top !== anchor.top) {
      window.scrollTo(0, anchor.scrollY + anchorBox.top - anchor.top);
    }
    this.#renderTiles();
  }

  /** Whether the guest has scrolled past the first row's top. */
  get isScrolledInto() {
    return this.#getViewportTop() > 0;
  }

  /** Calls `change`, which resizes content above the grid, without moving visible photos. */
  keepPosition(change) {
    const top = this.#getViewportTop();
    change();
    if (top > 0) {
      window.scrollBy(0, top - this.#getViewportTop());
    }
  }

  /** Scrolls to the photo, unless it is on the screen. */
  revealPhoto(photoId) {
    const box = this.#findBox(photoId);
    if (!box) {
      return;
    }
    const offset = box.top - this.#getViewportTop();
    if (offset < 0 || offset + box.height / 2 > window.innerHeight) {
      window.scrollBy(0, offset - (window.innerHeight - box.height) / 3);
      this.#renderTiles();
    }
  }

  findTile(photoId) {
    return this.#tiles.get(photoId);
  }

  #getViewportTop() {
    return -this.#element.getBoundingClientRect().top;
  }

  #findBox(photoId) {
    return this.#boxes[this.#photos.findIndex(({id}) => id === photoId)];
  }

  #findAnchor(nextPhotos) {
    if (!this.isScrolledInto) {
      return null;
    }
    const viewportTop = this.#getViewportTop();
    const nextIds = new Set(nextPhotos.map(photo => photo.id));
    const index = this.#boxes.findIndex(
      (box, boxIndex) =>
        box.top >= viewportTop && nextIds.has(this.#photos[boxIndex].id),
    );
    if (index < 0) {
      return null;
    }
    const {top} = this.#boxes[index];
    return {photoId: this.#photos[index].id, top, scrollY: window.scrollY};
  }

  #renderTiles() {
    const margin = this.#hasScrolled ? window.innerHeight : 0;
    const top = this.#getViewportTop() - margin;
    const bottom = top + window.innerHeight + 2 * margin;

    const tiles = new Map();
    this.#boxes.forEach((box, index) => {
      // The first tile always exists, so that the keyboard can enter the grid.
      if (index === 0 || (box.top + box.height > top && box.top < bottom)) {
        const photo = this.#photos[index];
        tiles.set(photo.id, this.#positionTile(photo, box));
      }
    });
    this.#replaceTiles(tiles);

    const isNearEnd = bottom + window.innerHeight > this.#element.clientHeight;
    if (this.#width && this.#hasMore && isNearEnd) {
      this.#onNearEnd();
    }
  }

  #positionTile(photo, box) {
    const tile = this.#tiles.get(photo.id) ?? createTile(photo);
    const image = tile.firstElementChild;
    // The page's load event waits for the cover, which thumbnails would slow down.
    const canLoad = this.#hasScrolled || document.readyState === 'complete';
    if (canLoad && image.getAttribute('src') !== photo.thumbnailUrl) {
      image.src = photo.thumbnailUrl;
    }
    Object.assign(tile.style, {
      width: `${box.width}px`,
      height: `${box.height}px`,
      transform: `translate(${box.left}px, ${box.top}px)`,
    });
    return tile;
  }

  /** Keeps the DOM in display order without moving a tile, which would drop its focus. */
  #replaceTiles(tiles) {
    for (const [photoId, tile] of this.#tiles) {
      if (!tiles.has(photoId)) {
        // This cancels the download of a thumbnail that the guest scrolled past.
        tile.firstElementChild.removeAttribute('src');
        tile.remove();
      }
    }
    [...tiles.values()].forEach((tile, index) => {
      const current = this.#element.children[index] ?? null;
      if (current !== tile) {
        this.#element.insertBefore(tile, current);
      }
    });
    this.#tiles = tiles;
  }

  #reloadFailedImages() {
    for (const image of this.#element.querySelectorAll(
      'img[src]:not(.loaded)',
    )) {
      image.src = image.getAttribute('src');
    }
  }
}

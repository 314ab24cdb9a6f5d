import PhotoSwipe from 'photoswipe';

import {bindActions, cloneTemplate} from '../common/dom';
import {pageData, t} from '../common/page';
import {describePhoto, formatDay, formatTime} from './format';
import {openRemovalRequest} from './removalRequest';
import {savePhoto} from './savePhoto';
import {shareLink} from './shareLink';
import {closeSheets} from './sheets';
import {showToast} from './toast';

const GRADED_LONG_EDGE = 2048;
const REMAINING_SLIDES_BEFORE_LOAD = 10;

/**
 * What the viewer shows. A PhotoPanel is one; a single photo needs only `list`.
 *
 * @typedef {object} PhotoSource
 * @property {{photos: object[]}} list
 * @property {import('./PhotoGrid').default} [grid]
 * @property {() => void} [onNearEnd]
 * @property {(photo: object) => void} [onReject]
 */

/** @type {{source: PhotoSource, photoSwipe: PhotoSwipe} | null} */
let current = null;

const getCurrentPhoto = () =>
  current.photoSwipe.getItemData(current.photoSwipe.currIndex).photo;

const createSlide = photo => {
  const longEdge = Math.max(photo.width, photo.height);
  const scale = Math.min(GRADED_LONG_EDGE / longEdge, 1);
  return {
    photo,
    src: photo.gradedUrl,
    msrc: photo.thumbnailUrl,
    width: Math.round(photo.width * scale),
    height: Math.round(photo.height * scale),
    alt: describePhoto(photo),
  };
};

const createIconHtml = name => `<span class="icon icon-${name}"></span>`;

const createPhotoUrl = photo =>
  `${location.origin}${pageData.eventPath}?photo=${photo.id}`;

const addActions = (photoSwipe, source) => {
  const actions = cloneTemplate('viewer-actions-template');
  actions.querySelector('[data-action=reject]').hidden = !source.onReject;
  bindActions(actions, {
    save: () => savePhoto(getCurrentPhoto()),
    share: () => shareLink(createPhotoUrl(getCurrentPhoto())),
    reject: () => source.onReject(getCurrentPhoto()),
    'request-removal': () => openRemovalRequest(getCurrentPhoto()),
  });
  photoSwipe.element.append(actions);
};

const setViewing = isViewing => {
  document.documentElement.classList.toggle('is-viewing', isViewing);
  for (const landmark of document.querySelectorAll('body > [data-landmark]')) {
    landmark.inert = isViewing;
  }
};

const handleSlideChange = () => {
  const {source, photoSwipe} = current;
  const photo = getCurrentPhoto();
  photoSwipe.element.querySelector('.pswp__caption').textContent =
    `${formatDay(photo.takenAt)} · ${formatTime(photo.takenAt)}`;
  source.grid?.revealPhoto(photo.id);
  const remainingCount = photoSwipe.getNumItems() - photoSwipe.currIndex;
  if (remainingCount < REMAINING_SLIDES_BEFORE_LOAD) {
    source.onNearEnd?.();
  }
  history.replaceState(history.state, '', createPhotoUrl(photo));
};

const handleClosed = () => {
  const {source} = current;
  const photo = getCurrentPhoto();
  current = null;
  closeSheets();
  setViewing(false);
  source.grid?.findTile(photo.id)?.focus({preventScroll: true});
  if (history.state?.isViewer) {
    history.back();
  }
};

const startPhotoSwipe = (source, index, options) => {
  const photoSwipe = new PhotoSwipe({
    dataSource: source.list.photos.map(createSlide),
    index,
    loop: false,
    // A count of the loaded pages would be misleading, so a caption takes its place.
    counter: false,
    bgOpacity: 1,
    returnFocus: false,
    showAnimationDuration: 250,
    hideAnimationDuration: 250,
    paddingFn: ({y}) => (y > 600 ? {top: 56, bottom: 80} : {}),
    closeTitle: t('common.close'),
    zoomTitle: t('viewer.zoom'),
    arrowPrevTitle: t('viewer.previous'),
    arrowNextTitle: t('viewer.next'),
    errorMsg: t('viewer.load_failed'),
    closeSVG: createIconHtml('close'),
    zoomSVG: createIconHtml('zoom'),
    arrowPrevSVG: createIconHtml('previous'),
    arrowNextSVG: createIconHtml('next'),
    ...options,
  });
  current = {source, photoSwipe};
  photoSwipe.addFilter('thumbEl', (_element, {photo}) =>
    source.grid?.findTile(photo.id),
  );
  photoSwipe.addFilter('placeholderSrc', (_src, {data}) => data.msrc);
  photoSwipe.on('uiRegister', () =>
    photoSwipe.ui.registerElement({name: 'caption', order: 5}),
  );
  photoSwipe.on('change', handleSlideChange);
  photoSwipe.on('keydown', event => {
    if (document.querySelector('dialog[open]')) {
      event.preventDefault();
    }
  });
  photoSwipe.on('destroy', () => {
    if (current?.photoSwipe === photoSwipe) {
      handleClosed();
    }
  });
  photoSwipe.init();
  photoSwipe.element.setAttribute('aria-label', t('viewer.label'));
  addActions(photoSwipe, source);
};

/** PhotoSwipe ignores close() and destroy() until its opening animation has ended. */
const runWhenOpen = (photoSwipe, callback) => {
  if (photoSwipe.opener.isOpen) {
    callback();
  } else {
    photoSwipe.on('openingAnimationEnd', () => queueMicrotask(callback));
  }
};

const closeViewer = () => {
  const {photoSwipe} = current;
  runWhenOpen(photoSwipe, () => photoSwipe.close());
};

/** @param {PhotoSource} source */
export const openViewer = (source, photoId) => {
  if (current) {
    return;
  }
  // The added history entry lets the phone's Back button close the viewer.
  history.pushState({isViewer: true}, '');
  setViewing(true);
  startPhotoSwipe(
    source,
    source.list.photos.findIndex(photo => photo.id === photoId),
  );
};

const synchronizeSlides = () => {
  const {source, photoSwipe} = current;
  const {photos} = source.list;
  const slides = photoSwipe.options.dataSource;
  const index = photos.findIndex(({id}) => id === getCurrentPhoto().id);

  if (index < 0) {
    closeViewer();
  } else if (slides.every(({photo}, at) => photo.id === photos[at]?.id)) {
    const wasAtEnd = index === slides.length - 1;
    slides.push(...photos.slice(slides.length).map(createSlide));
    if (wasAtEnd && index < slides.length - 1) {
      photoSwipe.refreshSlideContent(index + 1);
    }
    // This updates the arrows.
    photoSwipe.dispatch('change');
  } else {
    // PhotoSwipe caches slides by index, so it restarts when indexes shift.
    current = null;
    photoSwipe.destroy();
    startPhotoSwipe(source, index, {showAnimationDuration: 0});
  }
};

/** Follows a change of the source's photos, if the viewer is showing that source. */
export const updateViewer = source => {
  const photoSwipe = current?.source === source && current.photoSwipe;
  if (photoSwipe) {
    runWhenOpen(photoSwipe, () => {
      if (current?.photoSwipe === photoSwipe && !photoSwipe.isDestroying) {
        synchronizeSlides();
      }
    });
  }
};

/** Closes the viewer with a notice if it shows a photo that the photographer removed. */
export const closeViewerIfRemoved = removedIds => {
  if (current && removedIds.includes(getCurrentPhoto().id)) {
    closeViewer();
    showToast(t('errors.photo_not_found'));
  }
};

// Otherwise closing the viewer would scroll back to the photo that opened it.
history.scrollRestoration = 'manual';
window.addEventListener('popstate', () => {
  if (current) {
    closeViewer();
  }
});

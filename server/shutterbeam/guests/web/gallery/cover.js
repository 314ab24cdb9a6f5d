import {getElement} from '../common/dom';
import {formatCount} from '../common/page';

/** Updates the cover photo, the photo count and the Live badge. */
export const renderSummary = ({photoCount, isLive, cover}) => {
  getElement('photo-count').textContent = formatCount(
    'gallery.photo_count',
    photoCount ?? 0,
  );
  getElement('photo-count').hidden = !photoCount;
  getElement('live-badge').hidden = !isLive;

  const picture = getElement('cover-picture');
  const [source, image] = picture.children;
  picture.hidden = !cover;
  picture.parentElement.classList.toggle('has-photo', Boolean(cover));
  if (cover && image.getAttribute('src') !== cover.smallUrl) {
    source.srcset = cover.largeUrl;
    image.src = cover.smallUrl;
  }
};

import {bindActions} from '../common/dom';
import {formatCount} from '../common/page';
import PhotoGrid from './PhotoGrid';
import PhotoList from './PhotoList';
import {openViewer, updateViewer} from './viewer';

/** A tab's photos: its list, grid, "new photos" button and viewer. */
export default class PhotoPanel {
  list = new PhotoList();

  #newPhotosButton;

  /**
   * @param {HTMLElement} element
   * @param {object} options
   * @param {() => void} [options.onNearEnd] Loads the next page.
   * @param {(photo: object) => void} [options.onReject] Adds "Not me" to the viewer.
   */
  constructor(element, {onNearEnd = () => {}, onReject}) {
    this.onNearEnd = onNearEnd;
    this.onReject = onReject;
    this.grid = new PhotoGrid(element.querySelector('.photo-grid'), {
      onOpen: photoId => openViewer(this, photoId),
      onNearEnd,
    });
    this.#newPhotosButton = element.querySelector('.new-photos button');
    bindActions(element, {'show-new': () => this.#showNewPhotos()});
  }

  /** Call after changing `list`. */
  render() {
    // In an empty tab there is nothing that new photos could move.
    if (this.list.photos.length === 0) {
      this.list.mergeNewPhotos();
    }
    const newCount = this.list.listNewPhotos().length;
    this.#newPhotosButton.hidden = newCount === 0;
    this.#newPhotosButton.lastElementChild.textContent = formatCount(
      'gallery.new_photos',
      newCount,
    );
    this.grid.update(this.list.photos, this.list.hasMore);
    updateViewer(this);
  }

  #showNewPhotos() {
    const [newest] = this.list.mergeNewPhotos();
    this.render();
    this.grid.revealPhoto(newest.id);
    this.grid.findTile(newest.id)?.focus({preventScroll: true});
  }
}

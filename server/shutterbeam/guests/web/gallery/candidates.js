import {bindActions, cloneTemplate, getElement} from '../common/dom';
import {openViewer} from './viewer';

const createCard = (photo, onAnswer) => {
  const card = cloneTemplate('candidate-template');
  card.dataset.photoId = photo.id;
  card.querySelector('img').src = photo.thumbnailUrl;
  bindActions(card, {
    enlarge: () => openViewer({list: {photos: [photo]}}, photo.id),
    confirm: () => onAnswer(photo, true),
    reject: () => onAnswer(photo, false),
  });
  return card;
};

/**
 * Shows the "Is this you?" cards. Existing cards keep their order and new ones
 * go last, so that a card never changes under the guest's finger.
 */
export const renderCandidates = (photos, onAnswer) => {
  const list = getElement('candidate-list');
  const missingPhotos = new Map(photos.map(photo => [photo.id, photo]));
  for (const card of [...list.children]) {
    if (!missingPhotos.delete(card.dataset.photoId)) {
      card.remove();
    }
  }
  missingPhotos.forEach(photo => list.append(createCard(photo, onAnswer)));
  getElement('candidates').hidden = photos.length === 0;
};

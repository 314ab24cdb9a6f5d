import {getElement} from '../common/dom';
import {requestEvent} from '../common/http';
import {t} from '../common/page';
import {openSheet, submitSheet} from './sheets';
import {showToast} from './toast';

let photoId = null;

export const openRemovalRequest = photo => {
  // A reason that was typed for this photo survives closing the sheet.
  if (photo.id !== photoId) {
    getElement('removal-form').reset();
  }
  photoId = photo.id;
  openSheet('removal-sheet');
};

export const initializeRemovalRequests = () => {
  const form = getElement('removal-form');
  form.addEventListener('submit', event => {
    event.preventDefault();
    submitSheet(event.submitter, async () => {
      await requestEvent(`/photos/${photoId}/removal-request`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({reason: form.elements.reason.value}),
      });
      form.reset();
      showToast(t('removal.sent'));
    });
  });
};

import {bindActions, getElement, showState} from '../common/dom';
import {describeError, requestEvent} from '../common/http';
import {t} from '../common/page';
import {reduceSelfie} from './selfie';
import {openSheet, setSheetError} from './sheets';

const SEARCH_TIMEOUT_MS = 60_000;

const showForm = isRetake => {
  getElement('search-intro').textContent = t(
    isRetake ? 'search.retake_intro' : 'search.intro',
  );
  getElement('camera-label').textContent = t(
    isRetake ? 'search.retake' : 'search.take_selfie',
  );
  showState(getElement('search-states'), 'form');
};

const showPreview = selfie => {
  const preview = getElement('selfie-preview');
  preview.hidden = true;
  preview.src = URL.createObjectURL(selfie);
  preview
    .decode()
    .then(
      () => preview.removeAttribute('hidden'),
      // A format that only the server can decode has no preview.
      () => {},
    )
    .finally(() => URL.revokeObjectURL(preview.src));
};

export const openFaceSearch = () => {
  showForm(false);
  openSheet('search-sheet');
};

/** Calls `onResults` with the {matches, candidates} of each successful search. */
export const initializeFaceSearch = onResults => {
  const sheet = getElement('search-sheet');
  const consent = getElement('consent');

  const search = async file => {
    showState(getElement('search-states'), 'searching');
    try {
      const selfie = await reduceSelfie(file);
      showPreview(selfie);
      const body = new FormData();
      body.set('consent', consent.checked);
      body.set('selfie', selfie, 'selfie');
      const results = await requestEvent('/face-search', {
        method: 'POST',
        body,
        timeoutMs: SEARCH_TIMEOUT_MS,
      });
      consent.checked = false;
      sheet.close();
      onResults(results);
    } catch (error) {
      showForm(error.code === 'no_face');
      setSheetError(sheet, describeError(error));
    }
  };

  const pickSelfie = input => {
    setSheetError(sheet, consent.checked ? '' : t('errors.consent_required'));
    if (consent.checked) {
      input.click();
    } else {
      consent.focus();
    }
  };

  bindActions(sheet, {
    'use-camera': () => pickSelfie(getElement('camera-input')),
    'use-library': () => pickSelfie(getElement('library-input')),
  });
  consent.addEventListener('change', () => setSheetError(sheet, ''));
  for (const input of sheet.querySelectorAll('[type=file]')) {
    input.addEventListener('change', () => {
      const [file] = input.files;
      // Without this, choosing the same file again would fire no event.
      input.value = '';
      if (file) {
        search(file);
      }
    });
  }
};

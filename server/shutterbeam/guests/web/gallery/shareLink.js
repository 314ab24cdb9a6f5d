import {getElement} from '../common/dom';
import {pageData, t} from '../common/page';
import {closeSheets, openSheet} from './sheets';
import {showToast} from './toast';

export const isTouchDevice = () => matchMedia('(pointer: coarse)').matches;

/** Opens the system share sheet. Dismissing it is not an error. */
export const openShareSheet = data =>
  navigator.share(data).catch(error => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });

/** Shares `url` on a phone, and copies it elsewhere. */
export const shareLink = async url => {
  closeSheets();
  try {
    if (isTouchDevice() && navigator.share) {
      await openShareSheet({title: pageData.eventName, url});
    } else {
      await navigator.clipboard.writeText(url);
      showToast(t('share.copied'));
    }
  } catch {
    // In-app browsers can deny both, so the guest copies the link from a field.
    openSheet('link-sheet');
    getElement('link-field').value = url;
    getElement('link-field').select();
  }
};

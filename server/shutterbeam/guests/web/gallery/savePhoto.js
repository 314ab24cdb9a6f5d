import {bindActions, getElement, showState} from '../common/dom';
import {describeError, sendRequest} from '../common/http';
import {isTouchDevice, openShareSheet} from './shareLink';
import {openSheet, setSheetError, submitSheet} from './sheets';

// The first download of a photo waits for its full-size render.
const DOWNLOAD_TIMEOUT_MS = 90_000;
// These apps' built-in browsers ignore downloads, but can save a pressed image.
const IN_APP_BROWSER = /\b(Line|FBAN|FBAV|Instagram)\b/;

let download = null;

const fetchFile = async photo => {
  const response = await sendRequest(photo.downloadUrl, {
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  const disposition = response.headers.get('Content-Disposition');
  const fileName = decodeURIComponent(disposition.split("UTF-8''")[1]);
  return new File([await response.blob()], fileName, {type: 'image/jpeg'});
};

const downloadFile = () => {
  const link = document.createElement('a');
  link.href = download.url;
  link.download = download.file.name;
  link.click();
};

/** Returns the sheet's state for `file`, or null if the browser can simply download it. */
const chooseSaveMethod = file => {
  if (isTouchDevice() && navigator.canShare?.({files: [file]})) {
    return 'share';
  }
  return IN_APP_BROWSER.test(navigator.userAgent) ? 'press' : null;
};

/**
 * Fetches the photo, then offers it. The share sheet needs a second tap,
 * because iOS refuses it once the first tap's activation has expired.
 */
export const savePhoto = async photo => {
  const sheet = openSheet('save-sheet');
  const states = getElement('save-states');
  const preview = getElement('save-preview');
  URL.revokeObjectURL(download?.url);
  const request = {photo};
  download = request;
  preview.src = photo.gradedUrl;
  // LINE hands a URL with this parameter to the system browser.
  getElement('browser-link').search =
    `?photo=${photo.id}&openExternalBrowser=1`;
  showState(states, 'loading');

  try {
    request.file = await fetchFile(photo);
  } catch (error) {
    if (download === request) {
      showState(states, 'error');
      setSheetError(sheet, describeError(error));
    }
    return;
  }
  if (download !== request || !sheet.open) {
    return;
  }
  request.url = URL.createObjectURL(request.file);
  const method = chooseSaveMethod(request.file);
  if (method) {
    showState(states, method);
  } else {
    downloadFile();
    sheet.close();
  }
};

export const initializeSaving = () =>
  bindActions(getElement('save-sheet'), {
    retry: () => savePhoto(download.photo),
    download: button => submitSheet(button, downloadFile),
    share: button =>
      submitSheet(button, () => openShareSheet({files: [download.file]})),
  });

import {getElement} from '../common/dom';

const TOAST_DURATION_MS = 4000;

let timer;

export const showToast = text => {
  const toast = getElement('toast');
  toast.textContent = text;
  clearTimeout(timer);
  timer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
};

import {getElement} from '../common/dom';
import {describeError} from '../common/http';

export const setSheetError = (sheet, text) => {
  sheet.querySelector('.error-text')?.replaceChildren(text);
};

export const closeSheets = () =>
  document.querySelectorAll('dialog[open]').forEach(sheet => sheet.close());

/** Shows the <dialog> with this `id` in place of any other, and returns it. */
export const openSheet = id => {
  closeSheets();
  const sheet = getElement(id);
  setSheetError(sheet, '');
  sheet.showModal();
  return sheet;
};

/** Runs `submit` with `button` disabled, then closes its sheet or shows the error there. */
export const submitSheet = async (button, submit) => {
  const sheet = button.closest('dialog');
  setSheetError(sheet, '');
  button.disabled = true;
  try {
    await submit();
    sheet.close();
  } catch (error) {
    setSheetError(sheet, describeError(error));
  } finally {
    button.disabled = false;
  }
};

export const initializeSheets = () => {
  for (const sheet of document.querySelectorAll('dialog')) {
    sheet.addEventListener('click', ({target}) => {
      // A click on the backdrop targets the dialog itself.
      if (target === sheet || target.closest('[data-close]')) {
        sheet.close();
      }
    });
  }
};

import {getElement} from '../common/dom';

const tabs = [...document.querySelectorAll('[role=tab]')];
const getPanel = tab => getElement(tab.getAttribute('aria-controls'));

/** Scrolls up to the first row of the visible panel, if that is above the screen. */
const scrollToPanelStart = () => {
  const {top} = getElement('photos').getBoundingClientRect();
  window.scrollBy(0, Math.min(top, 0));
};

/** @param {'all' | 'mine'} name */
export const selectTab = name => {
  scrollToPanelStart();
  for (const tab of tabs) {
    const isSelected = tab.dataset.tab === name;
    tab.setAttribute('aria-selected', isSelected);
    tab.tabIndex = isSelected ? 0 : -1;
    getPanel(tab).hidden = !isSelected;
  }
};

export const initializeTabs = () =>
  tabs.forEach((tab, index) => {
    tab.addEventListener('click', () => selectTab(tab.dataset.tab));
    tab.addEventListener('keydown', ({key}) => {
      const step = {ArrowLeft: -1, ArrowRight: 1}[key];
      if (step) {
        const nextTab = tabs.at((index + step) % tabs.length);
        selectTab(nextTab.dataset.tab);
        nextTab.focus();
      }
    });
  });

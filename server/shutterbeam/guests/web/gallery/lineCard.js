import {bindActions, getElement} from '../common/dom';
import {describeError, requestEvent} from '../common/http';
import {t} from '../common/page';
import {showToast} from './toast';

const LOGIN_OUTCOMES = ['cancelled', 'failed', 'linked'];
// The states in which the card leads to LINE Login.
const START_LABELS = {unlinked: 'line.start', not_friend: 'line.add_friend'};

/** Shows the guest's LINE link, which is undefined before a search. */
export const renderLineCard = link => {
  const card = getElement('line-card');
  card.hidden = !link || link.state === 'unavailable';
  if (card.hidden) {
    return;
  }
  const {state, displayName} = link;
  card.dataset.link = state;
  getElement('line-title').textContent = t(`line.${state}_title`);
  getElement('line-text').textContent = t(`line.${state}_text`, {
    name: displayName,
  });
  getElement('line-unlink').hidden = state === 'unlinked';
  getElement('line-start').hidden = !START_LABELS[state];
  getElement('line-start').textContent = t(START_LABELS[state] ?? 'line.start');
};

const showLoginOutcome = outcome => {
  getElement('photos').scrollIntoView();
  if (outcome === 'failed') {
    getElement('line-start').search = '?retry';
  }
  // After a link, the card itself says whether photos can arrive.
  if (outcome !== 'linked') {
    showToast(t(`line.${outcome}`));
  }
};

/** `refresh` reloads the guest's results, which include the link. */
export const initializeLineCard = refresh => {
  const card = getElement('line-card');

  bindActions(card, {
    'unlink-line': async () => {
      try {
        await requestEvent('/line', {method: 'DELETE'});
        await refresh();
        showToast(t('line.unlinked'));
      } catch (error) {
        showToast(describeError(error));
      }
    },
  });

  // The guest links, adds the friend or blocks it in the LINE app.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && !card.hidden) {
      refresh();
    }
  });

  const outcome = new URLSearchParams(location.search).get('line');
  if (LOGIN_OUTCOMES.includes(outcome)) {
    showLoginOutcome(outcome);
  }
};

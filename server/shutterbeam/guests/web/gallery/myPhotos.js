import {bindActions, getElement, showState} from '../common/dom';
import {describeError, requestEvent} from '../common/http';
import {formatCount, pageData, t} from '../common/page';
import {renderCandidates} from './candidates';
import {initializeFaceSearch, openFaceSearch} from './faceSearch';
import {initializeLineCard, renderLineCard} from './lineCard';
import PhotoPanel from './PhotoPanel';
import {shareLink} from './shareLink';
import {openSheet, submitSheet} from './sheets';
import {selectTab} from './tabs';
import {showToast} from './toast';

/**
 * Runs the "My photos" tab. `onGuestChange` is called when a search or a
 * deletion changes the cookie that identifies the guest.
 */
export const startMyPhotos = onGuestChange => {
  const element = getElement('mine-panel');
  const panel = new PhotoPanel(element, {
    onReject: photo => answerMatch(photo, false),
  });
  // Null until the guest has searched on this browser.
  let results = null;
  let latestRequestNumber = 0;

  const renderHeader = matchCount => {
    getElement('results').hidden = !results;
    getElement('match-count').textContent = matchCount
      ? formatCount('mine.count', matchCount)
      : t('mine.none_title');
    getElement('download-mine')?.toggleAttribute('hidden', !matchCount);
    getElement('find-label')?.replaceChildren(
      t(results ? 'mine.show' : 'search.title'),
    );
    renderLineCard(results?.line);
    renderCandidates(results?.candidates ?? [], answerMatch);
  };

  const render = () => {
    const matches = results?.matches ?? [];
    panel.list.replaceAll(matches);
    // A guest who is further down gets the "new photos" button instead.
    if (!panel.grid.isScrolledInto) {
      panel.list.mergeNewPhotos();
    }
    panel.grid.keepPosition(() => renderHeader(matches.length));
    showState(element, getState());
    panel.render();
  };

  const getState = () => {
    if (!results) {
      return 'intro';
    }
    return results.matches.length + results.candidates.length ? null : 'empty';
  };

  const setResults = nextResults => {
    latestRequestNumber += 1;
    results = nextResults;
    render();
  };

  const refresh = async () => {
    const requestNumber = ++latestRequestNumber;
    try {
      const nextResults = await requestEvent('/my-photos');
      if (requestNumber === latestRequestNumber) {
        setResults(nextResults);
      }
    } catch (error) {
      // After any other error, the socket's next message starts another refresh.
      if (error.code === 'guest_face_not_found') {
        setResults(null);
      }
    }
  };

  const answerMatch = async (photo, isMatch) => {
    try {
      const method = isMatch ? 'PUT' : 'DELETE';
      setResults(await requestEvent(`/my-photos/${photo.id}`, {method}));
      showToast(t(isMatch ? 'mine.added' : 'mine.removed'));
    } catch (error) {
      showToast(describeError(error));
    }
  };

  const deleteFaceData = async () => {
    await requestEvent('/face-search', {method: 'DELETE'});
    setResults(null);
    onGuestChange();
    showToast(t('mine.deleted'));
  };

  const showResults = () => {
    selectTab('mine');
    getElement('photos').scrollIntoView();
  };

  initializeFaceSearch(nextResults => {
    setResults(nextResults);
    onGuestChange();
    showResults();
  });
  bindActions(document.body, {
    find: () => (results ? showResults() : openFaceSearch()),
    search: openFaceSearch,
    'open-options': () => openSheet('options-sheet'),
    'share-mine': () => shareLink(results.shareUrl),
    'confirm-deletion': () => openSheet('deletion-sheet'),
    'delete-face-data': button => submitSheet(button, deleteFaceData),
  });
  setResults(pageData.myPhotos);
  initializeLineCard(refresh);

  /** Drops removed photos before the refresh that follows has answered. */
  const removePhotos = removedIds => {
    const isKept = photo => !removedIds.includes(photo.id);
    if (results && ![...results.matches, ...results.candidates].every(isKept)) {
      setResults({
        ...results,
        matches: results.matches.filter(isKept),
        candidates: results.candidates.filter(isKept),
      });
    }
  };

  return {panel, refresh, removePhotos};
};

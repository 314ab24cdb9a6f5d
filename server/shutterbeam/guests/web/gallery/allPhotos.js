import {bindActions, getElement, showState} from '../common/dom';
import {requestEvent} from '../common/http';
import {pageData} from '../common/page';
import PhotoPanel from './PhotoPanel';
import {selectTab} from './tabs';
import {
  addHours,
  getFilterParameters,
  initializeTimeFilter,
  matchesFilter,
} from './timeFilter';

/** Runs the "All photos" tab: paged loading, the time filter and live changes. */
export const startAllPhotos = () => {
  const element = getElement('all-panel');
  const panel = new PhotoPanel(element, {onNearEnd: () => loadNextPage()});
  // Each filter has its own object, so that a response for an earlier one is ignored.
  let paging = {cursor: pageData.firstPage.cursor, status: 'idle'};

  const getState = () => {
    if (paging.status !== 'idle') {
      return paging.status;
    }
    return panel.list.photos.length || panel.list.hasMore ? null : 'empty';
  };

  const render = () => {
    panel.render();
    showState(element, getState());
  };

  const loadNextPage = async () => {
    const request = paging;
    if (request.status !== 'idle' || !panel.list.hasMore) {
      return;
    }
    request.status = 'loading';
    showState(element, 'loading');
    const query = new URLSearchParams({
      ...getFilterParameters(),
      ...(request.cursor && {cursor: request.cursor}),
    });
    const page = await requestEvent(`/photos?${query}`).catch(() => null);
    if (request !== paging) {
      return;
    }
    request.status = page ? 'idle' : 'error';
    if (page) {
      request.cursor = page.cursor;
      panel.list.appendPage(page);
    }
    render();
  };

  const retry = () => {
    if (paging.status === 'error') {
      paging.status = 'idle';
      loadNextPage();
    }
  };

  const reload = () => {
    selectTab('all');
    paging = {cursor: null, status: 'idle'};
    panel.list.reset(matchesFilter);
    loadNextPage();
    render();
  };

  const applyChanges = changes => {
    addHours(changes.items);
    panel.list.applyChanges(changes);
    render();
  };

  bindActions(element, {retry});
  initializeTimeFilter(reload);
  panel.list.appendPage(pageData.firstPage);
  render();
  return {panel, applyChanges, retry};
};

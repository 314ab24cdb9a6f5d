import {bindActions, getElement} from '../common/dom';
import {openLiveSocket} from '../common/liveSocket';
import {pageData, t} from '../common/page';
import {startAllPhotos} from '../gallery/allPhotos';
import {renderSummary} from '../gallery/cover';
import {startMyPhotos} from '../gallery/myPhotos';
import {initializeRemovalRequests} from '../gallery/removalRequest';
import {initializeSaving} from '../gallery/savePhoto';
import {initializeSheets, openSheet} from '../gallery/sheets';
import {initializeTabs} from '../gallery/tabs';
import {showToast} from '../gallery/toast';
import {closeViewerIfRemoved, openViewer} from '../gallery/viewer';

// A reconnection that is quicker than this shows no banner.
const OFFLINE_DELAY_MS = 2500;

initializeSheets();
initializeTabs();
initializeSaving();
initializeRemovalRequests();
bindActions(document.body, {
  'open-download': () => openSheet('download-sheet'),
});

// Either tab can be absent, depending on the event's settings.
const allPhotos = pageData.firstPage && startAllPhotos();
const myPhotos = pageData.isSearchOpen
  ? startMyPhotos(() => socket.reconnect())
  : null;

const messageHandlers = {
  photos: changes => {
    closeViewerIfRemoved(changes.removedIds);
    allPhotos?.applyChanges(changes);
    myPhotos?.removePhotos(changes.removedIds);
  },
  reset: () => location.reload(),
  matches: () => myPhotos?.refresh(),
  summary: summary => {
    renderSummary(summary);
    if (summary.settingsVersion !== pageData.settingsVersion) {
      location.reload();
    }
  },
};

let offlineTimer = null;

const showConnection = isConnected => {
  const banner = getElement('offline-banner');
  if (isConnected) {
    clearTimeout(offlineTimer);
    offlineTimer = null;
    banner.hidden = true;
    allPhotos?.retry();
  } else {
    offlineTimer ??= setTimeout(() => {
      banner.hidden = false;
      getElement('live-badge').hidden = true;
    }, OFFLINE_DELAY_MS);
  }
};

const socket = openLiveSocket({
  eventPath: pageData.eventPath,
  revision: pageData.revision,
  onMessage: message => messageHandlers[message.type]?.(message),
  onConnectionChange: showConnection,
});

const openLinkedPhoto = ({linkedPhoto}) => {
  const isLinked = photo => photo.id === linkedPhoto.id;
  const {panel} = allPhotos ?? myPhotos;
  const source = panel.list.photos.some(isLinked)
    ? panel
    : {list: {photos: [linkedPhoto]}};
  openViewer(source, linkedPhoto.id);
};

const hasPhotoLink = new URLSearchParams(location.search).has('photo');
// The address bar then holds the plain link, and closing the viewer returns to it.
history.replaceState(null, '', pageData.eventPath);
if (pageData.linkedPhoto) {
  openLinkedPhoto(pageData);
} else if (hasPhotoLink) {
  showToast(t('errors.photo_not_found'));
}

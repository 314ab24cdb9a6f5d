import {
  getTextColor,
  LONG_NAME_LENGTH,
} from '../../../../../tools/slideshow/appearance';
import {Player} from '../../../../../tools/slideshow/Player';
import {mergePhotoChanges} from '../../../../../tools/slideshow/Playlist';
import {bindActions, getElement} from '../common/dom';
import {openLiveSocket} from '../common/liveSocket';
import {pageData, t} from '../common/page';
import {
  initializeFullscreen,
  keepScreenAwake,
  setPressed,
  trackIdleness,
} from '../slideshow/screen';
import {createSettingsLoader} from '../slideshow/settings';
import {loadImage, setStyles, Stage} from '../slideshow/Stage';

const root = getElement('slideshow');
const token = new URLSearchParams(location.search).get('token');

let {photos, settings} = pageData;
let isQrVisible = settings.showQr;
let isPaused = false;
let settingsVersion = null;

const stage = new Stage(getElement('stage'), settings);
const player = new Player({
  loadImage,
  onChange: state => stage.setState(state),
});

const renderPage = () => {
  const {template, bgColor, accentColor, eventName, isSearchOpen} = settings;
  root.hidden = false;
  root.dataset.template = template;
  root.classList.toggle('has-qr', isQrVisible);
  root.classList.toggle('has-long-name', eventName.length > LONG_NAME_LENGTH);
  root.classList.toggle('paused', isPaused);
  setStyles(root, {
    '--slideshow-background': bgColor,
    '--slideshow-text': getTextColor(bgColor),
    '--slideshow-accent': accentColor,
    '--slideshow-on-accent': getTextColor(accentColor),
  });
  document.title = eventName;
  getElement('event-name').textContent = eventName;
  getElement('qr-caption').textContent = t(
    isSearchOpen ? 'slideshow.scan_to_find' : 'slideshow.scan_to_see',
  );
  setPressed(getElement('qr-button'), isQrVisible);
  setPressed(getElement('pause-button'), isPaused);
  stage.setSettings(settings);
  player.play({...settings, isPaused});
};

const setPhotos = visiblePhotos => {
  photos = visiblePhotos;
  getElement('waiting').hidden = photos.length > 0;
  player.setPhotos(photos);
};

const loadSettings = createSettingsLoader(token, latestSettings => {
  // This screen's own toggle holds until the photographer changes the setting.
  if (latestSettings.showQr !== settings.showQr) {
    isQrVisible = latestSettings.showQr;
  }
  settings = latestSettings;
  renderPage();
});

const messageHandlers = {
  photos: changes => setPhotos(mergePhotoChanges(photos, changes)),
  reset: () => location.reload(),
  slideshow: loadSettings,
  summary: summary => {
    if (summary.settingsVersion !== settingsVersion) {
      settingsVersion = summary.settingsVersion;
      loadSettings();
    }
  },
};

renderPage();
setPhotos(photos);
initializeFullscreen(getElement('fullscreen-button'));
keepScreenAwake();
trackIdleness(root);
bindActions(root, {
  pause: () => {
    isPaused = !isPaused;
    renderPage();
  },
  qr: () => {
    isQrVisible = !isQrVisible;
    renderPage();
  },
});
openLiveSocket({
  eventPath: pageData.eventPath,
  revision: pageData.revision,
  token,
  onMessage: message => messageHandlers[message.type]?.(message),
  onConnectionChange: isConnected => {
    getElement('offline-notice').hidden = isConnected;
    // Slideshow notices are not replayed, so the next summary loads the settings.
    settingsVersion = null;
  },
});

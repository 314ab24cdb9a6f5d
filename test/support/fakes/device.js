export class FakeKeepAwake {
  activeTags = new Set();

  activate = async tag => {
    this.activeTags.add(tag);
  };

  deactivate = async tag => {
    this.activeTags.delete(tag);
  };
}

export class FakeHaptics {
  played = [];

  notify = async type => {
    this.played.push(type);
  };

  select = () => this.notify('selection');
}

export class FakeOrientation {
  /** @type {'default' | 'landscape' | 'unlocked'} */
  lock = 'default';

  lockLandscape = async () => {
    this.lock = 'landscape';
  };

  unlock = async () => {
    this.lock = 'unlocked';
  };

  reset = async () => {
    this.lock = 'default';
  };
}

export class FakeLinking {
  openedUrls = [];
  settingsOpenCount = 0;
  initialUrl = null;
  listeners = new Set();

  openUrl = async url => {
    this.openedUrls.push(url);
  };

  openSettings = async () => {
    this.settingsOpenCount += 1;
  };

  getInitialUrl = async () => this.initialUrl;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Delivers a deep link to the running app. */
  receiveUrl = url => this.listeners.forEach(listener => listener(url));
}

import account from './account.json';
import branding from './branding.json';
import camera from './camera.json';
import common from './common.json';
import control from './control.json';
import events from './events.json';
import ftp from './ftp.json';
import line from './line.json';
import notifications from './notifications.json';
import presets from './presets.json';
import slideshow from './slideshow.json';
import uploads from './uploads.json';

export default {
  account,
  branding,
  camera,
  common,
  control,
  events,
  ftp,
  line,
  notifications,
  presets,
  slideshow,
  uploads,
};

import {createFakeCameraLink} from '../../camera/FakeCameraLink';
import {systemTimers} from '../../camera/systemTimers';

class FakeBackgroundService {
  /** Null while the service is stopped. */
  notification = null;

  start = async notification => {
    this.notification = notification;
    return true;
  };

  stop = async () => {
    this.notification = null;
  };
}

class FakeBrightness {
  isDimmed = false;

  dim = async () => {
    this.isDimmed = true;
    return async () => {
      this.isDimmed = false;
    };
  };
}

class FakeVibration {
  count = 0;

  vibrate = () => {
    this.count += 1;
  };
}

/** The `camera` service group around a FakeCameraLink, which takes `linkOptions`. */
export const createFakeCameraServices = linkOptions => ({
  cameraLink: createFakeCameraLink(linkOptions),
  timers: systemTimers,
  backgroundService: new FakeBackgroundService(),
  brightness: new FakeBrightness(),
  vibration: new FakeVibration(),
});

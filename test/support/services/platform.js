import DatePicker from '@react-native-community/datetimepicker';

import {
  FakeHaptics,
  FakeKeepAwake,
  FakeLinking,
  FakeOrientation,
} from '../fakes/device';
import {FakeStorage} from '../fakes/FakeStorage';

export const createPlatformServices = () => ({
  storage: new FakeStorage(),
  secureStorage: new FakeStorage(),
  keepAwake: new FakeKeepAwake(),
  haptics: new FakeHaptics(),
  orientation: new FakeOrientation(),
  linking: new FakeLinking(),
  DatePicker,
});

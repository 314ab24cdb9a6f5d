import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  FakeHaptics,
  FakeKeepAwake,
  FakeOrientation,
} from '../../test/support/fakes/device';
import {linking} from '../../tools/services/platform/linking';
import {createNetwork} from '../../tools/services/platform/network';
import FakeDatePicker from '../FakeDatePicker';

// Navigation rewrites the address, so `?api=` is kept for this tab's reloads.
const getApiOverride = () => {
  const url = new URLSearchParams(window.location.search).get('api');
  if (url) {
    window.sessionStorage.setItem('api', url);
  }
  return window.sessionStorage.getItem('api');
};

export const createPlatformServices = services => {
  const apiBaseUrl = getApiOverride() ?? services.apiBaseUrl;
  return {
    apiBaseUrl,
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    network: createNetwork(apiBaseUrl),
    keepAwake: new FakeKeepAwake(),
    haptics: new FakeHaptics(),
    orientation: new FakeOrientation(),
    DatePicker: FakeDatePicker,
    linking: {
      ...linking,
      openUrl: async url => window.open(url, '_blank'),
      openSettings: async () => window.alert('A phone opens Settings here.'),
    },
  };
};

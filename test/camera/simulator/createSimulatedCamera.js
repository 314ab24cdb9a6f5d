import {SimulatedCanon} from './SimulatedCanon';
import {SimulatedNikon} from './SimulatedNikon';
import {SimulatedSony} from './SimulatedSony';

export const PROFILES = {
  canon: {brand: 'canon', Camera: SimulatedCanon},
  nikon: {brand: 'nikon', Camera: SimulatedNikon},
  'sony-remote': {brand: 'sony', Camera: SimulatedSony},
  'sony-transfer': {
    brand: 'sony',
    Camera: SimulatedSony,
    options: {hasTransferMode: true},
  },
};

export const createSimulatedCamera = (profileName, options) => {
  const profile = PROFILES[profileName];
  return new profile.Camera({
    brand: profile.brand,
    ...profile.options,
    ...options,
  });
};

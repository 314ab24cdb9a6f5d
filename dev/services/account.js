import {maybeCompleteAuthSession} from 'expo-web-browser';
import {Platform} from 'react-native';

import {createSocialSignIn} from '../../tools/services/account/socialSignIn';
import {FakeBilling} from '../fakes/FakeBilling';
import {FakeCrashReporter} from '../fakes/FakeCrashReporter';

// `npm run dev` serves the stand-ins on the API's host.
const STAND_INS_PORT = 8001;

// In the browser preview, the sign-in window hands its result to the app.
maybeCompleteAuthSession();

const redirectUri =
  Platform.OS === 'web' ? `${window.location.origin}/sign-in` : undefined;

export const createAccountServices = ({apiBaseUrl, storage}) => ({
  billing: new FakeBilling({
    standInsUrl: apiBaseUrl.replace(/:\d+$/, `:${STAND_INS_PORT}`),
    storage,
  }),
  crashReporter: new FakeCrashReporter(),
  socialSignIn: createSocialSignIn(apiBaseUrl, redirectUri),
});

import {maybeCompleteAuthSession} from 'expo-web-browser';
import {Platform} from 'react-native';

import {createSocialSignIn} from '../../tools/services/account/socialSignIn';
import {FakeBilling} from '../fakes/FakeBilling';
import {FakeCrashReporter} from '../fakes/FakeCrashReporter';

// In the browser preview, the sign-in window hands its result to the app.
maybeCompleteAuthSession();

const redirectUri =
  Platform.OS === 'web' ? `${window.location.origin}/sign-in` : undefined;

export const createAccountServices = ({apiBaseUrl, storage}) => ({
  billing: new FakeBilling({standInsUrl: `${apiBaseUrl}/stand-ins`, storage}),
  crashReporter: new FakeCrashReporter(),
  socialSignIn: createSocialSignIn(apiBaseUrl, redirectUri),
});

import {createBilling} from './billing';
import {createCrashReporter} from './crashReporter';
import {createSocialSignIn} from './socialSignIn';

export const createAccountServices = ({apiBaseUrl}) => ({
  billing: createBilling(),
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  socialSignIn: createSocialSignIn(apiBaseUrl),
});

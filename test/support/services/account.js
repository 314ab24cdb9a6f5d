import {FakeBilling} from '../../../dev/fakes/FakeBilling';
import {FakeCrashReporter} from '../../../dev/fakes/FakeCrashReporter';
import {FakeSocialSignIn} from '../fakes/FakeSocialSignIn';
import {getStack} from '../stack';

export const createAccountServices = ({apiBaseUrl, storage}) => ({
  billing: new FakeBilling({standInsUrl: getStack().standInsUrl, storage}),
  crashReporter: new FakeCrashReporter(),
  socialSignIn: new FakeSocialSignIn(apiBaseUrl),
});

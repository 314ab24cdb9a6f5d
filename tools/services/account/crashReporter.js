import Bugsnag from '@bugsnag/expo';

import {redactText} from './redactText';

const redactEvent = event => {
  for (const error of event.errors) {
    error.errorMessage = redactText(error.errorMessage);
  }
};

/** @returns {import('./types').CrashReporter} It is off without `apiKey`. */
export const createCrashReporter = apiKey => {
  if (!apiKey) {
    return {setUser: () => {}, report: () => {}};
  }
  const client = Bugsnag.start({
    apiKey,
    // Breadcrumbs of requests, logs and errors would hold URLs and messages.
    enabledBreadcrumbTypes: ['state'],
    onError: redactEvent,
  });
  return {
    setUser: userId => client.setUser(userId),
    report: error => client.notify(error),
  };
};

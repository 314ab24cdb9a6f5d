import {requestEvent} from '../common/http';
import {pageData} from '../common/page';

const RETRY_DELAY_MS = 5000;

/** Returns a function that fetches the settings, retrying until `onSettings` has them. */
export const createSettingsLoader = (token, onSettings) => {
  const query = new URLSearchParams(token ? {token} : {});
  let requestCount = 0;
  let retryTimer;

  const loadSettings = async () => {
    clearTimeout(retryTimer);
    requestCount += 1;
    const requestNumber = requestCount;
    const {settings, error} = await requestEvent(
      `/slideshow/settings?${query}`,
    ).then(
      body => ({settings: body}),
      reason => ({error: reason}),
    );
    if (requestNumber !== requestCount) {
      return;
    }
    // The access mode decides whether the page and its image URLs need the token.
    const hasAccessChanged = error
      ? error.code === 'invalid_slideshow_token'
      : settings.accessMode !== pageData.settings.accessMode;
    if (hasAccessChanged) {
      location.reload();
    } else if (error) {
      retryTimer = setTimeout(loadSettings, RETRY_DELAY_MS);
    } else {
      onSettings(settings);
    }
  };
  return loadSettings;
};

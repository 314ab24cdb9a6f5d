import {pageData, t} from './page';

const DEFAULT_TIMEOUT_MS = 15_000;
// After these errors the page itself is out of date, and its reload shows why.
const ACCESS_ERROR_CODES = ['event_not_available', 'pin_not_entered'];

export class RequestError extends Error {
  constructor(code) {
    super(`The request failed with code=${code}`);
    this.code = code;
  }
}

const readErrorCode = async response => {
  // A reverse proxy's error page is not JSON.
  const body = await response.json().catch(() => ({}));
  return body.code ?? 'unknown';
};

/** Calls fetch, and rejects with a RequestError unless the status is 2xx. */
export const sendRequest = async (
  url,
  {timeoutMs = DEFAULT_TIMEOUT_MS, ...options} = {},
) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const response = await fetch(url, {...options, signal: controller.signal})
    .catch(() => Promise.reject(new RequestError('network')))
    .finally(() => clearTimeout(timer));
  if (response.ok) {
    return response;
  }
  const code = await readErrorCode(response);
  if (ACCESS_ERROR_CODES.includes(code)) {
    location.reload();
  }
  throw new RequestError(code);
};

/** Requests `path` below the event's URL, and returns the JSON body, if any. */
export const requestEvent = async (path, options) => {
  const response = await sendRequest(`${pageData.eventPath}${path}`, options);
  return response.status === 204 ? null : response.json();
};

export const describeError = error =>
  t([`errors.${error.code}`, 'errors.unknown']);

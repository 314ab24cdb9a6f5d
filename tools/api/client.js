import axios from 'axios';

import {ApiError, createResponseError} from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const RENEWAL_HEADER = 'x-session-token';

const convertTransportError = error =>
  axios.isCancel(error)
    ? error
    : new ApiError({
        code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
        message: error.message,
      });

const findHeader = (headers, name) =>
  Object.entries(headers).find(([key]) => key.toLowerCase() === name)?.[1];

/**
 * Creates the API client of `userId` (undefined before sign-in). It never sends
 * another user's token, so work that outlives a sign-out cannot reach the next
 * account. Methods resolve to the response body and reject with an ApiError.
 */
export const createApiClient = ({baseUrl, authStore, userId}) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });

  const getHeaders = () => {
    const {token, user} = authStore.getState();
    return token && user.id === userId
      ? {Authorization: `Bearer ${token}`}
      : {};
  };

  /**
   * Applies token renewal and 401 handling, then returns `body` or throws.
   * `requestHeaders` is what getHeaders() returned for this request: a late
   * response to a replaced token must not end or renew the current session.
   */
  const handleResponse = ({status, headers = {}, body}, requestHeaders) => {
    const isCurrentToken =
      requestHeaders.Authorization !== undefined &&
      requestHeaders.Authorization === getHeaders().Authorization;
    const renewedToken = findHeader(headers, RENEWAL_HEADER);

    if (isCurrentToken && status === 401) {
      authStore.getState().expireSession();
    } else if (isCurrentToken && renewedToken) {
      authStore.getState().replaceToken(renewedToken);
    }
    if (status < 200 || status >= 300) {
      throw createResponseError(status, body);
    }
    return body;
  };

  const sendRequest = async config => {
    const requestHeaders = getHeaders();
    const {status, headers, data} = await http
      .request({...config, headers: {...config.headers, ...requestHeaders}})
      .catch(error => Promise.reject(convertTransportError(error)));
    return handleResponse({status, headers, body: data}, requestHeaders);
  };

  return {
    get: (url, config) => sendRequest({...config, method: 'get', url}),
    post: (url, data, config) =>
      sendRequest({...config, method: 'post', url, data}),
    put: (url, data, config) =>
      sendRequest({...config, method: 'put', url, data}),
    delete: (url, config) => sendRequest({...config, method: 'delete', url}),
    // For transfers that bypass axios: native uploads and images.
    getUrl: path => `${baseUrl}${path}`,
    getHeaders,
    handleResponse,
  };
};

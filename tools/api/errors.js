/**
 * The one error shape of API calls. `code` is the server's stable code, or
 * `network_error` or `timeout` when no response arrived (`status` is then 0).
 * `details` holds the other fields of the response body.
 */
export class ApiError extends Error {
  constructor({code, message = code, status = 0, details = {}}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** `body` is parsed JSON, or anything else when a proxy answered instead. */
export const createResponseError = (status, body) => {
  if (typeof body?.code !== 'string') {
    return new ApiError({
      code: status >= 500 ? 'server_error' : 'unknown',
      message: `The response with status ${status} has no error code.`,
      status,
    });
  }
  const {code, message, ...details} = body;
  return new ApiError({code, message, status, details});
};

export const isConnectionError = error =>
  error?.code === 'network_error' || error?.code === 'timeout';

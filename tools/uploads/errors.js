/** An error with a stable `code`, which the screens translate. */
export class UploadError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'UploadError';
    this.code = code;
  }
}

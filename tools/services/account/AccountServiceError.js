/** A failure of the store or of a sign-in redirect; the app translates `code`. */
export class AccountServiceError extends Error {
  constructor(code, cause) {
    super(code, {cause});
    this.name = 'AccountServiceError';
    this.code = code;
  }
}

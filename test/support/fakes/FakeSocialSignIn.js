import {createHash, randomBytes, randomUUID} from 'node:crypto';

import axios from 'axios';

const createChallenge = verifier =>
  createHash('sha256').update(verifier).digest('base64url');

const followRedirect = async (url, params) => {
  const response = await axios.get(url, {
    params,
    maxRedirects: 0,
    validateStatus: status => status === 303,
  });
  return response.headers.location;
};

/**
 * Acts as the system browser: it follows the real server's redirects through
 * the stand-in for Google, and signs in there as `identity`.
 */
export class FakeSocialSignIn {
  /** Null cancels the sign-in. */
  identity = {email: `${randomUUID()}@example.com`, name: 'Studio North'};

  constructor(apiBaseUrl) {
    this.apiBaseUrl = apiBaseUrl;
  }

  authorize = async provider => {
    if (!this.identity) {
      return null;
    }
    const codeVerifier = randomBytes(32).toString('hex');
    const providerUrl = await followRedirect(
      `${this.apiBaseUrl}/auth/${provider}/authorize`,
      {
        redirect_uri: 'shutterbeam://sign-in',
        state: randomUUID(),
        code_challenge: createChallenge(codeVerifier),
        code_challenge_method: 'S256',
      },
    );
    const callbackUrl = await followRedirect(providerUrl, this.identity);
    const appUrl = new URL(await followRedirect(callbackUrl));
    return {code: appUrl.searchParams.get('code'), codeVerifier};
  };
}

import {AuthRequest} from 'expo-auth-session';

import {AccountServiceError} from './AccountServiceError';

/** Must be listed in the server's SIGN_IN_REDIRECT_URIS. */
const APP_REDIRECT_URI = 'shutterbeam://sign-in';

/**
 * The server talks to the provider and returns a code of its own, which only
 * this request's PKCE verifier can redeem.
 *
 * @returns {import('./types').SocialSignIn}
 */
export const createSocialSignIn = (
  apiBaseUrl,
  redirectUri = APP_REDIRECT_URI,
) => ({
  authorize: async provider => {
    const request = new AuthRequest({
      clientId: 'shutterbeam',
      redirectUri,
      usePKCE: true,
    });
    const result = await request.promptAsync({
      authorizationEndpoint: `${apiBaseUrl}/auth/${provider}/authorize`,
    });
    if (result.type === 'success') {
      return {code: result.params.code, codeVerifier: request.codeVerifier};
    }
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new AccountServiceError('social_sign_in_failed', result.error);
    }
    return null;
  },
});

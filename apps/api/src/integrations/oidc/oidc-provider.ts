import * as openid from 'openid-client';
import { connect } from './connect';
import type { IdentityProvider } from './identity-provider';
import type { ProviderSettings } from './provider-settings';
import { readProfile } from './read-profile';

const cancellations = ['access_denied', 'user_cancelled_authorize'];

export const createOidcProvider = (settings: ProviderSettings): IdentityProvider => ({
  id: settings.id,
  label: { en: settings.LABEL, ko: settings.LABEL_KO ?? settings.LABEL },

  async authorizationUrl({ callbackUrl, state, nonce, codeVerifier }) {
    return openid.buildAuthorizationUrl(await connect(settings), {
      ...Object.fromEntries(new URLSearchParams(settings.PARAMS)),
      ...(settings.PKCE && {
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }),
      redirect_uri: callbackUrl,
      scope: settings.SCOPES,
      state,
      nonce,
    }).href;
  },

  async identify({ callbackUrl, state, nonce, codeVerifier }, answer) {
    if (cancellations.some((error) => answer.has('error', error))) return 'cancelled';
    const provider = await connect(settings);
    const tokens = await openid.authorizationCodeGrant(provider, new URL(`${callbackUrl}?${answer}`), {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: settings.PKCE ? codeVerifier : undefined,
    });
    const claims = tokens.claims();
    if (!claims) throw new Error('The provider sent no ID token');
    const userInfo = settings.FETCH_USER_INFO
      ? await openid.fetchUserInfo(provider, tokens.access_token, claims.sub)
      : undefined;
    return {
      issuer: claims.iss,
      subject: claims.sub,
      refreshToken: tokens.refresh_token,
      ...readProfile({ ...userInfo, ...claims }, answer),
    };
  },

  async revoke(refreshToken) {
    const provider = await connect(settings);
    if (!settings.UNLINK_URL)
      return openid.tokenRevocation(provider, refreshToken, { token_type_hint: 'refresh_token' });
    const { access_token: accessToken } = await openid.refreshTokenGrant(provider, refreshToken);
    const reply = await openid.fetchProtectedResource(
      provider,
      accessToken,
      new URL(settings.UNLINK_URL),
      'POST',
    );
    if (!reply.ok) throw new Error(`Unlinking was answered with ${reply.status}`);
  },
});

import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import type { Person } from './people';

export const CLIENT_ID = 'wontak-sample';
const CLIENT_SECRET = 'sample-client-secret';
const TEAM_ID = 'SAMPLETEAM';
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** How one provider differs from the next, as its documentation has it. */
export interface Manner {
  settings(issuer: string): { LABEL: string } & Record<string, string>;
  acceptsSecret(secret: string, issuer: string): Promise<boolean>;
  idClaims(person: Person): object;
}

const isFixedSecret = async (secret: string) => secret === CLIENT_SECRET;

export const manners: Record<string, Manner> = {
  kakao: {
    settings: (issuer) => ({
      LABEL: 'Kakao',
      LABEL_KO: '카카오',
      CLIENT_SECRET,
      SCOPES: 'openid,profile_nickname',
      FETCH_USER_INFO: 'true',
      UNLINK_URL: `${issuer}/unlink`,
    }),
    acceptsSecret: isFixedSecret,
    idClaims: () => ({}),
  },
  apple: {
    settings: () => ({
      LABEL: 'Apple',
      SCOPES: 'openid email name',
      PARAMS: 'response_mode=form_post',
      PKCE: 'false',
      SIGNING_KEY: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      KEY_ID: 'SAMPLEKEY',
      TEAM_ID,
    }),
    acceptsSecret: (secret, issuer) =>
      jwtVerify(secret, signingKeys.publicKey, {
        issuer: TEAM_ID,
        subject: CLIENT_ID,
        audience: issuer,
        requiredClaims: ['iat', 'exp'],
      }).then(Boolean, () => false),
    idClaims: ({ email }) => ({ email, email_verified: 'true' }),
  },
  google: {
    settings: () => ({
      LABEL: 'Google',
      CLIENT_SECRET,
      SCOPES: 'openid email profile',
      PARAMS: 'access_type=offline',
    }),
    acceptsSecret: isFixedSecret,
    idClaims: ({ email, name }) => ({ email, email_verified: true, name }),
  },
};

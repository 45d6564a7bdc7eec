import type { SignInProvider } from '@wontak/contracts/sign-in';

/** What ties a provider's answer to the visit that asked for it. */
export interface Visit {
  callbackUrl: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProvenPerson {
  issuer: string;
  subject: string;
  email?: string;
  name?: string;
  refreshToken?: string;
}

export interface IdentityProvider extends SignInProvider {
  authorizationUrl(visit: Visit): Promise<string>;
  /** `answer` is the query or the form that came to the callback. */
  identify(visit: Visit, answer: URLSearchParams): Promise<ProvenPerson | 'cancelled'>;
  revoke(refreshToken: string): Promise<void>;
}

import { typedText, type Language, type Words } from '@wontak/contracts/common';
import { limits } from '@wontak/contracts/limits';
import type { ProvenPerson } from '../../integrations/oidc/identity-provider';

export interface Identity {
  authId: string;
  email: string | null;
  displayName: string;
}

const unnamed: Words = { ko: '투자자', en: 'Investor' };

const asDisplayName = (text = '') =>
  typedText(Infinity).parse(text.normalize().trim().slice(0, limits.displayNameCharacters));

const nameInAddress = (email = '') => asDisplayName(email.split('@')[0]);

export const emailIdentity = (email: string): Identity => ({
  authId: `email:${email}`,
  email,
  displayName: nameInAddress(email),
});

export const providerIdentity = (
  { issuer, subject, email, name }: ProvenPerson,
  language: Language,
): Identity => ({
  authId: `oidc:${issuer} ${subject}`,
  email: email ?? null,
  displayName: asDisplayName(name) || nameInAddress(email) || unnamed[language],
});

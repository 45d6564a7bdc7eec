import { z } from 'zod';
import { Language } from './common';
import { InviteOutcome, TypedInviteCode } from './invites';
import { defineRoute } from './route';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const Email = z.string().normalize('NFKC').trim().toLowerCase().max(254).pipe(z.email());

/** Codes are pasted with spaces or hyphens, or typed in full-width digits. */
export const SignInCode = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`));

/** `invite` is there when the sign-in came with an invite code. */
export const Admission = z.object({ token: z.string(), invite: InviteOutcome.optional() });
export type Admission = z.infer<typeof Admission>;

export const startEmailSignIn = defineRoute({
  method: 'POST',
  path: '/auth/email/start',
  access: 'public',
  body: z.object({ email: Email }),
  reply: z.object({ expiresInMinutes: z.number() }),
});

export const verifyEmailSignIn = defineRoute({
  method: 'POST',
  path: '/auth/email/verify',
  access: 'public',
  body: z.object({ email: Email, code: SignInCode, inviteCode: TypedInviteCode.nullish() }),
  reply: Admission,
});

export const SignInProvider = z.object({ id: z.string(), label: z.record(Language, z.string()) });
export type SignInProvider = z.infer<typeof SignInProvider>;

export const listSignInProviders = defineRoute({
  method: 'GET',
  path: '/auth/providers',
  access: 'public',
  reply: z.array(SignInProvider),
});

export const SocialFailure = z.enum(['cancelled', 'providerFailed', 'tookTooLong']);
export type SocialFailure = z.infer<typeof SocialFailure>;

/** The query with which the browser comes back to `returnTo`. */
export type SocialReturn = { code: string } | { failure: SocialFailure };

/** The app keeps `verifier` to itself, and opens `url` in a browser. */
export const startSocialSignIn = defineRoute({
  method: 'POST',
  path: '/auth/social/start',
  access: 'public',
  body: z.object({ provider: z.string(), returnTo: z.string() }),
  reply: z.object({ url: z.string(), verifier: z.string() }),
});

export const finishSocialSignIn = defineRoute({
  method: 'POST',
  path: '/auth/social/finish',
  access: 'public',
  body: z.object({ code: z.string(), verifier: z.string(), inviteCode: TypedInviteCode.nullish() }),
  reply: Admission,
});

export const signOut = defineRoute({ method: 'POST', path: '/auth/sign-out', access: 'beforeConsent' });

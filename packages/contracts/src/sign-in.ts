import { z } from 'zod';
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
  body: z.object({ email: Email, code: SignInCode }),
  reply: z.object({ token: z.string() }),
});

export const signOut = defineRoute({ method: 'POST', path: '/auth/sign-out', access: 'beforeConsent' });

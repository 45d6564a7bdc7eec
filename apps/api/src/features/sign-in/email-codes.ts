import type { Language } from '@wontak/contracts/common';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@wontak/contracts/sign-in';
import { DAY_MS, MINUTE_MS } from '@wontak/rules/seoul';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { signInCodes } from '../../db/schema/sign-in';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import { refusesAddress, type MailError, type Mailer } from '../../integrations/smtp/mailer';
import type { Secrets } from '../../secrets';
import { codeMail } from './code-mail';
import { addressRefused, deadCode, mailUnavailable, wrongCode } from './refusals';

const MAX_ATTEMPTS = 5;

// A new code brings new attempts, so sends are limited too.
const sendLimits: RateLimit[] = [
  { name: 'code sends in a burst', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'code sends in a day', max: 20, windowMs: DAY_MS },
];

const hashesOf = (secrets: Secrets, email: string, code: string) => ({
  emailHash: secrets.keyedHash('sign-in address', email),
  codeHash: secrets.keyedHash('sign-in code', `${email} ${code}`),
});

export async function sendCode(deps: Core & { mailer: Mailer }, email: string, language: Language) {
  const { db, clock, secrets, mailer, log } = deps;
  for (const limit of sendLimits) await enforceRateLimit(deps, limit, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_CODE_MINUTES * MINUTE_MS);
  const row = { ...hashesOf(secrets, email, code), attempts: 0, expiresAt };
  await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  await mailer.send({ to: email, ...codeMail[language](code) }).catch((error: MailError) => {
    const isTypo = refusesAddress(error);
    // A mail server's own message may quote the address.
    log[isTypo ? 'warn' : 'error'](
      { code: error.code, responseCode: error.responseCode },
      'sign-in mail was not sent',
    );
    throw isTypo ? addressRefused() : mailUnavailable();
  });
}

/** Spends the code and runs `signIn` in one transaction, so that a refusal there leaves the code usable. */
export async function redeemCode<Result>(
  { db, clock, secrets }: Core,
  { email, code }: { email: string; code: string },
  signIn: (transaction: Queryable) => Promise<Result>,
) {
  const { emailHash, codeHash } = hashesOf(secrets, email, code);
  const sentToAddress = eq(signInCodes.emailHash, emailHash);

  // Counted in one statement, so that parallel guesses cannot exceed the limit.
  const [stored] = await db
    .update(signInCodes)
    .set({ attempts: sql`${signInCodes.attempts} + 1` })
    .where(and(sentToAddress, lt(signInCodes.attempts, MAX_ATTEMPTS), gt(signInCodes.expiresAt, clock.now())))
    .returning();
  if (!stored) throw deadCode();
  const triesLeft = MAX_ATTEMPTS - stored.attempts;
  if (stored.codeHash !== codeHash) throw triesLeft > 0 ? wrongCode({ triesLeft }) : deadCode();

  return db.transaction(async (transaction) => {
    const spent = await transaction
      .delete(signInCodes)
      .where(and(sentToAddress, eq(signInCodes.codeHash, codeHash)));
    if (!spent.rowCount) throw deadCode();
    return signIn(transaction);
  });
}

export async function forgetExpiredCodes({ db, clock }: Core) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}

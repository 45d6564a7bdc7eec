import type { Queryable } from '../../db/connect';
import { signUpMarks } from '../../db/schema/sign-in';
import type { Secrets } from '../../secrets';
import type { Identity } from './identity';

/** One spelling for all the addresses that reach the same inbox. */
function mailboxOf(email: string) {
  const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Notes that this identity and its mailbox have signed up, and tells whether either had before. */
export async function markSignUp(db: Queryable, secrets: Secrets, { authId, email }: Identity) {
  const marks = [authId, ...(email ? [mailboxOf(email)] : [])].map((known) => ({
    hash: secrets.keyedHash('sign-up mark', known),
  }));
  const { rowCount } = await db.insert(signUpMarks).values(marks).onConflictDoNothing();
  return { joinedBefore: rowCount !== marks.length };
}

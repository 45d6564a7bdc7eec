import { Email } from '@wontak/contracts/sign-in';
import { z } from 'zod';

const optionalText = z.string().optional().catch(undefined);

const Claims = z.object({
  email: Email.optional().catch(undefined),
  // A provider that leaves this out sends only verified addresses.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(true).catch(false),
  name: optionalText,
  nickname: optionalText,
});

const PostedUser = z.object({ name: z.object({ firstName: optionalText, lastName: optionalText }) });

/** A form post may carry the name, once and unsigned. Nothing else is taken from there. */
function postedName(answer: URLSearchParams) {
  try {
    const { firstName = '', lastName = '' } = PostedUser.parse(JSON.parse(answer.get('user') ?? '')).name;
    return /[가-힣]/.test(lastName) ? lastName + firstName : `${firstName} ${lastName}`;
  } catch {
    return undefined;
  }
}

export function readProfile(claims: object, answer: URLSearchParams) {
  const { email, email_verified: verified, name, nickname } = Claims.parse(claims);
  return { email: verified ? email : undefined, name: name || nickname || postedName(answer) };
}

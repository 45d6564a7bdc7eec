import type { Language } from '@wontak/contracts/common';
import { randomUUID } from 'node:crypto';

export interface Person {
  subject: string;
  email?: string;
  name?: string;
  /** Laid over the ID token's own. */
  claims?: object;
}

export function newcomer(language: Language): Person {
  const subject = randomUUID();
  return {
    subject,
    email: `new.${subject.slice(0, 8)}@example.com`,
    name: { ko: '새내기', en: 'Newcomer' }[language],
  };
}

export const sampleInvestor = (language: Language): Person => ({
  subject: 'sample-investor',
  email: 'investor@example.com',
  name: { ko: '김서연', en: 'Seoyeon' }[language],
});

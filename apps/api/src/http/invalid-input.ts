import type { Language } from '@wontak/contracts/common';
import type { z } from 'zod';
import { Refusal } from './refusal';

type Words = Record<Language, string>;
type Issue = z.core.$ZodIssue;

/** By Zod's name for a type or a format. */
const expectations: Record<string, Words> = {
  string: { ko: '글자로 입력해 주세요.', en: 'Must be text.' },
  number: { ko: '숫자로 입력해 주세요.', en: 'Must be a number.' },
  int: { ko: '정수로 입력해 주세요.', en: 'Must be a whole number.' },
  boolean: { ko: 'true 또는 false여야 해요.', en: 'Must be true or false.' },
  array: { ko: '목록이어야 해요.', en: 'Must be a list.' },
  object: { ko: 'JSON 객체여야 해요.', en: 'Must be a JSON object.' },
  uuid: { ko: 'UUID 형식이어야 해요.', en: 'Must be a UUID.' },
  email: { ko: '이메일 주소를 확인해 주세요.', en: 'Check the e-mail address.' },
  datetime: { ko: '2027-01-31T09:00:00Z처럼 입력해 주세요.', en: 'Write it like 2027-01-31T09:00:00Z.' },
};

const symbolForm = { ko: '005930이나 AAPL처럼 입력해 주세요.', en: 'Write it like 005930 or AAPL.' };

/** By field, since a pattern tells a reader nothing. */
const patterns: Record<string, Words> = {
  symbol: symbolForm,
  symbols: symbolForm,
  month: { ko: '2027-01처럼 입력해 주세요.', en: 'Write it like 2027-01.' },
  code: { ko: '메일로 받은 숫자를 그대로 입력해 주세요.', en: 'Enter the digits from the e-mail.' },
};

const missing = { ko: '값을 입력해 주세요.', en: 'A value is needed.' };
const malformed = {
  ko: '형식이 맞지 않아요. 값을 확인해 주세요.',
  en: 'Not in the right form. Check the value.',
};

const units: Record<string, Words> = {
  string: { ko: '자', en: ' characters' },
  array: { ko: '개', en: ' items' },
};

function bound(side: Words, limit: number | bigint, origin: string): Words {
  const { ko = '', en = '' } = units[origin] ?? {};
  return { ko: `${limit}${ko} ${side.ko} 해요.`, en: `Must be ${side.en} ${limit}${en}.` };
}

function explain(issue: Issue): Words | undefined {
  switch (issue.code) {
    case 'invalid_type':
      return expectations[issue.expected];
    case 'invalid_format':
      return (
        expectations[issue.format] ?? patterns[issue.path.findLast((key) => typeof key === 'string') ?? '']
      );
    case 'invalid_value':
      return {
        ko: `${issue.values.join(', ')} 중 하나여야 해요.`,
        en: `Must be one of ${issue.values.join(', ')}.`,
      };
    case 'too_big':
      return bound({ ko: '이하여야', en: 'at most' }, issue.maximum, issue.origin);
    case 'too_small':
      return bound({ ko: '이상이어야', en: 'at least' }, issue.minimum, issue.origin);
  }
}

/** Names the field and what it should hold. It never repeats the value, which may be a key or very long. */
export function invalidInput(issue: Issue, given: unknown) {
  const field = issue.path.join('.');
  const value = issue.path.reduce<unknown>((part, key) => Object(part)[key], given);
  const words = (value ?? '') === '' ? missing : (explain(issue) ?? malformed);
  return new Refusal(400, 'invalid', (language) => `${field || 'body'}: ${words[language]}`, { field });
}

import type { BrokerId, BrokerKey } from '@wontak/contracts/brokers';
import type { Words } from '@wontak/contracts/common';

export type KeyField = keyof BrokerKey;
type Reading = { value: string } | { problem: Words };

/** KIS has no call that lists a key's accounts. */
export const keyFields: Record<BrokerId, KeyField[]> = {
  kis: ['appKey', 'appSecret', 'accountNumber'],
  toss: ['appKey', 'appSecret'],
};

const INVISIBLE = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;
const QUOTES = /["'`‘’“”]/g;
const LABEL = /^\s*(\w+_)?(app|client|앱)[ _-]?(key|secret|id|키|시크릿)(\s*[:=]|\s)/i;
const STOCK_ACCOUNT_CODE = '01';

function readKeyPart(pasted: string): Reading {
  const value = pasted.replace(QUOTES, '').replace(LABEL, '').replace(INVISIBLE, '').replace(/[,;]$/, '');
  if (!value)
    return { problem: { ko: '증권사에서 받은 값을 붙여 넣어 주세요.', en: 'Paste it from your broker.' } };
  if (/^[!-~]+$/.test(value) && !/\*{3}|\.{3}/.test(value)) return { value };
  return {
    problem: {
      ko: '가려진 글자나 키에 없는 문자가 섞여 있어요. 증권사의 복사 버튼으로 다시 복사해 주세요.',
      en: "This has masked or stray characters. Copy it again with your broker's copy button.",
    },
  };
}

function readAccountNumber(pasted: string): Reading {
  const digits = pasted.replace(/\D/g, '');
  if (digits.length === 8) return { value: digits + STOCK_ACCOUNT_CODE };
  if (digits.length === 10) return { value: digits };
  return {
    problem: {
      ko: '계좌번호는 12345678-01처럼 숫자 8자리와 2자리예요.',
      en: 'An account number has 8 digits and then 2, as in 12345678-01.',
    },
  };
}

/** Drops what copying brings along, such as a label, quotes and line breaks. */
export const readKeyField = (field: KeyField, pasted = '') =>
  (field === 'accountNumber' ? readAccountNumber : readKeyPart)(pasted.normalize('NFKC'));

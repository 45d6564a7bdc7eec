import type { LinkFault } from '@wontak/contracts/brokers';
import type { Words } from '@wontak/contracts/common';
import { limits } from '@wontak/contracts/limits';
import type { KeyField } from '@wontak/rules/broker-key';
import { formatNumber } from '@wontak/rules/format-number';
import { defineRefusal, Refusal } from '../../http/refusal';

/** `field` is where a form shows the words. */
export const faults: Record<LinkFault, Words & { field?: KeyField; status?: 429 | 503 }> = {
  wrong_key: {
    field: 'appKey',
    ko: '증권사에 없는 앱 키예요. 빠짐없이 복사했는지, 만료되지 않았는지 확인해 주세요.',
    en: 'The broker does not know this app key. Check that it is complete and has not expired.',
  },
  wrong_secret: {
    field: 'appSecret',
    ko: '앱 키와 맞지 않는 시크릿이에요. 끝까지 복사했는지 확인해 주세요.',
    en: 'This secret does not belong to the app key. Check that you copied all of it.',
  },
  wrong_key_or_secret: {
    field: 'appSecret',
    ko: '증권사가 이 키와 시크릿을 받아 주지 않아요. 잘못 복사했거나 만료됐을 수 있어요.',
    en: 'The broker refuses this key and secret. They may be miscopied or have expired.',
  },
  paper_key: {
    field: 'appKey',
    ko: '모의투자용 키예요. 실전투자 계좌의 키를 입력해 주세요.',
    en: 'This key is for paper trading. Enter the key of a live account.',
  },
  wrong_account: {
    field: 'accountNumber',
    ko: '이 키로 조회할 수 없는 계좌번호예요. 키를 발급받은 계좌가 맞는지 확인해 주세요.',
    en: 'The key does not open this account number. Check which account it was issued for.',
  },
  no_account: {
    ko: '이 키로 조회할 수 있는 주식 계좌가 없어요. 해지됐거나 휴면 상태인지 확인해 주세요.',
    en: 'The broker finds no stock account for this key. It may be closed or dormant.',
  },
  blocked_address: {
    ko: '증권사가 원탁 서버의 접속을 막았어요. 허용 IP에 원탁 서버 주소를 추가해 주세요.',
    en: "The broker blocked Wontak's server. Add its address to your allowed IPs.",
  },
  broker_busy: {
    status: 429,
    ko: '증권사가 잠시 요청을 제한하고 있어요. 1분 뒤에 다시 시도해 주세요.',
    en: 'The broker is limiting requests. Try again in a minute.',
  },
  broker_unavailable: {
    status: 503,
    ko: '증권사에서 잔고를 받지 못했어요. 점검 중일 수 있으니 잠시 후 다시 시도해 주세요.',
    en: 'The broker did not send the balance. It may be under maintenance, so try again shortly.',
  },
  too_many_holdings: {
    ko: `이 계좌를 더하면 보유 종목이 한도인 ${formatNumber(limits.holdings)}개를 넘어요. 다른 종목을 먼저 정리해 주세요.`,
    en: `This account would take the portfolio past its limit of ${formatNumber(limits.holdings)} rows. Remove some first.`,
  },
};

export function refusalFor(fault: LinkFault) {
  const { status = 400, field, ...words } = faults[fault];
  return new Refusal(status, fault, (language) => words[language], field && { field });
}

export const alreadyLinked = defineRefusal<{ linkId: string }>(400, 'already_linked', {
  ko: '이미 연결한 계좌예요.',
  en: 'This account is already linked.',
});

export const otherAccount = defineRefusal<{ field: KeyField }>(400, 'other_account', {
  ko: '다른 계좌의 키예요. 연결한 계좌의 키를 입력해 주세요.',
  en: 'This key is for another account. Enter a key of the linked one.',
});

export const keyInUse = defineRefusal(429, 'sync_running', {
  ko: '이미 동기화하고 있어요. 잠시 후 다시 확인해 주세요.',
  en: 'A sync is already running. Check again shortly.',
});

export const notesTooLong = defineRefusal<{ name: string }>(400, 'notes_too_long', {
  ko: ({ name }) =>
    `${name} 메모를 합치면 ${limits.noteCharacters}자가 넘어요. 메모를 줄이거나 선택에서 빼 주세요.`,
  en: ({ name }) =>
    `Together the notes on ${name} pass ${limits.noteCharacters} characters. Shorten one, or untick it.`,
});

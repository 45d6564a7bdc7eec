import type { Alert, AlertDetail } from '@wontak/contracts/alerts';
import type { Currency, Language } from '@wontak/contracts/common';
import { brokerNames } from '@wontak/rules/brokers';
import { conditionInWords, formatConditionValue } from '@wontak/rules/conditions';
import { formatDay } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { addDays } from '@wontak/rules/seoul';

interface Reading {
  name: string;
  currency: Currency;
  language: Language;
  today: string;
}

type AlertText = Pick<Alert, 'message' | 'explanation'>;
type Wording<Type> = (detail: Extract<AlertDetail, { type: Type }>, reading: Reading) => AlertText;

const price: Wording<'price'> = (detail, { name, currency, language }) => {
  const level = formatMoney(detail.level, currency, language);
  const then = formatMoney(detail.price, currency, language);
  const messages = {
    above: { ko: `${name} ${level} 위로 올랐어요`, en: `${name} rose above ${level}` },
    below: { ko: `${name} ${level} 아래로 내렸어요`, en: `${name} fell below ${level}` },
    at: { ko: `${name} ${level}에 닿았어요`, en: `${name} reached ${level}` },
  };
  return {
    message: messages[then === level ? 'at' : detail.direction][language],
    explanation: { ko: `당시 주가 ${then}`, en: `The price was ${then}` }[language],
  };
};

const dividend: Wording<'dividend'> = ({ exDate, amount }, { name, currency, language, today }) => {
  const day = formatDay(exDate, language);
  const perShare = amount && formatMoney(Number(amount), currency, language);
  // An alert that is read days later must not still say "tomorrow".
  const message =
    exDate === addDays(today, 1)
      ? { ko: `내일은 ${name} 배당락일이에요`, en: `${name} goes ex-dividend tomorrow, ${day}` }
      : { ko: `${name} 배당락일은 ${day}이에요`, en: `${name} has its ex-dividend date on ${day}` };
  const explanation = perShare
    ? { ko: `주당 ${perShare} (세전)`, en: `${perShare} a share, before tax` }
    : { ko: '배당금은 아직 정해지지 않았어요', en: 'The amount is not declared yet' };
  return { message: message[language], explanation: explanation[language] };
};

const condition: Wording<'condition'> = (detail, { name, language }) => {
  const stated = conditionInWords(detail.condition, language);
  const actual = formatConditionValue(detail.condition, detail.value, language);
  return {
    ko: {
      message: `${name} 판단을 다시 살펴볼 때예요`,
      explanation: `‘${stated}’ 조건이 충족됐어요 (실제 ${actual})`,
    },
    en: { message: `${name}: a “wrong if” condition was met`, explanation: `“${stated}” (it was ${actual})` },
  }[language];
};

const sync: Wording<'sync'> = ({ broker }, { language }) =>
  ({
    ko: {
      message: `${brokerNames[broker].ko} 계좌를 동기화하지 못했어요`,
      explanation: '보유 종목은 그대로예요. 연결을 확인해 주세요.',
    },
    en: {
      message: `Sync with ${brokerNames[broker].en} failed`,
      explanation: 'Your holdings are unchanged. Please check the link.',
    },
  })[language];

export function alertInWords(detail: AlertDetail, reading: Reading) {
  if (detail.type === 'price') return price(detail, reading);
  if (detail.type === 'dividend') return dividend(detail, reading);
  return detail.type === 'condition' ? condition(detail, reading) : sync(detail, reading);
}

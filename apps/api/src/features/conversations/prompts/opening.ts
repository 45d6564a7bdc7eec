import type { CitedText } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import { judgmentWords } from '@wontak/rules/cast';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import { latestQuestion, type Briefing } from './briefing';
import { withParticle } from './particles';
import { joinLines, shorten } from './quote';

const QUOTED_QUESTION_LENGTH = 80;

interface Opening {
  name: string;
  price: string;
  halted: boolean;
  lastJudgment?: string;
  question?: string;
}

const sentences: Record<Language, (opening: Opening) => (string | undefined)[]> = {
  ko: ({ name, price, halted, lastJudgment, question }) => [
    `${name} 토론을 시작할게요.`,
    `${halted ? '거래정지 중이고, 마지막 주가는' : '현재가는'} ${withParticle(price, '이에요/예요')}.`,
    lastJudgment && `지난번 결론은 ‘${lastJudgment}’이었는데, 지금도 그런지 따져 볼게요.`,
    question
      ? `${withParticle(`“${question}”`, '이라/라')}는 질문은 결론에서 다룰게요.`
      : '위험, 추세, 실적 순서로 들어 볼게요.',
  ],
  en: ({ name, price, halted, lastJudgment, question }) => [
    halted
      ? `On the table today is ${name}, halted at a last price of ${price}.`
      : `On the table today is ${name}, at a price of ${price}.`,
    lastJudgment && `Last time we concluded ${lastJudgment}, so let's see if that still stands.`,
    question
      ? `You asked, “${question}” and I'll come back to that in the conclusion.`
      : "We'll hear risk first, then trend, then earnings.",
  ],
};

/** Composed in code, so that it is on the screen before the model has answered. */
export function composeOpening(briefing: Briefing): CitedText {
  const { sheet, language } = briefing;
  const question = latestQuestion(briefing);
  const opening = {
    name: stockName(sheet.stock, language),
    price: formatMoney(sheet.quote.price, sheet.quote.currency, language),
    halted: sheet.stock.flags.includes('halted'),
    lastJudgment: sheet.previous ? judgmentWords[sheet.previous.judgment][language] : undefined,
    question: question && shorten(question.text, QUOTED_QUESTION_LENGTH),
  };
  const text = joinLines(sentences[language](opening), ' ');
  const start = text.indexOf(opening.price);
  return { text, citations: [{ kind: 'fact', factId: 'price', start, end: start + opening.price.length }] };
}

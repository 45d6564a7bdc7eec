import { prechatPrompt } from '@wontak/api/features/conversations/prompts/prechat';
import { buildStockSheet } from '@wontak/api/features/conversations/sheet/stock-sheet';
import { gateFor } from '@wontak/api/features/conversations/gate-for';
import { Language } from '@wontak/contracts/common';
import { Judgment } from '@wontak/contracts/facts';
import { cast } from '@wontak/rules/cast';
import { beforeAll, describe, expect, test } from 'vitest';
import { runTrial } from '../../bench/eval/trial';
import { sampleStocks } from '../../dev/kis/catalog';
import { composeReply } from '../../dev/model/compose';
import { readTask } from '../../dev/model/read-prompt';
import { stackForFile } from '../support/file-stack';
import { samplePortfolios } from '../support/sample-portfolios';
import { portfolioOfSample, sampleSheets } from '../support/sample-sheets';

const stack = await stackForFile();

const questions = {
  ko: {
    '가장 큰 위험은?': /^위험은/,
    '실적은 어때요?': /^실적은.*14\.1%/,
    '비싼 편인가요?': /^가격은.*PER/,
    '차트는 어때요?': /^주가 흐름은/,
    '외국인은 사고 있나요?': /^수급은/,
    '배당 많이 주나요?': /^배당은/,
    '제 비중이 너무 큰가요?': /58\.3%/,
    '무슨 뉴스가 있나요?': /신제품 양산/,
    'PER이 뭐예요?': /^PER은 주가가 주당순이익의.*15\.0배예요/,
    '팔까요?': /살펴볼 요인/,
    '내일 오를까요?': /알 수 없지만/,
    '점심 메뉴 골라 줘': /자료에 있는 것만/,
  },
  en: {
    'What is the biggest risk?': /^The risks/,
    'How are earnings?': /^Earnings.*14\.1%/,
    'Is it expensive?': /^The shares.*PER/,
    'How is the trend?': /^The trend/,
    'Are foreigners buying?': /^Big investors/,
    'Does it pay a dividend?': /dividend yield/,
    'Is my position too big?': /58\.3%/,
    'Any news?': /headline/,
    'What does RSI mean?': /gains against losses.*59\.1/,
    'Should I sell?': /factor to consider/,
    'Will it go up?': /^Nobody knows/,
    'Pick my lunch': /can only answer/,
  },
};

const replyTo = ({ messages }) => composeReply(messages, readTask(messages));
const answerTo = (text, briefing) =>
  replyTo(prechatPrompt({ ...briefing, prechat: [{ speaker: 'user', text }] }));
const sentencesOf = (text) => text.split(/(?<=[.?]) /);

/** Keeps the replies as they were written, since the engine would hide a withheld or repeated sentence. */
async function debate(briefing) {
  const replies = [];
  const model = {
    async stream(prompt, { onText }) {
      replies.push(replyTo(prompt));
      onText(replies.at(-1));
    },
  };
  const trial = await runTrial(model, briefing);
  return { ...trial, briefing, turns: replies.slice(0, 9), card: JSON.parse(replies.at(-1)) };
}

const subjects = Object.entries(sampleSheets).map(([name, sheet]) => ({
  sheet,
  portfolio: portfolioOfSample(name),
}));
beforeAll(async () => {
  const portfolio = samplePortfolios.spread;
  for (const { symbol } of sampleStocks)
    subjects.push({ sheet: await buildStockSheet(stack.api.services, { symbol, portfolio }), portfolio });
}, 180_000);

describe.for(Language.options)('in %s, over every sample stock', (language) => {
  const asked = Object.keys(questions[language]);
  const debates = [];
  beforeAll(async () => {
    for (const [index, subject] of subjects.entries()) {
      const prechat = [{ speaker: 'user', text: asked[index % asked.length] }];
      debates.push(await debate({ ...subject, language, prechat }));
    }
  });

  test('the gate withholds nothing that the stand-in says', () => {
    const withheld = debates.flatMap(({ briefing, turns, card }, index) => {
      const gate = gateFor(briefing);
      const answers = asked
        .filter((_, place) => (place + index) % 3 === 0)
        .map((question) => answerTo(question, briefing));
      return [...turns, card.summary, ...card.reasons, card.extraCondition ?? '', ...answers]
        .flatMap((text) => gate.check(text).withheld)
        .map(({ sentence, reason }) => `${briefing.sheet.stock.symbol} ${reason}: ${sentence}`);
    });
    expect(withheld).toEqual([]);
    expect(debates.flatMap(({ failure }) => failure ?? [])).toEqual([]);
  });

  test('a turn has two to four sentences, names whom it answers, and repeats nothing', () => {
    for (const { turns, messages } of debates) {
      for (const turn of turns) expect([2, 3, 4], turn).toContain(sentencesOf(turn).length);
      const sentences = turns.flatMap(sentencesOf);
      expect(sentences).toEqual([...new Set(sentences)]);
      for (const { text, answers } of messages.slice(4)) expect(text).toContain(cast[answers][language].name);
    }
  });

  test('all three judgments are common, and none goes against two analysts', () => {
    for (const judgment of Judgment.options) {
      const reached = debates.filter(({ card }) => card.judgment === judgment);
      expect(reached.length / debates.length).toBeGreaterThan(0.1);
    }
    for (const { card } of debates.filter(({ card }) => card.judgment !== 'neutral')) {
      const opposed = Object.values(card.stances).filter(
        (stance) => ![card.judgment, 'neutral'].includes(stance),
      );
      expect(opposed.length).toBeLessThan(2);
    }
  });

  test.for(Object.entries(questions[language]))(
    'pre-chat answers "%s" on its topic',
    ([question, answer]) => {
      const briefing = {
        sheet: sampleSheets.heldHeavily,
        portfolio: portfolioOfSample('heldHeavily'),
        language,
      };
      expect(answerTo(question, briefing)).toMatch(answer);
    },
  );
});

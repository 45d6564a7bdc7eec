import { portfolioReport } from '@wontak/api/features/analyses/portfolio-report';
import { stockReport } from '@wontak/api/features/analyses/stock-report';
import { writeReport } from '@wontak/api/features/analyses/write-report';
import { computeSheet } from '@wontak/api/features/conversations/sheet/compute-sheet';
import { conditionMenu } from '@wontak/api/features/conversations/sheet/condition-menu';
import { Language } from '@wontak/contracts/common';
import { marketCurrency, toSnapshot } from '@wontak/rules/weights';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleStocks } from '../../dev/kis/catalog';
import { composeReply } from '../../dev/model/compose';
import { readTask } from '../../dev/model/read-prompt';
import { sampleEvidence, sampleNow } from '../support/sample-evidence';
import { portfolioOfSample, sampleSheets } from '../support/sample-sheets';

const sampled = new Set(Object.values(sampleSheets).map(({ stock }) => stock.symbol));
const companies = sampleStocks.filter(({ kind, symbol }) => kind === 'common' && !sampled.has(symbol));
const peerResults = [sampleSheets.strong, sampleSheets.weak, sampleSheets.lossMaker, undefined];

const stockReports = Object.entries(sampleSheets).flatMap(([name, sheet], place) => {
  const peers = peerResults.map((statements, index) => ({
    ...companies[(place * 11 + index) % companies.length],
    marketCap: (index + 2) * 1e12,
    per: 6.3 + 7 * index,
    pbr: 0.7 + index,
    statements,
  }));
  return [peers, []].map((some) => ({ sheet: stockReport(sheet, some), portfolio: portfolioOfSample(name) }));
});

const notes = [
  '',
  '',
  '전세 보증금',
  '매달 모으는 중',
  '업황 회복까지',
  '배당용',
  '은퇴까지',
  '8만 원 되면 팔기',
];
const lot = fc.record({
  stock: fc.constantFrom(...sampleStocks),
  shares: fc.constantFrom(1, 3, 10, 40),
  cost: fc.integer({ min: 40, max: 160 }),
  note: fc.constantFrom(...notes),
});
const accounts = fc.record({
  lots: fc.array(lot, { minLength: 1, maxLength: 14, size: 'max' }),
  krw: fc.constantFrom('0', '200000', '1500000', '30000000'),
  state: fc.constantFrom('met', 'watching', undefined),
  condition: fc.constantFrom(...conditionMenu(sampleSheets.strong), ...conditionMenu(sampleSheets.us)),
});

const portfolioReports = fc
  .sample(accounts, { seed: 8, numRuns: 80 })
  .map(({ lots, krw, state, condition }) => {
    const scale = ({ market }) => (market === 'US' ? 1 : 1000);
    const holdings = lots.map(({ stock, shares, cost, note }) => ({
      ...stock,
      currency: marketCurrency[stock.market],
      quantity: `${shares}`,
      avgCost: `${cost * scale(stock)}`,
      note,
    }));
    const prices = new Map(holdings.map((stock) => [stock.symbol, { price: 100 * scale(stock) }]));
    const portfolio = toSnapshot({ holdings, cash: { krw, usd: '0' }, prices, usdKrw: 1400 }, sampleNow);
    const judged = { stock: holdings[0], judgment: 'positive', conditions: [{ ...condition, state }] };
    const sheet = portfolioReport({
      snapshot: portfolio,
      rate: { rate: 1400, asOf: sampleNow.toISOString() },
      funds: new Set(holdings.filter(({ kind }) => kind === 'etf').map(({ symbol }) => symbol)),
      judgments: state ? [judged] : [],
    });
    return { sheet, portfolio };
  });

/** The sentences that the stand-in wrote and the reader did not get. */
async function lostFrom(briefing) {
  const written = [];
  const shown = [];
  const model = {
    async stream({ messages }, { onText }) {
      written.push(composeReply(messages, readTask(messages)));
      onText(written.at(-1));
    },
  };
  const run = { signal: new AbortController().signal, tally: {}, send() {}, say: (said) => shown.push(said) };
  const summary = await writeReport(model, briefing, run).catch(() => []);
  expect(written).not.toEqual([]);
  const text = [...shown, ...summary].map((each) => each.text).join(' ');
  return written.flatMap((reply) => reply.split(/(?<=\.) /)).filter((sentence) => !text.includes(sentence));
}

test.for(Language.options)(
  "in %s, the gate withholds nothing from the stand-in's reports",
  async (language) => {
    const lost = [];
    for (const subject of [...stockReports, ...portfolioReports])
      lost.push(...(await lostFrom({ ...subject, language, prechat: [] })));
    expect([...new Set(lost)]).toEqual([]);
  },
);

test('a company with no statements, ratios or peers gets only the sections that its prices can fill', () => {
  const evidence = { ...sampleEvidence(), statements: undefined, keyFigures: undefined, peers: [] };
  const sheet = stockReport(
    computeSheet(evidence, { now: sampleNow, portfolio: portfolioOfSample('strong') }),
    [],
  );
  expect(sheet.outline.sections.map(({ name }) => name)).toEqual(['performance', 'risks']);
  expect(sheet.gaps).toEqual(['statements', 'valuation', 'peers']);
});

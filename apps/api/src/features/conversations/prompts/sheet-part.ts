import type { Language, Words } from '@wontak/contracts/common';
import type { Fact, FactSheet, Headline } from '@wontak/contracts/facts';
import type { Stock, StockFlag } from '@wontak/contracts/market';
import { factLabel, factPeriod, factsByGroup, formatFact, gapWords, groupWords } from '@wontak/rules/facts';
import { formatMoment } from '@wontak/rules/format-date';
import { stockName } from '@wontak/rules/stock-name';
import { memoize, oncePer } from '../../../lib/memoize';
import { inert, joinLines, quote, section } from './quote';

const NAME_LENGTH = 80;
const HEADLINE_LENGTH = 150;

const noBusiness = 'It has no earnings, debt or PER of its own, and their absence is no fault.';

const shareClasses: Record<Stock['kind'], string> = {
  common: 'Ordinary voting shares.',
  preferred:
    "Not the common stock. It has its own price and no vote; the statements are the whole company's.",
  reit: 'A property trust. Rent, payouts and interest rates matter more than growth.',
  etf: `A fund that holds a basket. ${noBusiness}`,
  etn: `A note that tracks an index and depends on its issuer's credit. ${noBusiness}`,
  fund: `A listed fund. ${noBusiness}`,
};

const flagMeanings: Record<StockFlag, string> = {
  halted:
    'Trading is suspended. The price is the last one before the halt, and trend signals are out of date.',
  administrative: 'The exchange has put it under supervision (관리종목), which can end in delisting.',
  warning: 'The exchange has issued a warning about unusual trading.',
  delisting: 'It is being delisted.',
};

function subject({ stock, quote: price, index, previous, asOf }: FactSheet, language: Language) {
  const now = `Now: ${formatMoment(asOf, language, { withYear: true })}, Seoul time`;
  if (!stock) return section('subject', ["The reader's whole portfolio.", now]);
  return section('subject', [
    `Name: ${quote(stockName(stock, language), NAME_LENGTH)}`,
    `Symbol: ${stock.symbol} on ${stock.exchange}. Discuss this listing, and no other with a similar name.`,
    `Share class: ${stock.kind}. ${shareClasses[stock.kind]}`,
    stock.sector && `Sector: ${quote(stock.sector, NAME_LENGTH)}`,
    index && `Index: ${index.code}`,
    ...stock.flags.map((flag) => `Flag: ${flag}. ${flagMeanings[flag]}`),
    now,
    price && `Trading session: ${price.session}`,
    previous && `Last debate: ${previous.judgment}, on ${formatMoment(previous.at, language)}`,
  ]);
}

/** Unless its own line says so, a model takes growth to be on the previous quarter, and reads past a flow's minus. */
function caution({ metric, value }: Fact): Words | undefined {
  if (metric.endsWith('Growth')) return { ko: '전년 동기 대비', en: 'from a year earlier' };
  if (metric.endsWith('Flow') && value < 0) return { ko: '순매도', en: 'net selling' };
}

function factLine(fact: Fact, language: Language) {
  // Only a subject's name is someone else's text.
  const label = fact.subject ? inert(factLabel(fact, language), NAME_LENGTH) : factLabel(fact, language);
  // A time on every line would cost many tokens and tell the model nothing.
  const period = fact.metric === 'price' || fact.period.kind === 'quarter' ? factPeriod(fact, language) : '';
  const remark = caution(fact)?.[language] ?? (!label.includes(period) && period);
  return `- ${label}: ${formatFact(fact, language)}${remark ? ` (${remark})` : ''}`;
}

const headlineLine = ({ title, outlet, publishedAt }: Headline, language: Language) =>
  `- ${quote(title, HEADLINE_LENGTH)} from ${quote(outlet, NAME_LENGTH)}, ${formatMoment(publishedAt, language)}`;

/** Debates on one stock share its facts and headlines. */
const writtenOnce = <Item extends object>(write: (item: Item, language: Language) => string) =>
  memoize((language: Language) => oncePer((item: Item) => write(item, language)));
export const factLineIn = writtenOnce(factLine);
const headlineLineIn = writtenOnce(headlineLine);

const facts = (sheet: FactSheet, language: Language) =>
  factsByGroup(sheet.facts).map(([group, grouped]) =>
    [groupWords[group][language], ...grouped.map(factLineIn(language))].join('\n'),
  );

export function sheetPart(sheet: FactSheet, language: Language) {
  const gaps = sheet.gaps.map((gap) => `- ${gapWords[gap][language]}`);
  const headlines = sheet.headlines.map(headlineLineIn(language));
  return joinLines(
    [
      subject(sheet, language),
      section('facts', facts(sheet, language)),
      section('missing', gaps),
      section('headlines', headlines),
    ],
    '\n\n',
  );
}

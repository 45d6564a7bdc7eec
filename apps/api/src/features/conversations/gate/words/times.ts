import { readNumeral } from '../figures/numerals';
import type { Phrases } from '../text/phrases';
import type { Span } from '../text/vocabulary';

/** Lengths of time that need no number. */
export const stretchWords = {
  day: [
    '오늘|하루|전일|전날|어제|당일|금일|<{일간|일일|매일|일평균}|전 거래일',
    "today|today's|yesterday|daily|day's|{on|for|in} {the|a} {day|session}|single {day|session}|{last|latest} session|overnight|{previous|prior} {close|day|session}",
  ],
  week: [
    '일주일|닷새|<주간|{이번|지난} 주>|{이번|지난} 주{에|보다|는}',
    "weekly|{a|the|this|past|last|single} {week|week's}",
  ],
  month: [
    '<{월간|매달|매월|달마다|월평균}|{이번|지난} 달',
    "monthly|{a|the|this|past|last|single|per|each|every} {month|month's}|{sma|ma}20",
  ],
  quarter: ['{the past|over the|over a|in a|in one} quarter|{sma|ma}60'],
  half: ['반년|반기', 'half {a |}year|{sma|ma}120'],
  year: ['일 년|한 해|연간', "yearly|{a|the|past|the last} {year|year's}"],
  other: [
    '올해 들어|올 들어|연초|이틀|사흘|나흘|엿새|며칠|열흘|보름',
    'ytd|{a |the |}year to date|this {calendar |}year|fortnight|since {january|inception|the {start|beginning} of the year}',
  ],
} satisfies Record<string, Phrases>;

export type Stretch = keyof typeof stretchWords;

/** Reporting periods that need no number. */
export const periodWords = {
  quarter: ['분기', 'quarter|quarterly'],
  newest: ['{이번|최근} 분기', "{this|latest|recent|newest} {quarter|quarter's}"],
  /** Said of both the newest reported quarter and the one before. */
  lastQuarter: ['{지난|직전} 분기', 'last quarter'],
  year: ['연간|한 해|<연>|회계 연도|결산', 'annual|yearly|{full|fiscal} year|for the year|year to|fy'],
  quarterBefore: [
    '<{전|이전|앞|그 전|앞선} 분기|{지난|직전} 분기{보다| 대비|에 비해}',
    '{since|from|than|compared {to|with}} {the |}last quarter',
    '{previous|prior|preceding} quarter|quarter {before|earlier|ago}|quarter {on|over} quarter|qoq|sequentially',
  ],
  yearBefore: [
    '{전년|작년|지난해} {동기|같은 분기|같은 기간}|한 해 전',
    '{a |one |the |}year {ago|earlier|before|back}|year {on|over} year|yoy|four quarters {ago|earlier}|{same {quarter|period}|this time} {of |}last year',
  ],
  lastYear: ['전년|작년|지난해', "{last|prior|previous} {year|year's}"],
  future: [
    '{다음|차기} {분기|실적}|내년|앞으로|향후',
    '{next|coming|upcoming} {few |}{quarter|quarters|year|report|month|months|weeks}',
  ],
} satisfies Record<string, Phrases>;

export type ReportPeriod = keyof typeof periodWords | { quarter: number } | { year: number };

/** How many trading or calendar days people mean by each length. */
const daysIn: [Stretch, number[]][] = [
  ['day', [1]],
  ['week', [5, 7]],
  ['month', [20, 28, 30]],
  ['quarter', [60, 84, 90, 91]],
  ['half', [120, 180, 182]],
  ['year', [250, 252, 360, 364, 365]],
];
/** By a unit's first letter. */
const daysPer: Record<string, number> = { 주: 7, w: 7, 개: 30, 달: 30, m: 30, 년: 365, y: 365 };

const numberedTime = new RegExp(
  [
    String.raw`(?<year>(?<![\d,.$₩])20[0-4]\d(?!\d|[,.]\d)|(?<![\d,.])2\d(?=년 ?[1-4]분기)|(?<=\b(?:[1-4]q|fy))2\d\b)년?`,
    String.raw`(?<quarter>(?<![\d.])[1-4](?= ?분기|q(?:\d\d)?\b)|\bq[1-4]|\b(?:first|second|third|fourth)(?=[ -]quarter))(?: ?분기|q|[ -]quarter)?`,
    // The first of "20-, 60- and 120-day".
    String.raw`(?<listed>\b\d{2,3})-(?=,| and | or )`,
    // A date is no length of time.
    String.raw`\d{1,2}월 ?\d{1,2}일`,
    String.raw`(?<count>(?<![\d,.])\d{1,3}|(?<![가-힣])(?:한|두|세|석|넉|여섯|열두)|\b(?:one|two|three|four|five|six|nine|twelve|twenty|sixty))` +
      String.raw`[ -]?(?:trading[ -]|거래|영업)?(?<unit>일|주(?!당|마다)|개월|달(?!러)|년|day|session|week|month|year|(?<=\b(?:1|3|6|12|52))(?:[dwy]\b|m(?= return| performance| [-+]\d|\))))s?`,
  ].join('|'),
  'g',
);
const ahead = /(?:\bnext|\bcoming|앞으로의?|향후|다음) ?$/;
const ordinals = ['first', 'second', 'third', 'fourth'];

/** 석 달, 60-day, 3분기, Q3 and 2026, wherever they stand in a folded text. */
export function readNumberedTimes(text: string) {
  const times: (Span & { stretch?: Stretch; period?: ReportPeriod })[] = [];
  numberedTime.lastIndex = 0;
  for (let match; (match = numberedTime.exec(text));) {
    const { year, quarter, listed, count = listed, unit = '' } = match.groups ?? {};
    const [start, end] = [match.index, numberedTime.lastIndex];
    if (year) times.push({ start, end, period: { year: 2000 + (Number(year) % 100) } });
    if (quarter)
      times.push({
        start,
        end,
        period: { quarter: ordinals.indexOf(quarter) + 1 || Number(quarter.at(-1)) },
      });
    if (!count) continue;
    const unitDays = daysPer[unit.charAt(0)] ?? 1;
    // In 앞으로 20일선 and 향후 52주 최고가, the length is part of a name.
    if (unitDays > 7 && ahead.test(text.slice(Math.max(0, start - 8), start))) {
      times.push({ start, end, period: 'future' });
      continue;
    }
    const days = readNumeral(count).size * unitDays;
    const stretch = daysIn.find(([, lengths]) => lengths.includes(days))?.[0] ?? 'other';
    const isYearBefore = stretch === 'year' && /^ ?전/.test(text.slice(end, end + 2));
    times.push({ start, end, stretch, period: isYearBefore ? 'yearBefore' : undefined });
  }
  return times;
}

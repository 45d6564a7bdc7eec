import { readRows } from '@wontak/api/features/photo/read-rows';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const listed = Object.entries({
  '005930': '삼성전자',
  '005935': '삼성전자우',
  '009150': '삼성전기',
  '006400': '삼성SDI',
  '000660': 'SK하이닉스',
  '035720': '카카오',
  '069500': 'KODEX 200',
  '252670': 'KODEX 200선물인버스',
  '012450': '한화에어로스페이스',
  '078930': 'GS',
  GS: '골드만삭스',
  AAPL: '애플',
  SCHD: 'Schwab US Dividend Equity ETF',
}).map(([symbol, name]) => ({
  symbol,
  name,
  market: /^\d/.test(symbol) ? 'KRX' : 'US',
  kind: 'common',
  englishName: null,
}));

/** A word is `text`, or `korean~english` where the readers differ. Each is sure only of its own script. */
function cellAt(text, left, top) {
  const words = text.split(' ').map((word, index) => {
    const [korean, english = korean.replace(/[가-힣]/g, '=')] = word.split('~');
    const span = { left: left + index * 70, right: left + index * 70 + 60 };
    const confidence = /[가-힣]/.test(korean) ? 10 : 90;
    return [
      { ...span, text: korean, confidence: 100 - confidence },
      { ...span, text: english, confidence },
    ];
  });
  const [korean, english] = [0, 1].map((reader) => words.map((pair) => pair[reader]));
  return { left, right: korean.at(-1).right, top, bottom: top + 40, korean, english };
}

/** Lines of cells between bars. An empty line is a gap, and one that starts with ^ stands half a line higher. */
function pageOf(screen) {
  let top = 0;
  return screen.split('\n').flatMap((line) => {
    top += line.includes('^') ? 35 : 70;
    return line
      .replace('^', '')
      .split('|')
      .flatMap((text, column) => (text.trim() ? cellAt(text.trim(), column * 400, top) : []));
  });
}

const rowsOn = (screen) => readRows(pageOf(screen), listed);
const summary = ({ symbol, quantity, avgCost, currency, costEstimated }) =>
  `${symbol} ${quantity} at ${costEstimated ? 'about ' : ''}${avgCost} ${currency}`;

describe('figures', () => {
  test.for([
    [
      'a list, under a total and a banner',
      `총 평가금액
      1,250,000원

      친구 초대하고 삼성전자 1주 받기

      삼성전자 | 750,000원
      10주 | +50,000원 (7.1%)

      KODEX 200 | 500,000원
      10수 | -20,000원(3.8%)`,
      ['005930 10 at about 70000 KRW', '069500 10 at about 52000 KRW'],
    ],
    [
      'a two-line table with no gaps, whose 매도가능 is not the holding',
      `종목명 | 매도가능 | 매입단가 | 평가손익
      구분 | 보유수량 | 연재가 | 수익률

      삼성전자 | 4 | 70,000 | 50,000
      현금 | 10 | 75,000 | 7.14%
      카카오 | 0 | 50,000 | -6,000
      현금 | 3 | 48,000 | -4.00%`,
      ['005930 10 at 70000 KRW', '035720 3 at 50000 KRW'],
    ],
    [
      'names between the two lines of their figures',
      `| 매입가 | 보유수량
      ^종목명
      ^| 현재가 | 평가금액
      | 70,000 | 10
      ^삼성전자
      ^| 75,000 | 750,000
      | 50,000 | 3
      ^카카오
      ^| 48,000 | 144,000`,
      ['005930 10 at 70000 KRW', '035720 3 at 50000 KRW'],
    ],
    [
      'bare dollars in a one-line table, above its sum',
      `종목명 | 수량 | 매입가 | 현재가

      5040~SCHD | 1.5 | 25.10 | 27.00

      합계 | 1.5 | 25.10`,
      ['SCHD 1.5 at 25.1 USD'],
    ],
    [
      'a card with labels beside, whose 매입금액 is the total',
      `카카오 035720
      보유수량 | 4주 | 평가금액 | 192,000원
      매입금액 | 200,000원 | 평가손익 | -8,400원`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      'a card with labels above',
      `카카오
      잔고수량 | 평균매입가 | 평가금액
      4 | 50,000 | 192,000`,
      ['035720 4 at 50000 KRW'],
    ],
    [
      'a name on a line of its own under a header',
      `수량 | 매수단가 | 현재가

      카카오 (035720)
      4 | 50,000 | 48,000`,
      ['035720 4 at 50000 KRW'],
    ],
    [
      'words without a space between them',
      `카카오 | 192,000원
      4주ㆍ평균~4-8 50,000원`,
      ['035720 4 at 50000 KRW'],
    ],
    [
      'tabs that look like a header',
      `잔고 | 손익

      카카오 | 220,000원
      4주 | +10.00%`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      'a loss told only by its colour',
      `카카오 | 160,000원
      4주 | 40,000원 (20.0%)`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      '$ read as 5, and a lost point',
      `애플 | 5220.00~$22000
      2주~2% | +520.00~+$20.00 (10.0096)~(10.00%)`,
      ['AAPL 2 at about 100 USD'],
    ],
    [
      'a quantity that neither reader saw',
      `종목명 | 수량 | 매입가 | 매입금액 | 현재가

      카카오 | | 50,000 | 350,000 | 48,000`,
      ['035720 7 at 50000 KRW'],
    ],
    [
      'a row that the screen cuts off',
      `카카오
      보유수량 | 4주`,
      ['035720 4 at null KRW'],
    ],
    [
      'a next row whose name was not read',
      `카카오 | 220,000원
      4주 | +20,000원

      | 750,000원
      10주 | +50,000원 (7.1%)`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      'cards whose value stands under the labels of the card above',
      `카카오
      192,000원 | | -8,000원
      보유수량 | 평균매입가 | 현재가
      4 | 50,000 | 48,000

      삼성전자
      750,000원 | | +50,000원
      보유수량 | 평균매입가 | 현재가
      10 | 70,000 | 75,000`,
      ['035720 4 at 50000 KRW', '005930 10 at 70000 KRW'],
    ],
    [
      '$ read as a 5 that happens to add up',
      `애플 | 6204.00~$204.00
      평균 5100.00~$100.00 | 2주 | +2.00%`,
      ['AAPL 2 at 100 USD'],
    ],
    [
      'a price and a value, with nothing about the cost',
      `카카오 | 192,000원
      4주 | 48,000원 | 47,500원`,
      ['035720 4 at null KRW'],
    ],
    [
      'a holding with buttons to trade it',
      `카카오 | 220,000원
      4주 | +20,000원
      매수 | 매도`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      '매입 for the average, before a label that is not known',
      `카카오 | -8,400
      4주 | -4.20%
      매입 50,000 / 지금 48,000 | 192,000`,
      ['035720 4 at 50000 KRW'],
    ],
    [
      'an arrow that is not a ticker, after a label that follows its figure',
      `애플 | 197,760원
      4주 보유 | 흉~V 2,240원 -112%`,
      ['AAPL 4 at about 50000 KRW'],
    ],
    [
      'a misread unit that stands apart',
      `카카오
      평가금액 | 220,000 원 (+10.00%)
      보유수량 | 4 수`,
      ['035720 4 at about 50000 KRW'],
    ],
    [
      'badges on a line above each name',
      `국내 | 현금
      카카오
      보유수량 | 4 | 매입단가 | 50,000

      국내 | 현금
      삼성전자
      보유수량 | 10 | 매입단가 | 70,000`,
      ['035720 4 at 50000 KRW', '005930 10 at 70000 KRW'],
    ],
    [
      'a status bar above tabs',
      `9 | 5 | 87%

      잔고 | 1

      잔고 | 손익 | 이체`,
      [],
    ],
    [
      'a table of orders',
      `종목명 | 주문수량 | 주문단가 | 체결금액
      매매구분 | 체결수량 | 체결단가 | 주문시간

      카카오 | 4주 | 48,000 | 192,000
      현금매수 | 4주 | 48,000 | 10:21:15`,
      [],
    ],
    [
      'a list of orders',
      `카카오 | 192,000원
      매수 4주 | 단가 48,000원

      삼성전자 | 750,000원
      10주 판매 완료`,
      [],
    ],
    [
      'a watchlist',
      `삼성전자 | 71,400원
      005930 | +2,000원 (2.88%)`,
      [],
    ],
  ])('%s', async ([, screen, expected]) => {
    expect((await rowsOn(screen)).map(summary)).toEqual(expected);
  });

  test('a line that a tab bar half hides is not believed', async () => {
    const page = pageOf(`카카오 | 220,000원
      4주 | +20,000원

      애플 | 15,841원
      726668주 | +5,428원`);
    const bar = page.at(-1).bottom - 10;
    const sliced = page.map((cell) => ({ ...cell, bottom: Math.min(cell.bottom, bar) }));
    expect((await readRows(sliced, listed)).map(summary)).toEqual(['035720 4 at about 50000 KRW']);
  });
});

describe('names', () => {
  const rowNamed = async (name) => (await rowsOn(`${name} | 750,000원\n10주 | +50,000원 (7.1%)`))[0];

  test.for([
    ['삼성전자우', '005935'],
    ['5<하이닉스~SKstoHA', '000660'],
    ['삼성5미~AMSDI', '006400'],
    ['한화에어로스페…', '012450'],
    ['65~GS', '078930'],
    ['삼섬전쟈 005930', '005930'],
    ['현금 카카오', '035720'],
    ['4421~AAPL 애플', 'AAPL'],
  ])('%s is certain', async ([name, symbol]) => {
    expect((await rowNamed(name)).symbol).toBe(symbol);
  });

  test.for([
    ['삼성전쟈', '005930'],
    ['KODEX 200 TR', '069500'],
    ['카카요', '035720'],
    ['삼성전자 005935', '005935'],
  ])('%s is only a suggestion', async ([name, symbol]) => {
    const row = await rowNamed(name);
    expect([row.symbol, row.suggestions[0].symbol]).toEqual([null, symbol]);
  });

  test.for([
    ['선물인버스', '252670'],
    ['선물인버수', null],
  ])('KODEX 200 above %s is not KODEX 200', async ([rest, symbol]) => {
    const [row] = await rowsOn(`KODEX 200 | 750,000원\n${rest} | 10주 | +50,000원`);
    expect([row.symbol, row.suggestions[0].symbol]).toEqual([symbol, '252670']);
  });

  test('a faint badge before a name is still a tag', async () => {
    const page = pageOf('현금~sz 카카오 | 220,000원\n4주 | +20,000원');
    page[0].korean[0].confidence = 30;
    page[0].english[0].confidence = 60;
    expect((await readRows(page, listed))[0].symbol).toBe('035720');
  });

  test('an unlisted company keeps its name and figures', async () => {
    expect(await rowNamed('한빛누리소재')).toMatchObject({
      name: '한빛누리소재',
      symbol: null,
      suggestions: [],
      quantity: '10',
    });
  });
});

test('any jumble of words gives only positive decimals', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'카카오 종목명 수량 매입가 손익 0주 3주 0원 1원 -100% +5원 $0.001 005930 ( … | | \n \n'.split(' '),
    ),
    fc.string({ minLength: 1, maxLength: 6 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 10, maxLength: 40 }), async (words) => {
      const amounts = (await rowsOn(`카카오 | 3주 | ${words.join(' ')}`)).flatMap(({ quantity, avgCost }) => [
        quantity,
        avgCost,
      ]);
      for (const amount of amounts.filter((given) => given !== null))
        expect(amount).toMatch(/^(?=.*[1-9])\d+(\.\d+)?$/);
    }),
    { seed: 7, numRuns: 100 },
  );
});

import { distance } from 'fastest-levenshtein';
import { bestOf } from './lists';

export type Role = 'quantity' | 'average' | 'price' | 'cost' | 'value' | 'profit' | 'rate';

/**
 * `other` names a figure of no use here, `tag` stands beside a stock's name, `trade` tells of buying or selling it,
 * and `heading` stands above or below the stocks.
 */
export type Meaning = Role | 'other' | 'tag' | 'trade' | 'heading';

export const isRemark = (meaning?: Meaning) => meaning === 'tag' || meaning === 'trade';

const WORDS: Record<Meaning, string> = {
  quantity:
    '수량 보유 보유중 보유수량 잔고수량 보유량 잔고 잔량 보유잔고 보유주수 보유주식수 주식수 결제잔고 체결잔고 qty quantity shares',
  average:
    '평균 내평균 평단 평단가 평균가 평균단가 매입가 매입단가 매수가 매수단가 평균매입가 평균매수가 매입평균가 매수평균가 평균매입단가 평균금액 주평균금액 구매가 장부가 장부단가 단가 avg avgcost avgprice averagecost averageprice',
  price: '현재 현재가 현재가격 종가 시세 price last lastprice',
  cost: '매입 매입금액 매수금액 매입금 매입액 원금 납입원금 투자원금 장부금액 투자금액 구매금액 cost costbasis',
  value: '평가 평가금액 평가금 평가액 value marketvalue',
  profit: '손익 평가손익 외화손익 수익 수익금 평가수익 손익금액 총수익 pl gain',
  rate: '수익률 손익률 손익율 수익율 return',
  other:
    '매도가능 가능수량 매도가능수량 주문가능 주문가능수량 가능 비중 보유비중 수수료 세금 제세금 제비용 손익분기 손익분기가 전일대비 대비 등락률 오늘 일간 거래량 대출일 매수일 만기일 환율 매입환율 적용환율 주문수량 체결수량 주문단가 체결단가 체결가 주문가 주문금액 체결금액 거래금액 정산금액 거래수량 거래단가 미체결수량 매도수량 매도단가 매도금액 실현손익 주문시간 체결시간 주문번호 배당금',
  tag: '현금 신용 융자 유통융자 담보 대출 위탁 종합위탁 일반 소수점 위험자산 안전자산 비상장 국내 해외 미국 코스피 코스닥 나스닥 뉴욕 아멕스 구분 잔고구분 보통 종목코드 종목번호 코드 티커 통화 cma isa irp krx nxt kospi kosdaq nasdaq nyse amex etf usd krw',
  trade:
    '매수 매도 구매 판매 매매구분 체결 미체결 매수체결 매도체결 매수완료 매도완료 구매완료 판매완료 체결완료 주문취소',
  heading:
    '종목 종목명 국내주식 해외주식 미국주식 보유종목 보유주식 관심종목 합계 소계 총계 총평가 총매입 총평가금액 총매입금액 총평가손익 총수익률 총손익 총자산 예수금 주문가능금액 symbol total',
};

/** In single letters, so that 연재가 is one step from 현재가. */
const spelled = (text: string) =>
  text
    .toLowerCase()
    .replace(/[^가-힣a-z]/g, '')
    .normalize('NFD');

const labels = Object.entries(WORDS).flatMap(([meaning, words]) =>
  words.split(' ').map((word) => ({ meaning: meaning as Meaning, letters: spelled(word) })),
);

const LETTERS_PER_SLIP = 7;

function meaningOf(text: string) {
  const read = spelled(text);
  const near = labels.filter(({ letters }) => distance(read, letters) <= letters.length / LETTERS_PER_SLIP);
  return bestOf(near, ({ letters }) => -distance(read, letters))?.meaning;
}

/** What a label means, or each of two such as 평가손익/수익률. Other text means nothing. */
export function meaningsOf(text: string): Meaning[] {
  const bare = text.replace(/\((원|주|[^가-힣]*)\)?$/, '');
  const whole = meaningOf(bare);
  if (whole) return [whole];
  for (let cut = 2; cut <= bare.length - 2; cut++) {
    const first = meaningOf(bare.slice(0, cut));
    const second = first && meaningOf(bare.slice(cut));
    if (first && second) return [first, second];
  }
  return [];
}

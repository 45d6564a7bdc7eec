import { defineText } from '@/lib/text/define-text';

export const usePortfolioText = defineText('portfolio', {
  intro: { ko: '내 계좌에 맞춰 토론해요', en: 'Debates start from what you hold' },
  rate: { ko: '1달러 {{won}}', en: '$1 = {{won}}' },
  totalAssets: { ko: '총자산', en: 'Total assets' },
  unavailable: { ko: '확인 불가', en: 'Unavailable' },
  KRX: { ko: '국내', en: 'Korea' },
  US: { ko: '미국', en: 'US' },
  cash: { ko: '현금', en: 'Cash' },

  noRate: {
    ko: '환율을 받지 못해 총자산과 비중을 계산할 수 없어요.',
    en: 'The exchange rate is unavailable, and so are the total and the weights.',
  },
  unpriced: {
    ko: '시세가 없는 {{n}}개 종목은 총자산과 비중에서 빠져 있어요.',
    en: 'The total and the weights leave out {{n, counted(one: holding; other: holdings)}} with no price.',
  },
  stale: {
    ko: '새 시세나 환율을 받지 못해 일부는 {{time}} 값으로 계산했어요.',
    en: 'Some prices or the rate could not be refreshed, and date from {{time}}.',
  },

  holdings: { ko: '보유 종목', en: 'Holdings' },
  sort: { ko: '정렬', en: 'Sort' },
  byWeight: { ko: '비중순', en: 'By weight' },
  byGain: { ko: '수익률 높은 순', en: 'Highest return' },
  byLoss: { ko: '수익률 낮은 순', en: 'Lowest return' },
  byName: { ko: '이름순', en: 'By name' },
  averageCost: { ko: '평단가 {{cost}}', en: 'avg {{cost}}' },
  priceNow: { ko: '현재 {{price}}', en: 'Now {{price}}' },
  noPrice: { ko: '시세 없음', en: 'No price' },
  manual: { ko: '직접 입력', en: 'Manual' },
  photo: { ko: '사진', en: 'Photo' },
  broker: { ko: '증권사', en: 'Broker' },
  waiting: { ko: '전송 대기 중', en: 'Waiting to send' },
  cashHelp: { ko: '원화와 달러 예수금', en: 'In won and dollars' },

  debate: { ko: '토론하기', en: 'Debate' },
  stockDetails: { ko: '종목 정보', en: 'Stock details' },
  writeNote: { ko: '메모 남기기', en: 'Write a note' },
  editNote: { ko: '메모 수정', en: 'Edit note' },
  editHolding: { ko: '보유 종목 수정', en: 'Edit holding' },
  deleteTitle: { ko: '이 종목을 삭제할까요?', en: 'Delete this holding?' },
  deleteMessage: {
    ko: '{{name}} {{shares}} 기록이 메모와 함께 포트폴리오에서 사라져요.',
    en: '{{name}} ({{shares}}) leaves your portfolio, along with any note on it.',
  },
  nextSyncWins: {
    ko: '증권사에서 가져온 종목이라, 다음 동기화 때 증권사 기록으로 돌아가요.',
    en: "This row comes from your broker, so the next sync restores the broker's figures.",
  },

  add: { ko: '자산 추가', en: 'Add to portfolio' },
  addByPhoto: { ko: '사진으로 등록', en: 'Add from a photo' },
  addByPhotoHelp: {
    ko: '증권사 앱의 잔고 스크린샷을 읽어요',
    en: "We read screenshots of your broker's app",
  },
  addByHand: { ko: '종목 직접 입력', en: 'Add manually' },
  addByHandHelp: {
    ko: '종목을 찾아 수량과 평단가를 적어요',
    en: 'Find a stock, then enter quantity and cost',
  },
  editCash: { ko: '현금 입력', en: 'Enter cash' },
  empty: { ko: '보유 종목을 등록해 보세요', en: 'Add your first holding' },
  emptyHelp: {
    ko: '세 분석가가 내 비중과 현금,\n메모까지 살펴서 토론해요.',
    en: 'The three analysts will debate with your weights, cash and notes in view.',
  },
});

export const useFormText = defineText('holdingForm', {
  addHolding: { ko: '보유 종목 추가', en: 'Add a holding' },
  change: { ko: '변경', en: 'Change' },
  KRX: { ko: '국내 주식 · 원화', en: 'KRX · KRW' },
  US: { ko: '미국 주식 · 달러', en: 'US · USD' },
  wholeShares: { ko: '1주 단위로 입력해요', en: 'In whole shares' },
  fractionalShares: { ko: '소수점 주식도 입력할 수 있어요', en: 'Fractions of a share are fine' },
  costIn: { ko: '평단가 통화', en: 'Cost currency' },
  KRW: { ko: '원화', en: 'KRW' },
  USD: { ko: '달러', en: 'USD' },
  costInKRW: { ko: '1주에 평균 몇 원을 냈나요?', en: 'What one share cost you, in won' },
  costInUSD: { ko: '1주에 평균 몇 달러를 냈나요?', en: 'What one share cost you, in dollars' },
  price: { ko: '현재가', en: 'Price' },
  value: { ko: '평가금액', en: 'Value' },
  profit: { ko: '평가손익', en: 'P/L' },
  includesRate: { ko: '손익에 환율 변동이 포함돼요', en: "P/L includes the dollar's move" },
  noPreview: {
    ko: '지금은 시세를 확인할 수 없어요. 시세를 받는 대로 평가금액을 계산할게요.',
    en: 'There is no price right now. The value follows when one arrives.',
  },
  gone: { ko: '포트폴리오에 없는 종목이에요', en: 'This holding is not in your portfolio' },
  goneHelp: { ko: '이미 삭제됐을 수 있어요.', en: 'It may have been deleted.' },
  toPortfolio: { ko: '포트폴리오 보기', en: 'Go to Portfolio' },

  mergeTitle: { ko: '이미 등록한 종목이에요', en: 'You already hold this stock' },
  mergeHelp: {
    ko: '합치면 수량은 더하고, 평단가는 가중평균으로 계산해요.',
    en: 'Merging adds the shares together, at their weighted average cost.',
  },
  held: { ko: '기존', en: 'Held' },
  adding: { ko: '추가', en: 'Adding' },
  merged: { ko: '합치면', en: 'Merged' },
  merge: { ko: '합치기', en: 'Merge' },
  keepApart: { ko: '따로 두기', en: 'Keep separate' },
  notesTooLong: {
    ko: '두 메모를 합치면 {{limit}}자가 넘어요. 메모를 줄이거나 따로 두세요.',
    en: 'Together the two notes pass {{limit}} characters. Shorten one, or keep the rows separate.',
  },

  note: { ko: '메모', en: 'Note' },
  noteOn: { ko: '{{name}} 메모', en: 'Note on {{name}}' },
  notePlaceholder: {
    ko: '보유한 이유나 걱정되는 점을 적어 보세요',
    en: 'Why you hold it, or what worries you',
  },
  noteHelp: { ko: '토론할 때 분석가들이 참고해요', en: 'The analysts read it in a debate' },
  noteTooLong: {
    ko: '{{limit}}자까지 쓸 수 있어요. 지금은 {{length}}자예요.',
    en: 'A note can have {{limit}} characters. This one has {{length}}.',
  },
  blankIsZero: { ko: '없으면 비워 두세요', en: 'Leave it empty for none' },
});

import { defineText } from '@/lib/text/define-text';

export const usePhotoText = defineText('photo', {
  title: { ko: '사진으로 등록', en: 'Add from a photo' },
  intro: { ko: '잔고 화면을 캡처해 주세요', en: 'Screenshot your holdings' },
  introHelp: {
    ko: '증권사 앱 화면에서 종목과 수량, 평단가를 읽어요.',
    en: "We read stocks, quantities and costs from your broker's app.",
  },
  showQuantity: { ko: '수량이 보이는 화면으로', en: 'Show the quantities' },
  showQuantityHelp: {
    ko: '평단가가 없으면 손익으로 계산해요.',
    en: 'We can work out a missing cost.',
  },
  several: { ko: '종목이 많으면 여러 장으로', en: 'Pick several at once' },
  severalHelp: { ko: '겹치는 종목은 한 번만 담아요.', en: 'Rows that overlap count once.' },
  notKept: { ko: '사진은 저장하지 않아요', en: 'Images are not kept' },
  notKeptHelp: { ko: '원탁 서버에서만 읽고 바로 버려요.', en: "Only Wontak's own server reads them." },
  choose: { ko: '스크린샷 고르기', en: 'Choose screenshots' },
  chooseOthers: { ko: '다른 스크린샷 고르기', en: 'Choose other screenshots' },
  addMore: { ko: '스크린샷 추가', en: 'Add screenshots' },
  notOpened: {
    ko: '고른 파일을 열지 못했어요. 이미지 파일만 골라 주세요.',
    en: 'Those files could not be opened. Choose images only.',
  },

  screenshot: { ko: '스크린샷 {{n}}', en: 'Screenshot {{n}}' },
  readingNth: { ko: '{{total}}장 중 {{n}}장째 읽고 있어요', en: 'Reading screenshot {{n}} of {{total}}' },
  readingOne: { ko: '스크린샷을 읽고 있어요', en: 'Reading your screenshot' },
  readingHelp: { ko: '한 장에 몇 초쯤 걸려요.', en: 'Each takes a few seconds.' },
  found: { ko: '{{n}}개 종목을 찾았어요', en: '{{n, counted(one: holding; other: holdings)}} found' },
  foundHelp: {
    ko: '잘못 읽은 곳이 있으면 종목을 눌러 고쳐 주세요.',
    en: 'Check the figures, and tap a row to correct it.',
  },
  nothing: { ko: '보유 종목을 찾지 못했어요', en: 'No holdings found' },
  nothingHelp: {
    ko: '종목명과 수량이 함께 보이는 잔고 화면을 골라 주세요.',
    en: 'Choose a screen that shows both names and quantities.',
  },
  notRead: { ko: '스크린샷을 읽지 못했어요', en: 'Nothing could be read' },
  notReadHelp: { ko: '아래에서 이유를 확인해 주세요.', en: 'The reason is below.' },
  tooLarge: {
    ko: '용량이 너무 커요. {{limit}}MB까지 읽을 수 있어요.',
    en: 'That is too large. The limit is {{limit}} MB.',
  },

  toFix: { ko: '확인이 필요해요', en: 'Needs a look' },
  ready: { ko: '등록할 종목', en: 'Ready to add' },
  stock: { ko: '일치하는 종목이 없어요', en: 'Unknown symbol' },
  quantity: { ko: '수량을 확인해 주세요', en: 'Check the quantity' },
  avgCost: { ko: '평단가를 확인해 주세요', en: 'Check the average cost' },
  didYouMean: { ko: '혹시 이 종목인가요?', en: 'Did you mean' },
  search: { ko: '종목 검색', en: 'Search' },
  findStock: { ko: '종목 찾기', en: 'Find the stock' },
  remove: { ko: '빼기', en: 'Remove' },
  removed: { ko: '{{n}}개 종목을 뺐어요', en: '{{n, counted(one: row; other: rows)}} removed' },
  putBack: { ko: '되돌리기', en: 'Undo' },
  estimated: { ko: '추정 평단가', en: 'Estimated cost' },
  estimatedHelp: {
    ko: '평단가는 화면의 다른 금액으로 계산했어요. 수수료만큼 실제와 다를 수 있어요.',
    en: "The cost was worked out from the screen's other figures, so fees may put it slightly off.",
  },
  repeated: { ko: '같은 종목이 또 있어요', en: 'Listed more than once' },
  updates: { ko: '기존 {{shares}} 업데이트', en: 'Replaces {{shares}}' },
  earlier: { ko: '전에 사진으로 등록한 {{shares}}가 있어요', en: 'An earlier photo added {{shares}}' },
  update: { ko: '업데이트', en: 'Replace' },
  keepBoth: { ko: '따로 추가', en: 'Keep both' },
  edit: { ko: '읽은 내용 고치기', en: 'Edit this row' },

  confirm: { ko: '등록하기', en: 'Confirm' },
  blocked: {
    ko: '{{n}}개 종목을 고치거나 빼면 등록할 수 있어요.',
    en: 'Fix or remove {{n, counted(one: row; other: rows)}} first.',
  },
});

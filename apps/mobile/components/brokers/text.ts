import { defineText } from '@/lib/text/define-text';

export const useBrokersText = defineText('brokers', {
  title: { ko: '증권사 연결', en: 'Broker Link' },
  linkBroker: { ko: '증권사 연결', en: 'Link broker' },
  linkBrokerHelp: { ko: '계좌의 보유 종목을 한 번에 가져와요', en: 'Bring in a whole account at once' },
  linkedAccounts: { ko: '연결한 계좌', en: 'Linked accounts' },
  choose: { ko: '어느 증권사를 쓰시나요?', en: 'Choose your broker' },
  linkAnother: { ko: '계좌 더 연결하기', en: 'Link another account' },
  kisNeeds: { ko: 'API 키와 계좌번호로 연결해요', en: 'With an API key and account number' },
  tossNeeds: { ko: 'API 키와 허용 IP로 연결해요', en: 'With an API key and an allowed IP' },

  safeguards: { ko: '키는 이렇게 다뤄요', en: 'How your key is treated' },
  readOnly: { ko: '원탁은 조회만 해요', en: 'Wontak only reads' },
  readOnlyHelp: {
    ko: '증권사에는 조회 전용 키가 없어서, 키 자체로는 주문도 할 수 있어요. 원탁에는 잔고를 읽는 기능만 있어요.',
    en: 'Neither broker issues a read-only key, so the key itself could place orders. Wontak is built only to read your balance.',
  },
  encrypted: { ko: '암호화해서 보관해요', en: 'Kept encrypted' },
  encryptedHelp: {
    ko: '서버로 한 번만 보내고, 이 기기에는 남기지 않아요.',
    en: 'It goes to our server once and is never stored on this device.',
  },
  erased: { ko: '해제하면 바로 지워요', en: 'Deleted when you unlink' },
  erasedHelp: { ko: '키와 가져온 종목이 함께 삭제돼요.', en: 'Its holdings are deleted too.' },

  account: { ko: '계좌 ••••{{ending}}', en: 'Account ••••{{ending}}' },
  status: { ko: '상태', en: 'Status' },
  active: { ko: '연결됨', en: 'Active' },
  error: { ko: '동기화 실패', en: 'Sync failed' },
  lastSync: { ko: '마지막 동기화', en: 'Last sync' },
  syncedAt: { ko: '{{time}} 동기화', en: 'Synced {{time}}' },
  holdings: { ko: '보유 종목', en: 'Holdings' },
  KRX: { ko: '국내 {{n}}개', en: '{{n}} Korean' },
  US: { ko: '미국 {{n}}개', en: '{{n}} US' },
  none: { ko: '없음', en: 'None' },
  cash: { ko: '예수금', en: 'Cash' },
  domesticOnly: {
    ko: '해외 거래를 신청하지 않은 계좌로 보여 국내 주식만 가져왔어요.',
    en: 'This account seems to have no overseas trading, so only Korean stocks were read.',
  },
  rowsKept: {
    ko: '보유 종목은 그대로예요.',
    en: 'Your holdings are unchanged.',
  },
  syncNow: { ko: '지금 동기화', en: 'Sync now' },
  synced: { ko: '동기화했어요', en: 'Synced' },
  toPortfolio: { ko: '포트폴리오 보기', en: 'Go to Portfolio' },
  replaceKey: { ko: '키 바꾸기', en: 'Replace key' },
  replaceKeyHelp: { ko: '종목과 메모는 그대로 남아요', en: 'Holdings and notes stay' },
  unlink: { ko: '연결 해제', en: 'Unlink' },
  unlinkTitle: { ko: '연결을 해제할까요?', en: 'Unlink this account?' },
  unlinkMessage: {
    ko: '보관하던 키와 이 계좌에서 가져온 종목이 메모와 함께 삭제돼요. 직접 입력하거나 사진으로 등록한 종목은 그대로예요.',
    en: 'We delete the key, and the holdings from this account with their notes. Manual and photo holdings stay.',
  },
  keyStaysValid: {
    ko: '키 자체는 증권사에서 해지하기 전까지 유효해요.',
    en: 'The key itself stays valid until you cancel it at the broker.',
  },
  unlinked: { ko: '연결을 해제했어요', en: 'Unlinked' },
  gone: { ko: '연결되지 않은 계좌예요', en: 'This account is not linked' },
  goneHelp: { ko: '이미 연결을 해제했을 수 있어요.', en: 'It may have been unlinked.' },

  brokerSynced: { ko: '증권사 잔고 {{time}} 기준', en: 'Broker synced {{time}}' },
  brokerFailed: {
    ko: '{{broker}} 동기화에 실패했어요.\n잔고는 {{time}} 기준이에요.',
    en: 'Sync with {{broker}} failed.\nLast synced {{time}}.',
  },
  manage: { ko: '관리', en: 'Manage' },
  check: { ko: '확인', en: 'Check' },
});

export const useKeyText = defineText('brokerKey', {
  getKey: { ko: '키 발급받기', en: 'Get your key' },
  kis1: {
    ko: '한국투자증권 홈페이지나 앱에서 KIS\u00a0Developers(Open\u00a0API)를 신청해요.',
    en: "Apply for the Open API (KIS Developers) on the broker's site or app.",
  },
  kis2: {
    ko: '실전투자 계좌의 APP Key와 APP Secret을 복사해요.',
    en: 'Copy the APP Key and APP Secret of your live account.',
  },
  kakaoNotice: {
    ko: '연결하거나 동기화할 때 하루 한 번쯤 한국투자증권에서 접근 토큰 발급 알림톡이 와요.',
    en: 'When you link or sync, the broker sends a KakaoTalk notice about an access token, about once a day.',
  },
  toss1: {
    ko: '토스증권 웹사이트의 설정 › Open API에서 키를 만들어요.',
    en: 'Create a key on the Toss Securities site, under 설정 (Settings) › Open API.',
  },
  toss2: {
    ko: '같은 화면의 허용 IP 관리에 원탁 서버 주소를 추가해요.',
    en: "There, add Wontak's address under 허용 IP 관리 (allowed IPs).",
  },
  serverAddress: { ko: '원탁 서버 주소', en: "Wontak's address" },
  copy: { ko: '복사', en: 'Copy' },
  copied: { ko: '주소를 복사했어요', en: 'Address copied' },

  enterKey: { ko: '키 입력하기', en: 'Enter it here' },
  appKey: { ko: '앱 키', en: 'App key' },
  appSecret: { ko: '앱 시크릿', en: 'App secret' },
  accountNumber: { ko: '계좌번호', en: 'Account number' },
  showSecret: { ko: '시크릿 보기', en: 'Show the secret' },
  hideSecret: { ko: '시크릿 가리기', en: 'Hide the secret' },
  link: { ko: '연결하고 가져오기', en: 'Link and sync' },
  replace: { ko: '바꾸고 동기화하기', en: 'Replace and sync' },
  checking: { ko: '증권사에 확인하는 중', en: 'Asking the broker' },
  linked: { ko: '계좌를 연결했어요', en: 'Account linked' },
  replaced: { ko: '새 키로 동기화했어요', en: 'Synced with the new key' },
  openLink: { ko: '열기', en: 'Open' },
});

export const useOfferText = defineText('brokerOffers', {
  repeatsTitle: { ko: '두 번 계산되는 종목이 있어요', en: 'These may be counted twice' },
  repeatsHelp: {
    ko: '전에 등록한 종목이 이 계좌에도 있어요. 같은 주식이면 골라서 지우고, 다른 계좌의 주식이면 그대로 두세요.',
    en: 'You added them earlier, and this account has them too. Tick the repeats, and leave any that you hold elsewhere.',
  },
  notesMove: { ko: '메모는 증권사 종목에 남겨요.', en: "Notes move to the broker's rows." },
  keepRows: { ko: '그대로 두기', en: 'Keep all' },
  remove: { ko: '{{n}}개 지우기', en: 'Remove {{n}}' },
  removed: { ko: '겹치는 종목을 지웠어요', en: 'Repeats removed' },
  cashTitle: { ko: '현금도 맞출까요?', en: 'Update your cash too?' },
  cashHelp: {
    ko: '현금은 비중 계산에 쓰여요. 동기화가 저절로 바꾸지는 않아요.',
    en: 'Cash counts in every weight. A sync never changes it by itself.',
  },
  yourCash: { ko: '지금 현금', en: 'Yours now' },
  brokerCash: { ko: '증권사 예수금', en: 'At the broker' },
  allBrokersCash: { ko: '계좌 {{n}}개 합계', en: 'In {{n}} accounts' },
  keepCash: { ko: '그대로 두기', en: 'Keep mine' },
  takeCash: { ko: '현금 바꾸기', en: 'Update' },
});

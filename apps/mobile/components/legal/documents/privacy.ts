import type { LegalDocument } from './document';

export const privacy: LegalDocument = {
  revised: '2027-01-07',
  details: ['name', 'contact', 'privacyOfficer', 'modelRecipient', 'otherRecipients'],
  sections: [
    {
      heading: { ko: '처리하는 정보와 목적', en: 'What we keep, and why' },
      points: [
        {
          ko: '로그인: 이메일, 이름, 가입·동의 시각. 소셜 로그인은 제공자가 준 식별자와, 탈퇴할 때 연결을 끊는 데에만 쓰는 암호화된 토큰을 함께 보관합니다.',
          en: 'To sign you in: your e-mail, your name, and when you joined and agreed. Social sign-in adds the provider’s identifier for you, and an encrypted token used only to unlink you at deletion.',
        },
        {
          ko: '서비스 제공: 보유 종목, 현금, 메모, 관심 종목, 알림, 질문, 토론·분석과 그 당시의 포트폴리오.',
          en: 'To provide the service: your holdings, cash, notes, watchlist, alerts and questions, and each debate or analysis with your portfolio as it then stood.',
        },
        {
          ko: '등급 관리: 이용 횟수, 포인트, 초대 내역, 구독 상품과 기간, 앱 마켓의 구독 번호. 카드 정보는 받지 않습니다.',
          en: 'To work out your tier: usage, points, invites, and a subscription’s product, term and store number. We never receive card details.',
        },
        {
          ko: '부정 이용 방지: IP 주소와 이메일의 해시값. 요청 횟수를 세는 데에만 쓰고 이틀 안에 지웁니다.',
          en: 'To stop abuse: hashes of your IP address and e-mail, which only count requests and are erased within two days.',
        },
      ],
    },
    {
      heading: { ko: 'AI 모델 제공사에 보내는 정보', en: 'What goes to the AI model provider' },
      points: [
        {
          ko: '질문하거나 토론·분석을 시작할 때마다 답변 작성을 위해 질문, 메모, 보유 종목의 이름과 비중, 수익률, 현금·업종·달러 자산의 비중, 지난 토론의 판단과 조건을 네트워크로 보냅니다. 제공사는 국외에 있을 수 있습니다.',
          en: 'Each time you ask a question or start a debate or analysis, we send your questions and notes, the names, weights and returns of your holdings, the weights of your cash, sectors and dollar assets, and the judgments and conditions of your earlier debates, so that the reply can be written. The provider may be outside Korea.',
        },
        {
          ko: '이름, 이메일, 계좌번호, 보유 수량, 잔고 금액, 증권사 키, 스크린샷은 보내지 않습니다. 다만 질문과 메모에 직접 적은 내용은 이메일 주소, 키, 계좌·전화번호로 보이는 부분만 가리고 그대로 전달됩니다.',
          en: 'We never send your name, e-mail, account numbers, quantities, balances, broker keys or screenshots. Whatever you type into a question or note goes as written, except that we mask what looks like an e-mail address, a key, or an account or phone number.',
        },
        {
          ko: '원하지 않으면 질문·토론·분석을 쓰지 않으면 됩니다. 나머지 기능은 그대로 이용할 수 있습니다.',
          en: 'To refuse, leave questions, debates and analyses unused. Everything else works without them.',
        },
      ],
    },
    {
      heading: { ko: '증권사 키와 스크린샷', en: 'Broker keys and screenshots' },
      points: [
        {
          ko: '증권사 앱 키, 시크릿, 계좌번호는 서버에 암호화해 보관하고 기기에는 저장하지 않습니다. 계좌를 구분하는 끝자리만 암호화하지 않고 서버와 기기에 둡니다. 잔고 조회에만 쓰며, 연결을 해제하면 바로 삭제합니다.',
          en: 'A broker’s app key, secret and account number are stored encrypted on our server, never on your device. Only the number’s last digits, which tell your accounts apart, are kept unencrypted on both. All are used only to read your balance, and deleted when you unlink.',
        },
        {
          ko: '스크린샷은 원탁 서버에서 글자만 읽고 저장하지 않습니다. 회원이 확인한 종목만 남습니다.',
          en: 'A screenshot is read on our own server and never stored. Only the rows that you confirm are kept.',
        },
      ],
    },
    {
      heading: { ko: '그 밖에 정보를 받는 곳', en: 'Who else receives anything' },
      points: [
        {
          ko: '서버 운영과 인증 메일 발송은 외부 업체에 맡길 수 있습니다.',
          en: 'Outside companies may host our server and deliver sign-in mail for us.',
        },
        {
          ko: '오류 보고가 켜진 앱에서 오류가 나면 오류 내용, 기기와 브라우저 종류, 운영체제와 앱 버전을 국외의 Sentry로 보냅니다. 보유 종목, 메모, 키는 담지 않습니다.',
          en: 'Where crash reports are switched on, a crash sends the error, the kind of device and browser, and the system and app versions to Sentry, outside Korea. A report has no holdings, notes or keys.',
        },
        {
          ko: '초대 코드로 가입하면 초대한 사람에게 이름의 앞 한두 글자, 가입일, 보상 여부가 보입니다.',
          en: 'If you joined by invite, your inviter sees the first letter or two of your name, the day you joined and whether it earned a reward.',
        },
        {
          ko: '개인정보를 판매하지 않으며, 광고나 행태 추적에 쓰지 않습니다.',
          en: 'We do not sell your data, or use it for advertising or tracking.',
        },
      ],
    },
    {
      heading: { ko: '기기에 저장하는 정보', en: 'What stays on your device' },
      points: [
        {
          ko: '로그인 상태와, 오프라인에서 볼 기록의 사본을 저장합니다. 그 기기에서 로그아웃하거나 탈퇴하면 지워집니다. 다른 기기의 사본은 앱이나 사이트 데이터를 삭제하면 지워집니다.',
          en: 'Your session, and a copy of your records for use offline. Signing out or deleting your account clears the device that you do it on. On another device, remove the app or the site’s data.',
        },
      ],
    },
    {
      heading: { ko: '보유 기간과 파기', en: 'How long we keep it' },
      points: [
        {
          ko: '회원이 지우거나 탈퇴할 때까지 보관합니다. 탈퇴하면 모든 기록과 키를 즉시 삭제하고, 모든 기기에서 로그아웃하며, 소셜 로그인 제공자에 연결 해제를 요청합니다.',
          en: 'Until you delete it, or your account. Deleting your account at once erases every record and key, signs out every device, and asks your sign-in provider to unlink you.',
        },
        {
          ko: '탈퇴 후에도 로그인 식별자와 메일 주소를 비밀 키로 변환한 해시값은 기한 없이 남습니다. 주소로 되돌릴 수 없고 다른 정보와 연결되어 있지 않으며, 초대 보상의 중복 지급을 막는 데에만 씁니다.',
          en: 'One thing remains, with no time limit: keyed hashes of your sign-in identifier and your mailbox. They cannot be turned back into an address, are tied to no other record, and serve only to refuse a second invite reward.',
        },
        {
          ko: '결제 기록은 앱 마켓이 자체 방침에 따라 보관합니다.',
          en: 'Your app store keeps its payment records under its own policy.',
        },
      ],
    },
    {
      heading: { ko: '회원의 권리', en: 'Your rights' },
      points: [
        {
          ko: '앱에서 기록을 직접 열람, 수정, 삭제할 수 있고, 운영자에게 열람·정정·삭제·처리 정지를 요구할 수 있습니다. 탈퇴는 앱과 웹 버전의 계정 탭에서 할 수 있습니다.',
          en: 'You can see, change and delete your records in the app, or ask the operator to show, correct, erase or stop using them. Delete account is on the Account tab, in the app and on the web.',
        },
        {
          ko: '이 방침을 바꿀 때에는 시행 전에 홈 화면의 공지로 알립니다.',
          en: 'A change to this policy is announced on Home before it applies.',
        },
      ],
    },
  ],
};

import { INVITE_REWARD_DAYS } from '@wontak/contracts/invites';
import type { LegalDocument } from './document';

export const terms: LegalDocument = {
  revised: '2027-01-07',
  details: ['name', 'registration', 'address', 'contact'],
  sections: [
    {
      heading: { ko: '서비스의 내용', en: 'What Wontak is' },
      points: [
        {
          ko: '이 약관은 원탁을 운영하는 자(이하 “운영자”)와 회원 사이에 적용됩니다.',
          en: 'These terms apply between you and whoever runs Wontak (“the operator”).',
        },
        {
          ko: '원탁은 생성형 AI로 국내·미국 주식에 관한 토론과 분석을 만들고, 보유 종목 기록, 시세, 배당 일정과 알림을 제공합니다.',
          en: 'Wontak uses generative AI to debate and analyze Korean and US stocks. It also keeps a record of your holdings and shows prices, dividends and alerts.',
        },
        {
          ko: '모든 결과는 참고 정보이며 투자 자문이나 매매 권유가 아닙니다. 원탁은 주문을 내거나 자산을 맡아 운용하지 않습니다.',
          en: 'All of it is reference information, and none is investment advice or a recommendation to trade. Wontak places no orders and holds no money.',
        },
      ],
    },
    {
      heading: { ko: '계정', en: 'Your account' },
      points: [
        { ko: '만 14세 이상만 가입할 수 있습니다.', en: 'You must be at least 14 years old.' },
        {
          ko: '계정은 로그인 수단마다 따로 만들어지며, 이메일이 같아도 합쳐지지 않습니다.',
          en: 'Each way of signing in has an account of its own, even where the e-mail address is the same.',
        },
        {
          ko: '증권사는 본인 계좌만 연결할 수 있고, 해당 증권사의 약관도 함께 적용됩니다.',
          en: 'Link only brokerage accounts that are yours. Your broker’s own terms apply too.',
        },
        {
          ko: '계정 탭에서 언제든지 탈퇴할 수 있으며, 삭제된 기록은 복구할 수 없습니다.',
          en: 'You can delete your account at any time on the Account tab. It cannot be brought back.',
        },
      ],
    },
    {
      heading: { ko: '등급과 구독', en: 'Tiers and subscriptions' },
      points: [
        {
          ko: '등급별 토론·심층 분석 횟수는 한국 시간으로 매월 1일에 초기화되며 이월되지 않습니다. 끝나지 않은 토론과 분석은 차감하지 않지만, 중간에 그만두기를 반복하면 새로 시작하는 것이 일정 기간 제한됩니다.',
          en: 'A tier’s debates and deep analyses renew on the first of each month, Korean time, and do not carry over. One that does not finish is not counted, though leaving many unfinished pauses new ones for a time.',
        },
        {
          ko: '구독은 앱 마켓에서 결제되며 해지할 때까지 매월 또는 매년 갱신됩니다. 탈퇴하거나 앱을 지워도 해지되지 않습니다.',
          en: 'A subscription is billed by your app store, and renews each month or year until you cancel it there. Deleting your account or the app does not cancel it.',
        },
        {
          ko: '청약 철회와 환불은 관계 법령과 앱 마켓의 절차에 따릅니다. 요금을 올릴 때에는 미리 동의를 받습니다.',
          en: 'Withdrawals and refunds follow the law and your store’s procedure. A higher price needs your consent first.',
        },
      ],
    },
    {
      heading: { ko: '포인트, 체험과 초대', en: 'Points, trials and invites' },
      points: [
        {
          ko: '포인트는 Pro 체험에만 쓸 수 있고, 현금으로 바꾸거나 양도할 수 없으며 탈퇴하면 사라집니다. 체험은 유료 구독으로 자동 전환되지 않습니다.',
          en: 'Points buy only a trial of Pro. They have no cash value, cannot be transferred and end with your account. A trial never turns into a paid subscription by itself.',
        },
        {
          ko: `초대 코드로 처음 가입하면 두 사람 모두 Pro ${INVITE_REWARD_DAYS}일을 받습니다. 재가입하거나 같은 메일함의 다른 주소로 가입하면 받을 수 없습니다.`,
          en: `When someone first joins with an invite code, both people get ${INVITE_REWARD_DAYS} days of Pro. Joining again, or under another address of the same mailbox, earns nothing.`,
        },
      ],
    },
    {
      heading: { ko: '회원의 기록과 의무', en: 'Your content and conduct' },
      points: [
        {
          ko: '메모와 질문에 관한 권리는 회원에게 있으며, 운영자는 서비스를 제공하는 데에만 이용합니다.',
          en: 'Your notes and questions remain yours. The operator uses them only to provide the service.',
        },
        {
          ko: '토론을 공유할 때에는 AI 생성 표시와 유의사항을 지우지 않아야 합니다.',
          en: 'When you share a debate, keep its AI label and disclaimer.',
        },
        {
          ko: '결과나 시세를 되팔거나 투자 권유·시세 조종에 쓰는 행위, 자동 수집, 한도 우회는 금지되며, 위반하면 이용이 제한될 수 있습니다.',
          en: 'Do not resell the output or the market data, use them to solicit trades or move prices, collect them automatically, or get around the limits. Doing so may cost you access.',
        },
      ],
    },
    {
      heading: { ko: '책임', en: 'Responsibility' },
      points: [
        {
          ko: 'AI의 결과와 시장 자료는 틀리거나 늦을 수 있고, 점검이나 외부 장애로 서비스가 멈출 수 있습니다.',
          en: 'AI output and market data can be wrong or late, and the service can stop for maintenance or an outside failure.',
        },
        {
          ko: '투자 결정과 그 결과의 책임은 회원에게 있습니다. 다만 운영자의 고의나 중대한 과실에 따른 책임과 법령이 보장하는 회원의 권리는 제한되지 않습니다.',
          en: 'You are responsible for your investment decisions and their results. This does not limit the operator’s liability for intent or gross negligence, or any right that the law gives you.',
        },
      ],
    },
    {
      heading: { ko: '약관의 변경과 준거법', en: 'Changes and governing law' },
      points: [
        {
          ko: '약관을 바꿀 때에는 시행 전에 홈 화면의 공지로 알립니다. 동의하지 않으면 탈퇴할 수 있습니다.',
          en: 'A change to these terms is announced on Home before it applies. If you do not agree, you can delete your account.',
        },
        {
          ko: '이 약관은 대한민국 법을 따릅니다.',
          en: 'The law of the Republic of Korea governs these terms.',
        },
      ],
    },
  ],
};

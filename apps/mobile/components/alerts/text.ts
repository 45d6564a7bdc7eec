import { defineText } from '@/lib/text/define-text';

export const useAlertsText = defineText('alerts', {
  title: { ko: '알림', en: 'Alerts' },
  unreadCount: { ko: '읽지 않은 알림 {{n}}개', en: '{{n}} unread' },
  unread: { ko: '읽지 않음', en: 'Unread' },
  markAllRead: { ko: '모두 읽음', en: 'Mark all as read' },
  empty: { ko: '아직 알림이 없어요', en: 'No alerts yet' },
  emptyHelp: {
    ko: '주가가 정해 둔 가격에 닿거나, 배당락일이 다가오거나, 토론의 판단이 바뀌는 조건이 충족되면 여기에서 알려드려요.',
    en: 'This is where you hear that a price has reached your level, an ex-dividend date is a day away, or a “wrong if” condition is met.',
  },
  openMarket: { ko: '관심 종목 보러 가기', en: 'Go to your watchlist' },
});

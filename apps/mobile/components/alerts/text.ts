import { defineText } from '@/lib/text/define-text';

export const useAlertsText = defineText('alerts', {
  title: { ko: '알림', en: 'Alerts' },
  unreadCount: { ko: '읽지 않은 알림 {{n}}개', en: '{{n}} unread' },
  unread: { ko: '읽지 않음', en: 'Unread' },
  markAllRead: { ko: '모두 읽음', en: 'Mark all as read' },
  empty: { ko: '아직 알림이 없어요', en: 'No alerts yet' },
  emptyHelp: {
    ko: '정해 둔 가격에 닿을 때, 배당락일 하루 전, 토론의 판단이 어긋날 때 알려 드려요.',
    en: 'This is where you hear that a price has reached your level, an ex-dividend date is a day away, or a “wrong if” condition is met.',
  },
  openMarket: { ko: '관심 종목 보러 가기', en: 'Go to your watchlist' },
});

import { defineText } from '@/lib/text/define-text';

export const useWatchlistText = defineText('watchlist', {
  add: { ko: '관심 종목에 담기', en: 'Add to watchlist' },
  added: { ko: '관심 종목에 담았어요', en: 'Added to your watchlist' },
  remove: { ko: '관심 종목에서 빼기', en: 'Remove from watchlist' },
  removed: { ko: '관심 종목에서 뺐어요', en: 'Removed from your watchlist' },
  removeTitle: { ko: '관심 종목에서 뺄까요?', en: 'Remove from your watchlist?' },
  removeMessage: {
    ko: '{{name}}에 설정해 둔 가격 알림도 함께 지워져요.',
    en: 'Your price alert for {{name}} will be deleted too.',
  },
  removeConfirm: { ko: '빼기', en: 'Remove' },
  priceAlert: { ko: '가격 알림', en: 'Price alert' },
  invitation: { ko: '원하는 가격에 닿으면 알려 드려요', en: 'Hear when it reaches your price' },
  waiting: { ko: '전송 대기 중', en: 'Waiting to send' },
  alertAbove: { ko: '{{level}} 이상', en: 'above {{level}}' },
  alertBelow: { ko: '{{level}} 이하', en: 'below {{level}}' },
  summary: { ko: '{{levels}} 알림', en: 'Alert {{levels}}' },
  noPrice: { ko: '지금은 현재가를 알 수 없어요', en: 'The price is unavailable right now' },
  price: { ko: '가격 입력', en: 'Enter a price' },
  off: { ko: '비워 두면 알리지 않아요', en: 'Leave it empty for no alert' },
  clear: { ko: '{{field}}: 알림 끄기', en: 'Turn off: {{field}}' },
  pick: { ko: '현재가 {{percent}}', en: '{{percent}} from the price' },
  reached: {
    ko: '현재가가 이미 이 조건에 맞아요. 저장하면 곧 알림이 와요.',
    en: 'The price is already there, so the alert will come soon after you save.',
  },
  stillReached: {
    ko: '이미 닿은 가격이에요. 벗어났다가 다시 닿으면 또 알려 드려요.',
    en: 'Already reached. It alerts again if the price leaves and comes back.',
  },
});

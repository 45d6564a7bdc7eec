import { defineText } from '@/lib/text/define-text';

export const useShellText = defineText('shell', {
  home: { ko: '홈', en: 'Home' },
  market: { ko: '시장', en: 'Market' },
  portfolio: { ko: '포트폴리오', en: 'Portfolio' },
  garden: { ko: '정원', en: 'Garden' },
  account: { ko: '계정', en: 'Account' },
  notFound: { ko: '찾을 수 없는 화면이에요', en: 'There is nothing at this address' },
  notFoundHelp: {
    ko: '주소가 바뀌었거나 잘못 입력됐을 수 있어요.',
    en: 'The link may be out of date or mistyped.',
  },
  outdated: { ko: '새로 고침이 필요해요', en: 'Wontak needs to reload' },
  outdatedHelp: {
    ko: '그사이 새 버전이 나온 것 같아요. 저장된 기록은 그대로 있어요.',
    en: 'A new version seems to be out. Everything you saved is still there.',
  },
  reload: { ko: '새로 고침', en: 'Reload' },
  crashed: { ko: '화면을 표시하지 못했어요', en: 'This screen could not be shown' },
  crashedHelp: {
    ko: '저장된 기록은 그대로 있어요. 다시 시도해 주세요.',
    en: 'Everything you saved is still there. Please try again.',
  },
});

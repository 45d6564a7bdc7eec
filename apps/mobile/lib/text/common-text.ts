import { failureOf, isOffline } from '../backend/failure';
import { defineText } from './define-text';

export const useCommonText = defineText('common', {
  appName: { ko: '원탁', en: 'Wontak' },
  back: { ko: '뒤로', en: 'Back' },
  close: { ko: '닫기', en: 'Close' },
  dismiss: { ko: '창 내리기', en: 'Dismiss' },
  cancel: { ko: '취소', en: 'Cancel' },
  save: { ko: '저장', en: 'Save' },
  delete: { ko: '삭제', en: 'Delete' },
  goHome: { ko: '홈으로 가기', en: 'Go to Home' },
  deleted: { ko: '삭제했어요', en: 'Deleted' },
  retry: { ko: '다시 시도', en: 'Retry' },
  seeAll: { ko: '전체 보기', en: 'See all' },
  loading: { ko: '불러오는 중', en: 'Loading' },
  today: { ko: '오늘', en: 'Today' },
  yesterday: { ko: '어제', en: 'Yesterday' },
  asOf: { ko: '{{time}} 기준', en: 'As of {{time}}' },
  offline: { ko: '오프라인', en: 'Offline' },
  offlineHelp: { ko: '연결을 확인하고 다시 시도해 주세요.', en: 'Check your connection and try again.' },
  couldNotLoad: { ko: '불러오지 못했어요', en: 'This could not be loaded' },
  unexpected: {
    ko: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    en: 'Something went wrong. Please try again shortly.',
  },
});

/** Puts a failed call into one sentence. The server words its own refusals. */
export function useFailureMessage() {
  const t = useCommonText();
  return (error: unknown) =>
    isOffline(error) ? `${t('offline')} · ${t('offlineHelp')}` : failureOf(error).message || t('unexpected');
}

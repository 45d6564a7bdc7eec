import type { FailureCode } from '@wontak/contracts/conversations';
import { defineText } from '@/lib/text/define-text';

export const useConversationText = defineText('conversation', {
  aiLabel: {
    ko: 'AI 참고 정보 · 투자 권유가 아닙니다',
    en: 'AI reference information · Not investment advice',
  },
  slow: {
    ko: 'AI 응답이 평소보다 늦어요. 끝내 오지 않으면 횟수는 차감되지 않아요.',
    en: 'The AI is slower than usual. If no answer comes, this will not be counted.',
  },
  disclaimer: {
    ko: 'AI가 만든 참고 정보이며 투자 권유가 아닙니다.\n틀릴 수 있고, 판단과 책임은 본인에게 있습니다.',
    en: 'AI-made reference, not investment advice.\nIt can be wrong. Your decisions are your own.',
  },
  jumpToNewest: { ko: '새 메시지', en: 'New messages' },

  matchesData: { ko: '자료와 일치', en: 'Matches the data' },
  period: { ko: '기준', en: 'As of' },
  source: { ko: '출처', en: 'Source' },
  allEvidence: { ko: '근거 자료 전체 보기', en: 'See all evidence' },
  fromHeadline: { ko: '뉴스에 나온 숫자', en: 'A figure from the news' },
  fromUser: { ko: '내가 말한 숫자', en: 'Your own figure' },
  fromUserHelp: {
    ko: '질문이나 메모에 직접 적은 숫자예요. 시세나 공시로 확인한 값은 아니에요.',
    en: 'You wrote this in a question or a note. It was not checked against prices or filings.',
  },
  quoted: { ko: '인용', en: 'Quoted' },

  more: { ko: '더 보기', en: 'More' },
  evidence: { ko: '근거 자료 보기', en: 'Evidence' },
  deleteTitle: { ko: '이 기록을 삭제할까요?', en: 'Delete this record?' },
  deleteMessage: {
    ko: '내용과 근거 자료가 모두 지워지고 되돌릴 수 없어요. 이미 쓴 횟수는 돌아오지 않아요.',
    en: 'Its text and evidence will be gone for good. Quota already used is not given back.',
  },
  goneTitle: { ko: '찾을 수 없는 기록이에요', en: 'This record was not found' },
  goneMessage: {
    ko: '이미 삭제됐거나 다른 계정의 기록이에요.',
    en: 'It was deleted, or belongs to another account.',
  },

  noQuotaUsed: { ko: '이용 횟수는 차감되지 않았어요', en: 'No quota was used' },
  checkingTitle: { ko: '결과를 확인하고 있어요', en: 'Checking the result' },
  checkingMessage: {
    ko: '마지막 순간에 연결이 끊겼어요. 서버에 닿는 대로 결과를 보여 드릴게요.',
    en: 'The connection dropped at the last moment. The result will show as soon as the server answers.',
  },

  share: { ko: '공유하기', en: 'Share' },
  copy: { ko: '복사하기', en: 'Copy' },
  copied: { ko: '클립보드에 복사했어요', en: 'Copied to the clipboard' },
  shareFailed: {
    ko: '공유하지 못했어요. 다시 시도해 주세요.',
    en: 'That could not be shared. Please try again.',
  },
  shareLength: { ko: '공유할 내용', en: 'What to share' },
  summary: { ko: '요약', en: 'Summary' },
  full: { ko: '전체 내용', en: 'Full text' },
  preview: { ko: '미리 보기', en: 'Preview' },
  includePersonal: { ko: '내 정보도 함께 보내기', en: 'Include my details' },
  personalLeftOut: {
    ko: '보유 현황, 메모, 질문이 드러나는 문장은 빼요',
    en: 'Sentences about your position, notes and questions are left out',
  },
  personalIncluded: {
    ko: '보유 현황, 메모, 질문이 드러날 수 있어요',
    en: 'Your position, notes and questions may show',
  },
  sharedBy: { ko: '[원탁 · AI 생성]', en: '[Wontak · AI-generated]' },
});

export const useFailureReason = defineText<FailureCode>('failure-reason', {
  disconnected: { ko: '도중에 연결이 끊겼어요.', en: 'The connection was lost partway.' },
  no_receipt: {
    ko: '결과를 받기 전에 연결이 끊겼어요.',
    en: 'The connection was lost before the result arrived.',
  },
  replaced: { ko: '새로 하나를 시작해서 여기서 멈췄어요.', en: 'It stopped because you started another.' },
  deleted: { ko: '끝나기 전에 삭제됐어요.', en: 'It was deleted before it finished.' },
  quota_exceeded: {
    ko: '끝나기 전에 이번 달 횟수를 모두 썼어요.',
    en: "This month's allowance ran out before it finished.",
  },
  model_unavailable: { ko: 'AI가 지금 응답하지 않아요.', en: 'The AI is not responding right now.' },
  model_unusable: {
    ko: 'AI의 답이 검증을 통과하지 못했어요.',
    en: "The AI's reply did not pass our checks.",
  },
  interrupted: { ko: '서버가 도중에 멈췄어요.', en: 'Our server stopped partway.' },
  internal: { ko: '서버에 문제가 생겼어요.', en: 'Something went wrong on our side.' },
});

import { defineRefusal } from './refusal';

export const signedOut = defineRefusal(401, 'signed_out', {
  ko: '로그인이 만료됐어요. 다시 로그인해 주세요.',
  en: 'Your session has ended. Please sign in again.',
});

export const consentRequired = defineRefusal(403, 'consent_required', {
  ko: '먼저 유의사항에 동의해 주세요.',
  en: 'Please agree to the disclaimer first.',
});

export const notFound = defineRefusal(404, 'not_found', {
  ko: '찾을 수 없어요. 이미 삭제됐을 수 있어요.',
  en: 'We could not find that. It may have been deleted.',
});

export const notJson = defineRefusal(400, 'invalid', {
  ko: '요청 본문이 올바른 UTF-8 JSON이 아니에요.',
  en: 'The request body is not valid JSON in UTF-8.',
});

const size = (bytes: number) => (bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} kB`);

export const tooLarge = defineRefusal<{ maxBytes: number }>(413, 'too_large', {
  ko: ({ maxBytes }) => `용량이 너무 커요. ${size(maxBytes)}까지 보낼 수 있어요.`,
  en: ({ maxBytes }) => `That is too large. The limit is ${size(maxBytes)}.`,
});

export const serverFault = defineRefusal(500, 'internal', {
  ko: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
  en: 'Something went wrong on our side. Please try again shortly.',
});

export const unavailable = defineRefusal(503, 'unavailable', {
  ko: '지금은 서비스를 잠시 이용할 수 없어요. 저장된 내용은 그대로 있으니 잠시 후 다시 시도해 주세요.',
  en: 'Wontak is briefly unavailable. What you saved is safe. Please try again shortly.',
});

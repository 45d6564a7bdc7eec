import { defineRefusal } from '../../http/refusal';

export const wrongCode = defineRefusal<{ triesLeft: number }>(400, 'code_wrong', {
  ko: ({ triesLeft }) => `인증 코드가 맞지 않아요. ${triesLeft}번 더 입력할 수 있어요.`,
  en: ({ triesLeft }) => `That code is not right. ${triesLeft === 1 ? '1 try' : `${triesLeft} tries`} left.`,
});

export const deadCode = defineRefusal(400, 'code_expired', {
  ko: '이 코드는 더 이상 쓸 수 없어요. 새 코드를 받아 주세요.',
  en: 'That code can no longer be used. Please ask for a new one.',
});

export const mailUnavailable = defineRefusal(503, 'mail_unavailable', {
  ko: '메일을 보내지 못했어요. 주소를 확인하고 잠시 후 다시 시도해 주세요.',
  en: 'We could not send the e-mail. Check the address and try again shortly.',
});

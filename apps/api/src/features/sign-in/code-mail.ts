import type { Language } from '@wontak/contracts/common';
import { SIGN_IN_CODE_MINUTES } from '@wontak/contracts/sign-in';

export const codeMail: Record<Language, (code: string) => { subject: string; text: string }> = {
  ko: (code) => ({
    subject: '원탁 로그인 인증 코드',
    text: `인증 코드: ${code}\n\n${SIGN_IN_CODE_MINUTES}분 안에 원탁에 입력해 주세요. 누구에게도 알려 주지 마세요.\n요청한 적이 없다면 이 메일은 무시하셔도 돼요.`,
  }),
  en: (code) => ({
    subject: 'Your Wontak sign-in code',
    text: `Your code: ${code}\n\nEnter it in Wontak within ${SIGN_IN_CODE_MINUTES} minutes, and share it with nobody.\nIf you did not ask for it, you can ignore this e-mail.`,
  }),
};

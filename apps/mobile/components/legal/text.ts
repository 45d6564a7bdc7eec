import { defineText } from '@/lib/text/define-text';

export const useLegalText = defineText('legal', {
  overview: { ko: '유의사항 및 약관', en: 'Disclaimer and terms' },
  disclaimer: { ko: '투자 유의사항', en: 'Disclaimer' },
  terms: { ko: '이용약관', en: 'Terms of service' },
  privacy: { ko: '개인정보 처리방침', en: 'Privacy policy' },
  revised: { ko: '{{day}} 시행', en: 'In force from {{day}}' },
  operator: { ko: '운영자 정보', en: 'The operator' },
  unpublished: {
    ko: '운영자가 아직 정보를 등록하지 않았습니다.',
    en: 'The operator of this server has not published its details.',
  },
  name: { ko: '운영자', en: 'Name' },
  registration: { ko: '사업자 정보', en: 'Registration' },
  address: { ko: '주소', en: 'Address' },
  contact: { ko: '문의', en: 'Contact' },
  privacyOfficer: { ko: '개인정보 보호책임자', en: 'Privacy officer' },
  modelRecipient: { ko: 'AI 모델 제공사', en: 'AI model provider' },
  otherRecipients: { ko: '그 밖의 수탁자', en: 'Other processors' },
});

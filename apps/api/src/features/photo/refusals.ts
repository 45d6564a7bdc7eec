import { limits } from '@wontak/contracts/limits';
import { formatNumber } from '@wontak/rules/format-number';
import { defineRefusal, type Refusal } from '../../http/refusal';
import type { OcrProblem } from '../../integrations/ocr/ocr';

export const ocrRefusals: Record<OcrProblem, () => Refusal> = {
  notImage: defineRefusal(400, 'not_image', {
    ko: '이미지로 열 수 없는 파일이에요. PNG, JPEG, WebP 파일을 골라 주세요.',
    en: 'That file does not open as an image. Choose a PNG, JPEG or WebP.',
  }),
  heic: defineRefusal(400, 'heic_image', {
    ko: 'HEIC 사진은 읽을 수 없어요. 화면을 캡처하거나 JPEG로 저장해서 골라 주세요.',
    en: 'HEIC photos cannot be read. Choose a screenshot, or save it as a JPEG.',
  }),
  tooManyPixels: defineRefusal(413, 'too_many_pixels', {
    ko: `이미지가 너무 커요. ${formatNumber(limits.imagePixels / 1e4)}만 화소까지 읽을 수 있어요.`,
    en: `That image is too large. The limit is ${limits.imagePixels / 1e6} megapixels.`,
  }),
  busy: defineRefusal(429, 'reader_busy', {
    ko: '지금 읽고 있는 사진이 많아요. 잠시 후 다시 시도해 주세요.',
    en: 'Many screenshots are being read right now. Please try again shortly.',
  }),
  tooSlow: defineRefusal(400, 'image_too_complex', {
    ko: '읽는 데 너무 오래 걸려요. 잔고 화면을 한 화면씩 캡처해 주세요.',
    en: 'That took too long to read. Capture your holdings one screen at a time.',
  }),
};

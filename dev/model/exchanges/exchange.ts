import type { Wording } from '../wording';

/** The argument over one claim, through rounds 2 and 3. `{who}` is the colleague spoken to. */
export interface Exchange {
  /** The claim as a noun phrase, for a colleague who agrees with it. */
  gist: Wording;
  /** What a colleague with evidence to the contrary says. */
  objection: Wording;
  /** Asked by either kind of colleague. */
  question: Wording;
  /** The claim's author answers that question. */
  concession: Wording;
}

/** For a turn in which the stand-in recognises nothing, such as one that a test has rewritten. */
export const anyClaim: Exchange & { lean: number } = {
  lean: 0,
  gist: ['근거', 'the evidence'],
  objection: [
    '{who}, 그 말씀만으로는 그림이 다 그려지지 않아요.',
    '{who}, that is only part of the picture.',
  ],
  question: ['그 근거만으로 석 달을 내다볼 수 있을까요?', 'Is that enough to see three months ahead?'],
  concession: [
    '{who}, 제 근거가 전부는 아니라는 점은 받아들일게요.',
    '{who}, I accept that my evidence is not the whole story.',
  ],
};

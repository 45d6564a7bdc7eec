import type { Box, Span } from './geometry';

export interface Word extends Span {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** A run of words, read twice. The Korean reader knows no Latin letters, and the English one no Hangul. */
export interface Cell extends Box {
  korean: Word[];
  english: Word[];
}

export type Page = Cell[];

export type OcrProblem = 'notImage' | 'heic' | 'tooManyPixels' | 'busy' | 'tooSlow';

export class OcrError extends Error {
  constructor(readonly problem: OcrProblem) {
    super(problem);
  }
}

export interface Ocr {
  /** Rejects with an `OcrError` for anything that the sender can put right. */
  read(image: Uint8Array): Promise<Page>;
  close(): Promise<void>;
}

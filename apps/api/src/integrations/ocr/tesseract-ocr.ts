import { createRequire } from 'node:module';
import { join } from 'node:path';
import pLimit from 'p-limit';
import Tesseract from 'tesseract.js';
import { cutOut } from './cut-out';
import { findMarks } from './find-marks';
import type { Box } from './geometry';
import { OcrError, type Ocr, type Page, type Word } from './ocr';
import { inspectImage, prepareImage, type GreyImage } from './prepare-image';
import { toTextBoxes } from './text-boxes';

const MAX_WAITING = 8;
/** Enough that neither reader waits for the other. */
const CUTTINGS_AHEAD = 16;
const IDLE_MS = 120_000;
/** A photograph of a busy scene can keep a reader going for minutes. */
const TIME_LIMIT_MS = 45_000;

const READING = {
  tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
  // Each reader would try the other's script again as white on black.
  tessedit_do_invert: '0',
  // The reader's remarks would otherwise be printed. This file is in its own memory.
  debug_file: '/dev/null',
};

const { resolve } = createRequire(import.meta.url);

const startReader = (language: 'kor' | 'eng') =>
  new Promise<Tesseract.Worker>((started, failed) => {
    Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
      langPath: join(resolve(`@tesseract.js-data/${language}`), '../4.0.0_best_int'),
      // Otherwise the language data is copied into the working folder.
      cacheMethod: 'none',
      // Without a handler, a reader's error ends the process.
      errorHandler: failed,
    }).then(started, failed);
  }).then((reader) => reader.setParameters(READING).then(() => reader));

const startReaders = () => Promise.all([startReader('kor'), startReader('eng')]);

async function readWords(
  reader: Tesseract.Worker,
  { file, offset }: ReturnType<typeof cutOut>,
): Promise<Word[]> {
  const { data } = await reader.recognize(file, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: offset + bbox.x0,
      right: offset + bbox.x1,
    }));
}

/** Reads one image at a time, in a thread for each language. The threads live only while images come. */
export function createTesseractOcr(): Ocr {
  const inTurn = pLimit(1);
  let readers: ReturnType<typeof startReaders> | undefined;
  let timer: NodeJS.Timeout | undefined;

  async function release() {
    clearTimeout(timer);
    const running = readers?.catch(() => []);
    readers = undefined;
    for (const reader of (await running) ?? []) await reader.terminate();
  }

  async function readPage(image: GreyImage, signal: AbortSignal): Promise<Page> {
    const [[kor, eng], marks] = await Promise.all([(readers ??= startReaders()), findMarks(image)]);
    const readCell = async (box: Box) => {
      // A reader that has been ended throws where nothing can catch it.
      signal.throwIfAborted();
      const cutting = cutOut(image, box);
      const [korean, english] = await Promise.all([readWords(kor, cutting), readWords(eng, cutting)]);
      return { ...box, korean, english };
    };
    // Half of a line, at the edge of a scrolled list, reads as other digits.
    const boxes = toTextBoxes(marks).filter(({ top, bottom }) => top > 0 && bottom < image.height);
    return pLimit(CUTTINGS_AHEAD).map(boxes, readCell);
  }

  async function readInTime(image: GreyImage) {
    clearTimeout(timer);
    const overdue = new Promise<never>((_, reject) => {
      timer = setTimeout(reject, TIME_LIMIT_MS, new OcrError('tooSlow'));
    });
    const reading = new AbortController();
    const page = await Promise.race([readPage(image, reading.signal), overdue]).catch(
      async (error: unknown) => {
        reading.abort();
        await release();
        throw error;
      },
    );
    clearTimeout(timer);
    timer = setTimeout(release, IDLE_MS);
    return page;
  }

  return {
    async read(image) {
      const size = await inspectImage(image);
      if (inTurn.pendingCount >= MAX_WAITING) throw new OcrError('busy');
      return inTurn(async () => readInTime(await prepareImage(image, size)));
    },
    close() {
      inTurn.clearQueue();
      return inTurn(release);
    },
  };
}

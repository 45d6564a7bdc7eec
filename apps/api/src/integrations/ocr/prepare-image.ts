import { limits } from '@wontak/contracts/limits';
import sharp from 'sharp';
import { median } from './geometry';
import { OcrError } from './ocr';

const FORMATS = ['png', 'jpeg', 'webp', 'heif'];
/** At this width a phone's smallest text is about 40 pixels high. */
const UPRIGHT_WIDTH = 1600;
const SIDEWAYS_WIDTH = 3000;
const MAX_HEIGHT = 16_000;
const SAMPLE_STEP = 16;
const SAME_GREY = 8;
/** No line of text covers this share of a row. */
const NEW_GROUND = 0.8;

export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
  /** The grey behind each row. Ink is what differs from it, so dark screens and headers need nothing more. */
  grounds: Uint8Array;
}

// The cache would keep people's screenshots in memory.
sharp.cache(false);

const unreadable = () => Promise.reject(new OcrError('notImage'));

/** Reads only the header, so a refusal is quick. */
export async function inspectImage(image: Uint8Array) {
  const { format, compression, autoOrient } = await Promise.resolve()
    .then(() => sharp(image, { limitInputPixels: false }).metadata())
    .catch(unreadable);
  if (!FORMATS.includes(format)) throw new OcrError('notImage');
  if (compression === 'hevc') throw new OcrError('heic');
  if (autoOrient.width * autoOrient.height > limits.imagePixels) throw new OcrError('tooManyPixels');
  return autoOrient;
}

function groundsOf(pixels: Buffer, width: number, height: number) {
  let ground = 255;
  return Uint8Array.from({ length: height }, (_, y) => {
    const unlike: number[] = [];
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      const grey = pixels.readUInt8(y * width + x);
      if (Math.abs(grey - ground) > SAME_GREY) unlike.push(grey);
    }
    if (unlike.length * SAMPLE_STEP > NEW_GROUND * width) ground = median(unlike);
    return ground;
  });
}

/** Upright, grey, and at the size that reads best. */
export async function prepareImage(
  image: Uint8Array,
  size: { width: number; height: number },
): Promise<GreyImage> {
  // A strip cut from an upright screenshot is wide too, but has no more pixels across than the phone.
  const isSideways = size.width > Math.max(size.height, UPRIGHT_WIDTH);
  const { data, info } = await sharp(image, { autoOrient: true })
    .flatten({ background: 'white' })
    .greyscale()
    .resize(isSideways ? SIDEWAYS_WIDTH : UPRIGHT_WIDTH, MAX_HEIGHT, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const { width, height } = info;
  return { pixels: data, width, height, grounds: groundsOf(data, width, height) };
}

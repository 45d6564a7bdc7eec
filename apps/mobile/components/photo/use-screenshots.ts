import { limits } from '@wontak/contracts/limits';
import type { PhotoRow } from '@wontak/contracts/photo';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureOf } from '@/lib/backend/failure';
import { pickedFile } from '@/lib/platform/picked-file';
import { readScreenshot } from '@/lib/queries/photo';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { showToast } from '../ui/Toasts';
import { usePhotoText } from './text';

const AT_ONCE = 20;

type Outcome = { rows: PhotoRow[] } | { problem: string; canRetry: boolean };

export interface Screenshot {
  image: ImagePickerAsset;
  /** Left out until it has been read. */
  outcome?: Outcome;
}

/** The others make way when more are picked. */
const isOfUse = ({ outcome }: Screenshot) =>
  !outcome || ('rows' in outcome ? outcome.rows.length > 0 : outcome.canRetry);

const pickImages = () =>
  launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: AT_ONCE,
    // These two turn HEIC into JPEG: the first on iOS, and any quality below 1 on Android.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.95,
  });

/** The picked images, which are read one after another. A failure stays with its image. */
export function useScreenshots(onRows: (rows: PhotoRow[]) => void) {
  const t = usePhotoText();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const [all, setAll] = useState<Screenshot[]>([]);
  const reading = all.find(({ outcome }) => !outcome);

  const settle = ({ image }: Screenshot, outcome?: Outcome) =>
    setAll((earlier) => earlier.map((other) => (other.image === image ? { image, outcome } : other)));

  const read = useEffectEvent(async ({ image }: Screenshot, signal: AbortSignal): Promise<Outcome> => {
    try {
      const file = pickedFile(image);
      if (file.size > limits.imageBytes)
        return { problem: t('tooLarge', { limit: limits.imageBytes / 2 ** 20 }), canRetry: false };
      return await dispatch(readScreenshot(new Uint8Array(await file.arrayBuffer()), signal));
    } catch (error) {
      return { problem: failureMessage(error), canRetry: ![400, 413].includes(failureOf(error).status) };
    }
  });

  const finish = useEffectEvent((screenshot: Screenshot, outcome: Outcome) => {
    if ('rows' in outcome) onRows(outcome.rows);
    settle(screenshot, outcome);
  });

  useEffect(() => {
    if (!reading) return;
    const controller = new AbortController();
    void read(reading, controller.signal).then(
      (outcome) => controller.signal.aborted || finish(reading, outcome),
    );
    return () => controller.abort();
  }, [reading]);

  return {
    all,
    reading,
    retry: (screenshot: Screenshot) => settle(screenshot),
    pick: () =>
      pickImages().then(
        ({ assets }) =>
          assets && setAll((earlier) => [...earlier.filter(isOfUse), ...assets.map((image) => ({ image }))]),
        () => showToast(t('notOpened')),
      ),
  };
}

export type Screenshots = ReturnType<typeof useScreenshots>;

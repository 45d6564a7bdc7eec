import { reviewRows, withScreenshot, type FoundRow, type RowEdits } from '@wontak/rules/photo-review';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { saveReviewed } from '@/lib/queries/photo';
import { usePortfolio } from '@/lib/queries/portfolio';
import { useSaveAndLeave } from '../portfolio/use-save-and-leave';
import { Banner } from '../ui/Banner';
import { DiscardGuard } from '../ui/DiscardGuard';
import { StackHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { OnlineButton } from '../ui/OnlineButton';
import { Screen, ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PhotoIntro, PhotoTips } from './PhotoIntro';
import { ReviewList } from './ReviewList';
import { ScreenshotsCard } from './ScreenshotsCard';
import { usePhotoText } from './text';
import { useScreenshots } from './use-screenshots';

export function PhotoImportScreen() {
  const t = usePhotoText();
  // Without the holdings, a stock from an earlier photo would be added a second time.
  const portfolio = usePortfolio();
  const [found, setFound] = useState<FoundRow[]>([]);
  const screenshots = useScreenshots((read) => {
    const more = read.map((row) => ({ id: randomUUID(), read: row, edits: {} }));
    setFound((earlier) => withScreenshot(earlier, more));
  });
  const { save, saved, busy, problem } = useSaveAndLeave();
  const rows = reviewRows(found, portfolio.data?.holdings ?? []);
  const toFix = rows.filter((row) => row.problem).length;

  const edit = (edits: RowEdits, id?: string) =>
    setFound((all) =>
      all.map((row) => (!id || row.id === id ? { ...row, edits: { ...row.edits, ...edits } } : row)),
    );

  return (
    <Screen>
      <StackHeader title={t('title')} backTo="/portfolio" />
      {screenshots.all.length ? (
        <ReviewList
          header={<ScreenshotsCard {...screenshots} rowCount={found.length} />}
          placeholder={screenshots.reading ? <SkeletonRows rows={5} /> : <PhotoTips />}
          rows={rows}
          removedCount={found.length - rows.length}
          onEdit={edit}
          onPutBack={() => edit({ removed: false })}
        />
      ) : (
        <ScreenScroll tabIndex={0}>
          <Loadable query={portfolio} skeleton={<Skeleton height={280} />}>
            {() => <PhotoIntro />}
          </Loadable>
        </ScreenScroll>
      )}
      <ScreenSection>
        {!!problem && <Banner tone="danger" message={problem} />}
        {toFix > 0 && (
          <Text aria-live="polite" variant="small" color="caution" align="center">
            {t('blocked', { n: toFix })}
          </Text>
        )}
        {rows.length ? (
          <OnlineButton
            label={t('confirm')}
            busy={busy}
            disabled={toFix > 0 || !!screenshots.reading}
            onPress={() => save(saveReviewed(rows))}
          />
        ) : (
          !screenshots.reading && (
            <OnlineButton
              icon="images-outline"
              label={t(screenshots.all.length ? 'chooseOthers' : 'choose')}
              disabled={!portfolio.data}
              onPress={screenshots.pick}
            />
          )
        )}
      </ScreenSection>
      <DiscardGuard unsaved={(rows.length > 0 || !!screenshots.reading) && !saved} />
    </Screen>
  );
}

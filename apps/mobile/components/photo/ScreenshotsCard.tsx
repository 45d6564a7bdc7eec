import { useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { usePhotoText } from './text';
import { AddThumbnail, Thumbnail } from './Thumbnail';
import type { Screenshot, Screenshots } from './use-screenshots';

function Trouble({
  label,
  outcome,
  onRetry,
}: Pick<Screenshot, 'outcome'> & { label: string; onRetry(): void }) {
  const t = usePhotoText();
  const common = useCommonText();
  if (!outcome) return null;
  if ('rows' in outcome)
    return outcome.rows.length ? null : <Banner tone="neutral" message={`${label}: ${t('nothing')}`} />;
  return (
    <Banner
      tone="danger"
      message={`${label}: ${outcome.problem}`}
      action={
        outcome.canRetry && (
          <Button compact kind="plain" tone="danger" label={common('retry')} onPress={onRetry} />
        )
      }
    />
  );
}

export function ScreenshotsCard({ all, reading, pick, retry, rowCount }: Screenshots & { rowCount: number }) {
  const t = usePhotoText();
  const online = useOnline();
  const done = all.filter(({ outcome }) => outcome).length;
  const wasRead = ({ outcome }: Screenshot) => outcome && 'rows' in outcome;
  const state = reading ? 'reading' : rowCount ? 'found' : all.some(wasRead) ? 'nothing' : 'notRead';
  const title =
    state === 'reading'
      ? t(all.length > 1 ? 'readingNth' : 'readingOne', { n: done + 1, total: all.length })
      : t(state, { n: rowCount });
  const titleSaysAll = state === 'nothing' && all.every(wasRead);
  const labelOf = (index: number) => t('screenshot', { n: index + 1 });

  return (
    <Card>
      <Column gap={2} aria-live="polite">
        <Text variant="headline">{title}</Text>
        <Text variant="small" color="muted">
          {t(`${state}Help`)}
        </Text>
      </Column>
      {reading && <ProgressBar label={title} share={(done + 0.5) / all.length} />}
      <Row wrap>
        {all.map((screenshot, index) => (
          <Thumbnail key={index} label={labelOf(index)} isReading={screenshot === reading} {...screenshot} />
        ))}
        <AddThumbnail aria-label={t('addMore')} disabled={!online} onPress={pick} />
      </Row>
      {!titleSaysAll &&
        all.map((screenshot, index) => (
          <Trouble
            key={index}
            label={labelOf(index)}
            outcome={screenshot.outcome}
            onRetry={() => retry(screenshot)}
          />
        ))}
    </Card>
  );
}

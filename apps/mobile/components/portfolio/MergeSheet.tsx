import { limits } from '@wontak/contracts/limits';
import type { Holding } from '@wontak/contracts/portfolio';
import { mergeHoldings, noteFits, type NotedLot } from '@wontak/rules/holding-draft';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FigureLine } from './FigureLine';
import { useFormText } from './text';
import { useFigures } from './use-figures';

interface MergeSheetProps {
  held: Holding;
  added: NotedLot;
  onMerge(merged: NotedLot): void;
  onKeepApart(): void;
  onClose(): void;
}

export function MergeSheet({ held, added, onMerge, onKeepApart, onClose }: MergeSheetProps) {
  const t = useFormText();
  const figures = useFigures();
  const merged = mergeHoldings(held, added);
  const canMerge = noteFits(merged.note);
  return (
    <Sheet open title={t('mergeTitle')} onClose={onClose}>
      <Text>{t('mergeHelp')}</Text>
      <Card gap={8}>
        <FigureLine label={t('held')}>{figures.lot(held, held.currency)}</FigureLine>
        <FigureLine label={t('adding')}>{figures.lot(added, held.currency)}</FigureLine>
        <Divider />
        <FigureLine label={t('merged')} color="primary">
          {figures.lot(merged, held.currency)}
        </FigureLine>
      </Card>
      {!canMerge && <Banner message={t('notesTooLong', { limit: limits.noteCharacters })} />}
      <Button label={t('merge')} disabled={!canMerge} onPress={() => onMerge(merged)} />
      <Button kind="outline" label={t('keepApart')} onPress={onKeepApart} />
    </Sheet>
  );
}

import { formatAmount } from '@wontak/rules/format-amount';
import type { ReviewRow, RowEdits } from '@wontak/rules/photo-review';
import { useState } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { LotFields, useLotInputs } from '../portfolio/LotFields';
import { useFormText } from '../portfolio/text';
import { useHoldingDraft } from '../portfolio/use-holding-draft';
import { StockRow } from '../stocks/StockRow';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EditorSheet } from '../ui/EditorSheet';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { StockFinder } from './StockFinder';
import { usePhotoText } from './text';

interface RowEditorProps {
  row: ReviewRow;
  onEdit(edits: RowEdits): void;
  onClose(): void;
}

export function RowEditor({ row, onEdit, onClose }: RowEditorProps) {
  const t = usePhotoText();
  const formText = useFormText();
  const language = useLanguage();
  const [stock, setStock] = useState(row.stock);
  const [keptApart, setKeptApart] = useState(row.keptApart);
  const [searching, setSearching] = useState(false);
  const { market } = stock ?? row.read;
  // A cost read in dollars must not pass for won.
  const avgCost = market === 'KRX' && row.currency === 'USD' ? '' : row.avgCost;
  const draft = useHoldingDraft(market, {
    source: 'photo',
    note: '',
    quantity: row.quantity,
    currency: row.currency,
    avgCost,
  });
  const inputs = useLotInputs(draft);
  const earlier = row.earlier?.symbol === stock?.symbol && row.earlier;
  const earlierLabel =
    earlier && t('earlier', { shares: formatAmount(earlier.quantity, 'shares', language) });

  function finish(edits: RowEdits) {
    onEdit(edits);
    onClose();
  }

  function save() {
    const lot = inputs.submit();
    if (lot) finish({ ...lot, currency: draft.currency, stock, keptApart });
  }

  if (searching)
    return <StockFinder name={row.read.name} onPick={setStock} onClose={() => setSearching(false)} />;
  const search = (
    <Button
      compact
      kind="tinted"
      label={stock ? formText('change') : t('search')}
      onPress={() => setSearching(true)}
    />
  );
  return (
    <EditorSheet
      title={t('edit')}
      accessory={
        <Button
          compact
          kind="tinted"
          tone="danger"
          label={t('remove')}
          onPress={() => finish({ removed: true })}
        />
      }
      unsaved={draft.isChanged || stock !== row.stock || keptApart !== row.keptApart}
      onSave={save}
      onClose={onClose}
    >
      <RowGroup>
        {stock ? (
          <StockRow stock={stock} trailing={search} />
        ) : (
          <ListRow
            leading={<Badge icon="help" tone="caution" />}
            title={row.read.name}
            subtitle={t('stock')}
            trailing={search}
          />
        )}
      </RowGroup>
      <LotFields draft={draft} {...inputs} submitted={inputs.submitted || !!row.problem} onSubmit={save} />
      {row.costEstimated && draft.avgCost === row.avgCost && (
        <Banner tone="neutral" icon="calculator-outline" message={t('estimatedHelp')} />
      )}
      {!!earlierLabel && (
        <Column gap={2}>
          <Text aria-hidden variant="small" weight="semibold" color="muted">
            {earlierLabel}
          </Text>
          <Segmented
            spread
            label={earlierLabel}
            options={(['update', 'keepBoth'] as const).map((value) => ({ value, label: t(value) }))}
            value={keptApart ? 'keepBoth' : 'update'}
            onChange={(choice) => setKeptApart(choice === 'keepBoth')}
          />
        </Column>
      )}
    </EditorSheet>
  );
}

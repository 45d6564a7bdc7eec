import type { ReviewRow, RowEdits } from '@wontak/rules/photo-review';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/Headers';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScreenList } from '../ui/ScreenScroll';
import { ReviewedRow } from './ReviewedRow';
import { RowEditor } from './RowEditor';
import { StockFinder } from './StockFinder';
import { usePhotoText } from './text';

interface ReviewListProps {
  header: ReactNode;
  /** Stands in for the rows while there are none. */
  placeholder: ReactElement;
  rows: ReviewRow[];
  removedCount: number;
  onEdit(edits: RowEdits, id: string): void;
  onPutBack(): void;
}

/** The rows that block saving come first. */
export function ReviewList({ header, placeholder, rows, removedCount, onEdit, onPutBack }: ReviewListProps) {
  const t = usePhotoText();
  const [open, setOpen] = useState<{ id: string; inSearch?: boolean }>();
  const openRow = rows.find(({ id }) => id === open?.id);
  const close = () => setOpen(undefined);
  return (
    <>
      <ScreenList
        header={
          <>
            <OfflineNotice />
            {header}
          </>
        }
        items={[...rows.filter(({ problem }) => problem), ...rows.filter(({ problem }) => !problem)]}
        placeholder={placeholder}
        keyExtractor={({ id }) => id}
        groups={{
          of: ({ problem }) => t(problem ? 'toFix' : 'ready'),
          renderHeading: (title) => <SectionHeader title={title} />,
        }}
        renderRow={(row) => (
          <ReviewedRow
            row={row}
            onOpen={() => setOpen({ id: row.id })}
            onSearch={() => setOpen({ id: row.id, inSearch: true })}
            onEdit={(edits) => onEdit(edits, row.id)}
          />
        )}
        footer={
          removedCount > 0 && (
            <Banner
              tone="neutral"
              icon="remove-circle-outline"
              message={t('removed', { n: removedCount })}
              action={<Button compact kind="plain" label={t('putBack')} onPress={onPutBack} />}
            />
          )
        }
      />
      {openRow &&
        (open?.inSearch ? (
          <StockFinder
            name={openRow.read.name}
            onPick={(stock) => onEdit({ stock }, openRow.id)}
            onClose={close}
          />
        ) : (
          <RowEditor row={openRow} onEdit={(edits) => onEdit(edits, openRow.id)} onClose={close} />
        ))}
    </>
  );
}

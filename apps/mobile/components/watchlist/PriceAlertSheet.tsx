import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoney } from '@wontak/rules/format-number';
import { levelNames, levelsOverlap, overlapWords, readLevel } from '@wontak/rules/price-alerts';
import { stockName } from '@wontak/rules/stock-name';
import { useState } from 'react';
import { useLiveQuote } from '@/components/market/use-live-quote';
import { editWatchItem, type ShownWatchItem } from '@/lib/queries/watchlist';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { RowGroup } from '../ui/Card';
import { EditorSheet } from '../ui/EditorSheet';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useSave } from '../ui/use-save';
import { LevelField } from './LevelField';
import { useWatchlistText } from './text';

function CurrentPrice({ stock, quote }: { stock: Stock; quote?: Quote }) {
  const t = useWatchlistText();
  const asOfLabel = useAsOf();
  const language = useLanguage();
  return (
    <RowGroup>
      <ListRow
        title={stockName(stock, language)}
        subtitle={quote ? asOfLabel(quote.asOf) : t('noPrice')}
        trailing={
          quote && (
            <Text variant="headline" tabular>
              {formatMoney(quote.price, quote.currency, language)}
            </Text>
          )
        }
      />
    </RowGroup>
  );
}

export function PriceAlertSheet({
  stock,
  item,
  onClose,
}: {
  stock: Stock;
  item?: ShownWatchItem;
  onClose(): void;
}) {
  const t = useWatchlistText();
  const language = useLanguage();
  const quote = useLiveQuote(stock.symbol) ?? item?.quote;
  const [saved] = useState({ alertAbove: item?.alertAbove ?? '', alertBelow: item?.alertBelow ?? '' });
  const [typed, setTyped] = useState(saved);
  const [submitted, setSubmitted] = useState(false);
  const { save, busy, problem } = useSave(onClose);

  const [alertAbove, alertBelow] = levelNames.map((name) => readLevel(name, typed[name], stock.currency));
  const levels = alertAbove !== undefined && alertBelow !== undefined && { alertAbove, alertBelow };
  const overlap = levels && levelsOverlap(levels);

  function submit() {
    setSubmitted(true);
    if (levels && !overlap) void save(editWatchItem({ stock, ...levels }));
  }

  return (
    <EditorSheet
      title={t('priceAlert')}
      unsaved={levelNames.some((name) => typed[name] !== saved[name])}
      busy={busy}
      problem={submitted && overlap ? overlapWords[language] : problem}
      onSave={submit}
      onClose={onClose}
    >
      <CurrentPrice stock={stock} quote={quote} />
      {levelNames.map((name) => (
        <LevelField
          key={name}
          name={name}
          currency={stock.currency}
          price={quote?.price}
          typed={typed[name]}
          saved={saved[name]}
          submitted={submitted}
          onChange={(text) => setTyped({ ...typed, [name]: text })}
          onSubmit={submit}
        />
      ))}
    </EditorSheet>
  );
}

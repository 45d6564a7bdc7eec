import type { Portfolio } from '@wontak/contracts/portfolio';
import { formatAmount } from '@wontak/rules/format-amount';
import { useState } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { useAsOf } from '@/lib/text/time-labels';
import { useShellText } from '../shell/text';
import { TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { usePortfolioText } from './text';
import { useWaysToAdd } from './use-ways-to-add';

export function PortfolioHeader({ portfolio, onEditCash }: { portfolio?: Portfolio; onEditCash(): void }) {
  const t = usePortfolioText();
  const shell = useShellText();
  const asOfLabel = useAsOf();
  const language = useLanguage();
  const ways = useWaysToAdd();
  const [adding, setAdding] = useState(false);

  const { quotes = [], usdKrw, cash } = portfolio ?? {};
  const rate = quotes.length || Number(cash?.usd) ? usdKrw : null;
  const pricedAt =
    quotes
      .map(({ asOf }) => asOf)
      .sort()
      .at(-1) ?? rate?.asOf;
  const basis = joinPhrases(
    pricedAt && asOfLabel(pricedAt),
    rate && t('rate', { won: formatAmount(String(rate.rate), 'KRW', language) }),
  );

  return (
    <>
      <TabHeader
        title={shell('portfolio')}
        subtitle={basis || t('intro')}
        actions={portfolio && <IconButton icon="add" label={t('add')} onPress={() => setAdding(true)} />}
      />
      <MenuSheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('add')}
        items={[
          ...ways,
          { icon: 'wallet-outline', label: t('editCash'), detail: t('cashHelp'), onPress: onEditCash },
        ]}
      />
    </>
  );
}

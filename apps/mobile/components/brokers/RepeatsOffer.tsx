import type { Holding } from '@wontak/contracts/portfolio';
import { repeatsOf } from '@wontak/rules/brokers';
import { formatAmount } from '@wontak/rules/format-amount';
import { stockName } from '@wontak/rules/stock-name';
import { useState } from 'react';
import { OfferCard } from '@/components/portfolio/OfferCard';
import { removeRepeatsMutation } from '@/lib/queries/brokers';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { usePortfolioText } from '../portfolio/text';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OnlineButton } from '../ui/OnlineButton';
import { pageStyles } from '../ui/Screen';
import { showToast } from '../ui/Toasts';
import { useOfferText } from './text';

export function RepeatsOffer({ linkId, holdings }: { linkId: string; holdings: Holding[] }) {
  const t = useOfferText();
  const portfolioText = usePortfolioText();
  const language = useLanguage();
  const failureMessage = useFailureMessage();
  const [send, { isLoading, isSuccess, error }] = removeRepeatsMutation.useMutation();
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const [declined, setDeclined] = useState(false);
  const repeats = repeatsOf(holdings, linkId);
  if (!repeats.length || declined || isSuccess) return null;

  // A different quantity may well be another account's, so removing that row takes a deliberate tick.
  const isTicked = ({ own, synced }: (typeof repeats)[number]) =>
    choices[own.id] ?? Number(own.quantity) === Number(synced.quantity);
  const holdingIds = repeats.filter(isTicked).map(({ own }) => own.id);
  const sharesOf = ({ source, quantity }: Holding) =>
    `${portfolioText(source)} ${formatAmount(quantity, 'shares', language)}`;

  async function remove() {
    if (!(await send({ params: { id: linkId }, body: { holdingIds } })).error) showToast(t('removed'));
  }

  return (
    <OfferCard
      icon="copy-outline"
      tone="caution"
      title={t('repeatsTitle')}
      help={repeats.some(({ own }) => own.note) ? `${t('repeatsHelp')} ${t('notesMove')}` : t('repeatsHelp')}
      problem={error && failureMessage(error)}
      answers={
        <>
          <Button
            kind="outline"
            label={t('keepRows')}
            style={pageStyles.fill}
            onPress={() => setDeclined(true)}
          />
          <OnlineButton
            kind="tinted"
            label={t('remove', { n: holdingIds.length })}
            disabled={!holdingIds.length}
            busy={isLoading}
            style={pageStyles.fill}
            onPress={remove}
          />
        </>
      }
    >
      {repeats.map(({ own, synced }) => {
        const ticked = isTicked({ own, synced });
        return (
          <ListRow
            key={own.id}
            role="checkbox"
            aria-checked={ticked}
            title={stockName(own, language)}
            subtitle={joinPhrases(sharesOf(own), sharesOf(synced))}
            trailing={
              <Icon
                name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={ticked ? 'primary' : 'muted'}
              />
            }
            onPress={() => setChoices({ ...choices, [own.id]: !ticked })}
          />
        );
      })}
    </OfferCard>
  );
}

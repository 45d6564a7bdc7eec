import type { Holding } from '@wontak/contracts/portfolio';
import type { SplitOffer } from '@wontak/contracts/splits';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatDay } from '@wontak/rules/format-date';
import { stockName } from '@wontak/rules/stock-name';
import { StyleSheet } from 'react-native';
import { OfferCard } from '@/components/portfolio/OfferCard';
import { answerSplitMutation, splitOffersQuery } from '@/lib/queries/splits';
import { useOnline } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { useSplitText } from './text';

/** An edit of the row's figures ends its offer at once, even one that is still waiting to be sent. */
export function SplitOffers({ holdings }: { holdings: Holding[] }) {
  const { data: offers = [] } = splitOffersQuery.useQuery({});
  const stands = ({ holdingId, before }: SplitOffer) =>
    holdings.some(
      ({ id, quantity, avgCost }) =>
        id === holdingId && quantity === before.quantity && avgCost === before.avgCost,
    );
  return offers.filter(stands).map((offer) => <SplitCard key={offer.holdingId} offer={offer} />);
}

function SplitCard({ offer }: { offer: SplitOffer }) {
  const t = useSplitText();
  const language = useLanguage();
  return (
    <OfferCard
      testID="split-offer"
      tone="caution"
      icon="git-branch-outline"
      title={t('title', { stock: stockName(offer, language) })}
      subtitle={t(offer.ratio > 1 ? 'more' : 'fewer', { date: formatDay(offer.date, language) })}
      help={t('help')}
      answers={<Answers holdingId={offer.holdingId} />}
    >
      <Column gap={6} style={styles.figures}>
        {(['quantity', 'avgCost'] as const).map((field) => {
          const unit = field === 'quantity' ? 'shares' : offer.currency;
          return (
            <Row key={field} accessible wrap gap={4} justify="space-between">
              <Text variant="small" color="muted">
                {t(field)}
              </Text>
              <Text color="muted">
                {`${formatAmount(offer.before[field], unit, language)} → `}
                <Text weight="bold" color="heading">
                  {formatAmount(offer.after[field], unit, language)}
                </Text>
              </Text>
            </Row>
          );
        })}
      </Column>
    </OfferCard>
  );
}

function Answers({ holdingId }: { holdingId: string }) {
  const t = useSplitText();
  const failureMessage = useFailureMessage();
  const online = useOnline();
  const [send, { isLoading, originalArgs }] = answerSplitMutation.useMutation();

  async function answer(accept: boolean) {
    if (isLoading) return;
    const { error } = await send({ params: { id: holdingId }, body: { accept } });
    if (error) showToast(failureMessage(error));
    else if (accept) showToast(t('accepted'));
  }

  const choice = (accept: boolean) => ({
    busy: isLoading && originalArgs?.body.accept === accept,
    onPress: () => void answer(accept),
    style: pageStyles.fill,
  });
  return (
    <Row align="stretch">
      {online && <Button kind="outline" label={t('dismiss')} {...choice(false)} />}
      <OnlineButton kind="tinted" label={t('accept')} {...choice(true)} />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: 12 } });

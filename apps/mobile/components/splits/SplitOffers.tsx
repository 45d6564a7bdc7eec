import type { Holding } from '@wontak/contracts/portfolio';
import type { SplitOffer } from '@wontak/contracts/splits';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatDay } from '@wontak/rules/format-date';
import { stockName } from '@wontak/rules/stock-name';
import { radius } from '@/constants/theme';
import { answerSplitMutation, splitOffersQuery } from '@/lib/queries/splits';
import { useOnline } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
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
  return offers.filter(stands).map((offer) => <OfferCard key={offer.holdingId} offer={offer} />);
}

function OfferCard({ offer }: { offer: SplitOffer }) {
  const t = useSplitText();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card testID="split-offer">
      <Row gap={12}>
        <Badge tone="caution" icon="git-branch-outline" />
        <Column fill>
          <Text role="heading" weight="semibold" color="heading">
            {t('title', { stock: stockName(offer, language) })}
          </Text>
          <Text variant="small" color="muted">
            {t(offer.ratio > 1 ? 'more' : 'fewer', { date: formatDay(offer.date, language) })}
          </Text>
        </Column>
      </Row>
      <Column gap={6} style={styles.changes}>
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
      <Text variant="small" color="muted">
        {t('help')}
      </Text>
      <Answers holdingId={offer.holdingId} />
    </Card>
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

const useStyles = themedStyles(({ colors }) => ({
  changes: { padding: 12, borderRadius: radius.field, backgroundColor: colors.page },
}));

import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import type { Stock } from '@wontak/contracts/market';
import { factsByGroup, groupWords } from '@wontak/rules/facts';
import { formatMoment } from '@wontak/rules/format-date';
import { sectorName } from '@wontak/rules/sector-name';
import { stockName } from '@wontak/rules/stock-name';
import { useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { ConversationPlaceholder } from '../conversation/ConversationPlaceholder';
import { FigureSource } from '../conversation/FigureSheet';
import { GapList } from '../conversation/GapList';
import { useConversation } from '../conversation/use-conversation';
import { useStockText } from '../stocks/text';
import { Card, RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { EarningsCard, PriceCard } from './EvidenceCharts';
import { FactRows } from './FactRows';
import { useEvidenceText } from './text';

export function EvidenceScreen() {
  const t = useEvidenceText();
  const asOfLabel = useAsOf();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useConversation(id);
  const sheet = state.shown?.sheet;
  const skeleton = (
    <>
      <Skeleton height={300} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen>
      {sheet ? (
        <FigureSource sheet={sheet}>
          <StackHeader
            title={t('title')}
            subtitle={asOfLabel(sheet.asOf)}
            backTo={state.saved?.kind === 'debate' ? `/debate/${id}` : sheet.outline && `/analysis/${id}`}
          />
          <Evidence sheet={sheet} conditions={state.saved?.conclusion?.conditions ?? []} />
        </FigureSource>
      ) : (
        <ConversationPlaceholder title={t('title')} state={state} skeleton={skeleton} />
      )}
    </Screen>
  );
}

function Evidence({ sheet, conditions }: { sheet: FactSheet; conditions: Condition[] }) {
  const t = useEvidenceText();
  const language = useLanguage();
  const { stock, gaps, headlines } = sheet;
  return (
    <ScreenScroll>
      <Column gap={8}>
        {stock && <Identity stock={stock} />}
        <Text variant="small" color="muted">
          {t('intro')}
        </Text>
      </Column>
      {gaps.length > 0 && (
        <>
          <SectionHeader title={t('gaps')} />
          <Card>
            <GapList gaps={gaps} />
          </Card>
        </>
      )}
      {factsByGroup(sheet.facts).map(([group, facts]) => (
        <Fragment key={group}>
          <SectionHeader title={groupWords[group][language]} />
          {stock && group === 'trend' && (
            <PriceCard sheet={sheet} currency={stock.currency} conditions={conditions} />
          )}
          {stock && group === 'earnings' && <EarningsCard sheet={sheet} currency={stock.currency} />}
          <FactRows facts={facts} />
        </Fragment>
      ))}
      {headlines.length > 0 && (
        <>
          <SectionHeader title={t('headlines')} />
          <RowGroup>
            {headlines.map(({ title, outlet, publishedAt }, index) => (
              <ListRow
                key={index}
                title={title}
                subtitle={`${outlet} · ${formatMoment(publishedAt, language)}`}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ScreenScroll>
  );
}

function Identity({ stock }: { stock: Stock }) {
  const t = useStockText();
  const language = useLanguage();
  return (
    <>
      <Text role="heading" variant="title">
        {stockName(stock, language)}
      </Text>
      <Row wrap gap={6}>
        <Pill label={`${stock.symbol} · ${t(stock.exchange)}`} />
        {stock.kind !== 'common' && <Pill label={t(stock.kind)} />}
        {!!stock.sector && <Pill label={sectorName(stock.sector, language)} />}
        {stock.flags.map((flag) => (
          <Pill key={flag} tone="caution" icon="warning-outline" label={t(flag)} />
        ))}
      </Row>
    </>
  );
}

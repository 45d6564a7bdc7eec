import type { Fact, FactSheet } from '@wontak/contracts/facts';
import { factLabel, findFact, formatFact } from '@wontak/rules/facts';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { RangeTrack } from '../charts/RangeTrack';
import { useExplainFigure } from '../conversation/FigureSheet';
import { FigureCell } from '../market/FigureCells';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Bar } from './Bars';
import { KeyFigures } from './KeyFigures';
import { useAnalysisText } from './text';

const ratios = [
  { id: 'per', peersId: 'peerPer' },
  { id: 'pbr', peersId: 'peerPbr' },
] as const;

function RatioBars({ own, peers }: { own: Fact; peers: Fact }) {
  const t = useAnalysisText();
  const language = useLanguage();
  const explain = useExplainFigure();
  return (
    <Touchable onPress={() => explain({ kind: 'fact', factId: own.id })} style={styles.ratio}>
      <Text variant="small" weight="semibold">
        {factLabel(own, language)}
      </Text>
      {[own, peers].map((fact) => (
        <Row key={fact.id}>
          <Text variant="small" color="muted" style={styles.side}>
            {t(fact === own ? 'thisStock' : 'peers')}
          </Text>
          <Column fill>
            <Bar
              share={fact.value / Math.max(own.value, peers.value)}
              tone={fact === own ? 'primary' : 'neutral'}
            />
          </Column>
          <Text
            tabular
            align="right"
            weight={fact === own ? 'bold' : 'regular'}
            color={fact === own ? 'heading' : 'muted'}
            style={styles.side}
          >
            {formatFact(fact, language)}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
}

/** Each ratio beside its peers' median or, with no median, alone. */
export function AgainstPeers({ sheet }: { sheet: FactSheet }) {
  return (
    <>
      {ratios.map(({ id, peersId }) => {
        const [own, peers] = [findFact(sheet, id), findFact(sheet, peersId)];
        return own && peers && <RatioBars key={id} own={own} peers={peers} />;
      })}
      <KeyFigures sheet={sheet} figures={ratios.filter(({ peersId }) => !findFact(sheet, peersId))} />
    </>
  );
}

export function YearRange({ sheet }: { sheet: FactSheet }) {
  const t = useAnalysisText();
  const language = useLanguage();
  const explain = useExplainFigure();
  const [low, price, high] = ['low52w', 'price', 'high52w'].map((id) => findFact(sheet, id));
  if (!low || !price || !high) return null;
  const end = (fact: Fact) => (
    <FigureCell
      label={factLabel(fact, language)}
      value={formatFact(fact, language)}
      onPress={() => explain({ kind: 'fact', factId: fact.id })}
    />
  );
  return (
    <Column gap={2}>
      <Row wrap justify="space-between">
        <Text variant="small" weight="semibold">
          {t('yearRange')}
        </Text>
        <Text variant="small" weight="semibold" color="primary" tabular>
          {t('priceThen', { price: formatFact(price, language) })}
        </Text>
      </Row>
      <RangeTrack
        low={low.value}
        high={high.value}
        price={price.value}
        lowEnd={end(low)}
        highEnd={end(high)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ ratio: { gap: 2 }, side: { width: '33%', maxWidth: 84 } });

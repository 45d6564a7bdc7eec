import type { WatchedCondition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { conditionGauge, conditionInWords, formatConditionValue } from '@wontak/rules/conditions';
import { formatPercent } from '@wontak/rules/format-number';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { stateLooks } from '../follow-up/looks';
import { useReading } from '../follow-up/use-reading';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useDebateText } from './text';

/** A gauge with nothing in it would look as if it had no data. */
const STARTING_MARK = 0.02;

function WrongIf({ words, children }: { words: string; children: ReactNode }) {
  return (
    <Column gap={7} testID="wrong-if">
      <Text weight="semibold" color="heading">
        {words}
      </Text>
      {children}
    </Column>
  );
}

export function WordedCondition({ words }: { words: string }) {
  const t = useDebateText();
  return (
    <WrongIf words={words}>
      <Text variant="caption" color="muted">
        {t('wordedOnly')}
      </Text>
    </WrongIf>
  );
}

interface ConditionRowProps {
  condition: WatchedCondition;
  sheet: FactSheet;
  /** Left out, the gauge stands where it did at the debate. */
  livePrice?: number;
}

export function ConditionRow(props: ConditionRowProps) {
  return (
    <WrongIf words={conditionInWords(props.condition, useLanguage())}>
      {props.condition.state === 'watching' ? <Gauge {...props} /> : <Outcome {...props} />}
    </WrongIf>
  );
}

/** The gauge stays where the condition was settled. */
function Outcome({ condition, sheet }: ConditionRowProps) {
  const t = useDebateText();
  const { state, reading } = condition;
  const words = useReading(condition) ?? t('dataLacking');
  const progress = reading && conditionGauge(condition, reading.value, sheet).progress;
  return (
    <>
      {progress !== undefined && (
        <ProgressBar tone={stateLooks[state].tone} share={Math.max(progress, STARTING_MARK)} label={words} />
      )}
      <Row>
        <Text variant="caption" color="muted" style={pageStyles.fill}>
          {words}
        </Text>
        <Pill label={t(state)} {...stateLooks[state]} />
      </Row>
    </>
  );
}

function Gauge({ condition, sheet, livePrice }: ConditionRowProps) {
  const t = useDebateText();
  const language = useLanguage();
  const onPrice = condition.metric === 'close';
  const current = (onPrice && livePrice) || condition.startValue;
  const { progress, distance } = conditionGauge(condition, current, sheet);
  const left = distance
    ? t('distance', { distance: formatPercent(distance) + (onPrice ? '' : 'p') })
    : t('beyondLine');

  const value = formatConditionValue(condition, current, language);
  const notes = onPrice
    ? [t(livePrice ? 'valueNow' : 'valueThen', { value })]
    : [t('lastQuarter', { value }), t('checkedAtResults')];
  if (onPrice && !distance) notes.push(t('checkedAtClose'));
  else if (condition.assetImpact !== null)
    notes.push(t('assetImpact', { percent: formatPercent(condition.assetImpact, { signed: true }) }));

  return (
    <>
      <ProgressBar tone="caution" share={Math.max(progress, STARTING_MARK)} label={left} />
      <Row align="flex-start" gap={12}>
        <Text variant="caption" color="muted" style={pageStyles.fill}>
          {notes.join(' · ')}
        </Text>
        <Text variant="caption" weight="semibold" color={distance ? 'body' : 'caution'}>
          {left}
        </Text>
      </Row>
    </>
  );
}

import type { Conclusion } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import type { FollowUp } from '@wontak/contracts/follow-up';
import { standingOf } from '@wontak/rules/conditions';
import { seoulDay } from '@wontak/rules/seoul';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useAsOf } from '@/lib/text/time-labels';
import { themedStyles } from '@/lib/theme';
import { useToday } from '@/lib/use-today';
import { CitedWords } from '../conversation/CitedWords';
import { AiLabel } from '../conversation/Disclaimer';
import { GapList } from '../conversation/GapList';
import { OverturnedMark } from '../follow-up/OverturnedMark';
import { useFollowUpText } from '../follow-up/text';
import { ThenAndNow } from '../follow-up/ThenAndNow';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ConditionRow, WordedCondition } from './ConditionRow';
import { SinceLastDebate } from './SinceLastDebate';
import { useDebateText } from './text';
import { Verdict } from './Verdict';

interface ConclusionCardProps {
  conclusion: Conclusion;
  sheet: FactSheet;
  followUp?: FollowUp;
  /** It has only just been reached, so there is nothing to look back on. */
  isNew: boolean;
}

export function ConclusionCard({ conclusion, sheet, followUp, isNew }: ConclusionCardProps) {
  const t = useDebateText();
  const followUpText = useFollowUpText();
  const asOfLabel = useAsOf();
  const styles = useStyles();
  const { judgment, reasons, citations, conditions, wrongIf } = conclusion;
  const watching = standingOf(conditions) === 'watching';
  const met = conditions.find(({ state }) => state === 'met');
  const latest = followUp?.latest;
  const isFromToday = seoulDay(new Date(sheet.asOf)) === useToday();
  const hasNewerPrice = !!latest && Date.parse(latest.asOf) > Date.parse(sheet.asOf);
  const quoteThen = !isNew && (!isFromToday || hasNewerPrice) && sheet.quote;
  return (
    <View testID="conclusion-card" style={styles.card}>
      {met && <OverturnedMark by={met} />}
      <Verdict conclusion={conclusion} asOf={sheet.quote?.asOf ?? sheet.asOf} />
      {quoteThen && (
        <Part
          first
          title={followUpText('sinceDebate')}
          aside={
            latest && (
              <Text variant="caption" color="muted">
                {asOfLabel(latest.asOf)}
              </Text>
            )
          }
        >
          <ThenAndNow sheet={sheet} quote={quoteThen} followUp={followUp} />
        </Part>
      )}
      <Part first={!quoteThen} title={t('reasons')}>
        {reasons.map((reason, index) => (
          <Row key={index} testID="reason" gap={10} align="flex-start">
            <View style={styles.number}>
              <Text variant="caption" weight="bold" color="primary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text style={pageStyles.fill}>
              <CitedWords text={reason} citations={citations.reasons[index] ?? []} />
            </Text>
          </Row>
        ))}
      </Part>
      <Part
        title={t('wrongIf')}
        aside={watching && <Pill tone="primary" icon="eye-outline" label={t('watching')} />}
      >
        <Column gap={14}>
          {conditions.map((condition) => (
            <ConditionRow key={condition.id} condition={condition} sheet={sheet} livePrice={latest?.price} />
          ))}
          {wrongIf.slice(conditions.length).map((words) => (
            <WordedCondition key={words} words={words} />
          ))}
        </Column>
      </Part>
      {sheet.previous && (
        <Part title={t('sinceLast')}>
          <SinceLastDebate previous={sheet.previous} judgment={judgment} sheet={sheet} />
        </Part>
      )}
      {sheet.gaps.length > 0 && (
        <Part title={t('gaps')}>
          <GapList gaps={sheet.gaps} />
        </Part>
      )}
      <View style={styles.label}>
        <AiLabel />
      </View>
    </View>
  );
}

interface PartProps {
  title: string;
  aside?: ReactNode;
  first?: boolean;
  children: ReactNode;
}

function Part({ title, aside, first, children }: PartProps) {
  const styles = useStyles();
  return (
    <Column gap={9} style={[styles.part, !first && styles.ruled]}>
      <Row>
        <Text role="heading" variant="small" weight="semibold" color="muted" style={pageStyles.fill}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  part: { paddingHorizontal: space.inCard, paddingVertical: 14 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  number: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tint('primary'),
  },
  label: { paddingHorizontal: space.inCard, paddingBottom: space.inCard },
}));

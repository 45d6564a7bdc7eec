import type { Analyst } from '@wontak/contracts/conversations';
import { cast } from '@wontak/rules/cast';
import { Fragment, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { ReplyBubble } from '../conversation/Bubbles';
import { Entrance } from '../conversation/Entrance';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDebateText } from './text';
import { stageOf, type Turn } from './turns';

const HIGHLIGHT_MS = 2500;

interface TranscriptProps {
  turns: Turn[];
  /** Turns from this place on arrived while the reader was watching. */
  newFrom: number;
  onShow(message: View): void;
}

export function Transcript({ turns, newFrom, onShow }: TranscriptProps) {
  const t = useDebateText();
  const language = useLanguage();
  const views = useRef<(View | null)[]>([]);
  const [highlighted, setHighlighted] = useState<number>();
  useEffect(() => {
    if (highlighted === undefined) return;
    const timer = setTimeout(() => setHighlighted(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlighted]);

  const readAloud = ({ speaker, parts }: Turn) => `${cast[speaker][language].name}: ${parts[0]?.text}`;

  function showAnswered({ answers, round }: Turn) {
    const place = turns.findIndex((turn) => turn.speaker === answers && turn.round === round - 1);
    const [answered, view] = [turns[place], views.current[place]];
    if (!answered || !view) return;
    setHighlighted(place);
    onShow(view);
    AccessibilityInfo.announceForAccessibility(readAloud(answered));
  }

  return turns.map((turn, place) => (
    <Fragment key={place}>
      {turn.round > (turns[place - 1]?.round ?? 0) && (
        <Row justify="center">
          <Pill label={t(stageOf(turn.round))} />
        </Row>
      )}
      <View
        collapsable={false}
        ref={(view) => {
          views.current[place] = view;
        }}
      >
        <Entrance isNew={place >= newFrom} announcement={turn.unfinished ? undefined : readAloud(turn)}>
          <ReplyBubble
            persona={turn.speaker}
            parts={turn.parts}
            unfinished={turn.unfinished}
            highlighted={place === highlighted}
            aside={
              turn.answers && (
                <AnswersLink to={turn.answers} round={turn.round} onPress={() => showAnswered(turn)} />
              )
            }
          />
        </Entrance>
      </View>
    </Fragment>
  ));
}

function AnswersLink({ to, round, onPress }: { to: Analyst; round: number; onPress(): void }) {
  const t = useDebateText();
  const { name } = cast[to][useLanguage()];
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="return-down-forward" size={15} color={to} />
      <Text variant="small" color="muted">
        {t(stageOf(round) === 'rebuttals' ? 'rebuts' : 'replies', { name })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes only a line's height.
  link: { flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: size.touch, marginVertical: -13 },
});

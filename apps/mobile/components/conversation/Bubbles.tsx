import type { CitedText } from '@wontak/contracts/citations';
import { cast, type Persona } from '@wontak/rules/cast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles, useTheme } from '@/lib/theme';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/use-is-cramped';
import { CitedWords } from './CitedWords';
import { AiLabel } from './Disclaimer';
import { WaitingDots } from './Waiting';

interface PersonaBubbleProps {
  persona: Persona;
  /** Stands opposite the name. */
  aside?: ReactNode;
  highlighted?: boolean;
  testID?: string;
}

export function PersonaBubble({
  persona,
  aside,
  highlighted,
  testID,
  children,
}: PersonaBubbleProps & { children: ReactNode }) {
  const styles = useStyles();
  const { colors, tint } = useTheme();
  const cramped = useIsCramped();
  const { name, role } = cast[persona][useLanguage()];
  return (
    <Row gap={10} align="flex-start" testID={testID}>
      {!cramped && <PersonaAvatar persona={persona} />}
      <Column fill gap={5}>
        <Row gap={6} style={styles.byline}>
          {cramped && <PersonaAvatar persona={persona} size={24} />}
          <Text variant="small" color="muted" style={styles.speaker}>
            <Text variant="small" weight="bold" color={persona}>
              {name}
            </Text>
            {`  ${role}`}
          </Text>
          {aside}
        </Row>
        <View
          style={[
            styles.bubble,
            styles.theirs,
            highlighted && { borderColor: colors[persona], backgroundColor: tint(persona) },
          ]}
        >
          {children}
        </View>
      </Column>
    </Row>
  );
}

/** What the model said. While it is `unfinished`, `parts` are its sentences so far. */
export function ReplyBubble({
  parts,
  unfinished,
  ...bubble
}: PersonaBubbleProps & { parts: CitedText[]; unfinished?: boolean }) {
  return (
    <PersonaBubble testID={unfinished ? 'unfinished-reply' : `message-${bubble.persona}`} {...bubble}>
      <Text style={useStyles().words}>
        {parts.map(({ text, citations }, index) => (
          <CitedWords key={index} text={text} citations={citations} />
        ))}
      </Text>
      {unfinished ? <WaitingDots tone={bubble.persona} size={6} /> : <AiLabel />}
    </PersonaBubble>
  );
}

export function UserBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View testID="message-user" style={[styles.bubble, styles.mine]}>
      <Text selectable color="onAccent" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The aside's touch target reaches over the top of the bubble.
  byline: { zIndex: 1 },
  speaker: { flex: 1 },
  bubble: { gap: 6, paddingHorizontal: 14, paddingVertical: 11, borderRadius: radius.field },
  theirs: {
    borderTopLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', maxWidth: '80%', borderTopRightRadius: 4, backgroundColor: colors.primary },
  words: { lineHeight: 23 },
}));

import type { CitedText } from '@wontak/contracts/citations';
import { withoutLeadingSpace } from '@wontak/rules/sentences';
import { CitedWords } from '../conversation/CitedWords';
import { WaitingDots } from '../conversation/Waiting';
import { Divider } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useAnalysisText } from './text';

export function Points({ sentences }: { sentences: CitedText[] }) {
  return (
    <Column role="list" gap={6}>
      {sentences.map((sentence, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text aria-hidden weight="bold" color="primary">
            •
          </Text>
          <Text style={pageStyles.fill}>
            <CitedWords {...withoutLeadingSpace(sentence)} />
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** The first sentence is the point, and stands as a heading to the rest. */
function Paragraph({ sentences: [point, ...rest] }: { sentences: CitedText[] }) {
  return (
    <Column gap={4}>
      {point && (
        <Text weight="bold" color="heading">
          <CitedWords {...point} />
        </Text>
      )}
      {rest.length > 0 && (
        <Text>
          {rest.map((sentence, index) => (
            <CitedWords key={index} {...(index ? sentence : withoutLeadingSpace(sentence))} />
          ))}
        </Text>
      )}
    </Column>
  );
}

interface ReadingProps {
  sentences: CitedText[];
  writing: boolean;
  asList: boolean;
}

/** What the model makes of a section. */
export function Reading({ sentences, writing, asList }: ReadingProps) {
  const t = useAnalysisText();
  const Words = asList ? Points : Paragraph;
  return (
    <>
      {!asList && <Divider />}
      <Column gap={8} testID="reading" aria-busy={writing}>
        {sentences.length > 0 ? (
          <>
            <Words sentences={sentences} />
            {writing && <WaitingDots tone="primary" size={6} />}
          </>
        ) : writing ? (
          (['60%', '100%', '85%'] as const).map((width) => <Skeleton key={width} width={width} />)
        ) : (
          <Text color="muted">{t('unwritten')}</Text>
        )}
      </Column>
    </>
  );
}

import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { openEvidence } from './FigureSheet';
import { useConversationText } from './text';

/** Ends a finished debate or report. */
export function ResultActions({ id, onShare }: { id: string; onShare(): void }) {
  const t = useConversationText();
  return (
    <Row gap={10} align="stretch">
      <Button kind="outline" label={t('evidence')} onPress={() => openEvidence(id)} style={pageStyles.fill} />
      <Button label={t('share')} onPress={onShare} style={pageStyles.fill} />
    </Row>
  );
}

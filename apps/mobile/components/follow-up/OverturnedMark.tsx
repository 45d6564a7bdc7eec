import type { WatchedCondition } from '@wontak/contracts/conditions';
import { space } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useFollowUpText } from './text';
import { useReading } from './use-reading';

/** Heads the conclusion card, so that nobody reads the judgment without it. */
export function OverturnedMark({ by }: { by: WatchedCondition }) {
  const t = useFollowUpText();
  return (
    <Row accessible testID="overturned" gap={12} style={useStyles().band}>
      <Icon name="flag" size={20} color="onAccent" />
      <Column fill>
        <Text weight="bold" color="onAccent">
          {t('overturned')}
        </Text>
        <Text variant="small" color="onAccent">
          {useReading(by)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { paddingHorizontal: space.inCard, paddingVertical: 12, backgroundColor: colors.caution },
}));

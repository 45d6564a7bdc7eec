import { Analyst } from '@wontak/contracts/conversations';
import type { Persona } from '@wontak/rules/cast';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';

const icons: Record<Persona, IconName> = {
  moderator: 'mic-outline',
  risk: 'shield-half',
  technical: 'pulse-outline',
  fundamental: 'bar-chart-outline',
};

export function PersonaAvatar({ persona, size = 32 }: { persona: Persona; size?: number }) {
  return <Badge icon={icons[persona]} tone={persona} size={size} />;
}

export function AnalystTrio({ size }: { size: number }) {
  return (
    <Row gap={0}>
      {Analyst.options.map((analyst, seat) => (
        <View key={analyst} style={seat > 0 && { marginLeft: -size / 4 }}>
          <PersonaAvatar persona={analyst} size={size} />
        </View>
      ))}
    </Row>
  );
}

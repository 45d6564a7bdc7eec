import { View, type DimensionValue } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { RowGroup } from './Card';
import { Column, Row } from './Flex';

export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radius.card),
        backgroundColor: useTheme().colors.well,
      }}
    />
  );
}

export function SkeletonRows({ rows = 3 }: { rows?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap={12} style={{ height: 64 }}>
          <Skeleton width={36} height={36} />
          <Column fill gap={8}>
            <Skeleton width="45%" />
            <Skeleton width="70%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

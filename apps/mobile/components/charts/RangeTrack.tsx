import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { useIsTight } from '../ui/use-is-cramped';
import { extent, linearScale } from './scale';

const MARKER = 12;

interface RangeTrackProps extends Partial<Record<'low' | 'high' | 'price', number>> {
  lowEnd: ReactNode;
  highEnd: ReactNode;
}

/** Where the price stands between the year's low and high. */
export function RangeTrack({ low, high, price, lowEnd, highEnd }: RangeTrackProps) {
  const styles = useStyles();
  const tight = useIsTight();
  const track = (
    <View aria-hidden style={styles.track}>
      {!!low && !!high && !!price && (
        <View
          style={[styles.marker, { left: `${linearScale(extent([low, high, price]), [0, 100])(price)}%` }]}
        />
      )}
    </View>
  );
  return (
    <Column gap={8}>
      {tight && <Row style={styles.trackAbove}>{track}</Row>}
      <Row gap={16} justify="space-between">
        {lowEnd}
        {!tight && track}
        {highEnd}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  trackAbove: { marginTop: 10 },
  track: {
    flex: 1,
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));

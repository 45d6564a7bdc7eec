import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsCramped } from './use-is-cramped';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Leads the row only where the words have room to spare. */
  ornament?: ReactNode;
  /** Left out, a row that can be tapped shows a chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor = 'heading',
  subtitle,
  leading,
  ornament,
  trailing,
  ...touch
}: ListRowProps) {
  const cramped = useIsCramped();
  const content = (
    <>
      {leading}
      {!cramped && ornament}
      <Column fill>
        <Text weight="semibold" color={touch.disabled ? 'muted' : titleColor} numberOfLines={cramped ? 3 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined && touch.onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!touch.onPress)
    return (
      <View style={styles.row} testID={touch.testID}>
        {content}
      </View>
    );
  return (
    <Touchable style={styles.row} {...touch}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 12 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Left out, a row that can be tapped shows a chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor = 'heading',
  subtitle,
  leading,
  trailing,
  ...touch
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text weight="semibold" color={touch.disabled ? 'muted' : titleColor} numberOfLines={2}>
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

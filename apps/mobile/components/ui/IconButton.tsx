import type { ReactNode } from 'react';
import { radius, size, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, color = 'heading', style, children, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.circle, style]} {...rest}>
      <Icon name={icon} size={21} color={rest.disabled ? 'muted' : color} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  circle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));

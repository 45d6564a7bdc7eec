import { ActivityIndicator, View } from 'react-native';
import { radius, size, type ColorName, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `filled` button. */
  kind?: 'filled' | 'outline' | 'tinted' | 'plain';
  tone?: Tone;
  /** A short pill for the end of a row. Its touch target stays full size. */
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  tone = 'primary',
  compact,
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colors, tint } = useTheme();
  const grounds = { filled: colors[tone], outline: colors.card, tinted: tint(tone), plain: undefined };
  const inks = {
    filled: 'onAccent',
    outline: tone === 'primary' ? 'heading' : tone,
    tinted: tone,
    plain: tone,
  } as const;
  const ink: ColorName = disabled ? 'muted' : inks[kind];
  const large = kind === 'filled' && !compact;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.target, style]}
      {...rest}
    >
      <View
        style={[
          styles.face,
          compact ? styles.compact : styles.regular,
          large && styles.large,
          kind === 'outline' && styles.outline,
          { backgroundColor: disabled && kind !== 'plain' ? colors.well : grounds[kind] },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} size={large ? 20 : 17} color={ink} />
        )}
        <Text
          variant={large ? 'headline' : 'body'}
          weight="semibold"
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  regular: { flexGrow: 1, minHeight: size.secondaryButton, paddingHorizontal: 16 },
  compact: { minHeight: 36, paddingHorizontal: 14 },
  large: { minHeight: size.button },
  outline: { borderWidth: 1, borderColor: colors.hairline },
  label: { flexShrink: 1 },
}));

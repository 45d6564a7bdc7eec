import { View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { tone?: Tone; size?: number } & ({ icon: IconName } | { initialOf: string });

/** A tinted circle with an icon or a name's first letter. */
export function Badge({ tone = 'neutral', size = 36, ...content }: BadgeProps) {
  const { tint } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: tint(tone, 0.28),
        backgroundColor: tint(tone),
      }}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.52)} color={tone} />
      ) : (
        <Text weight="bold" color={tone} allowFontScaling={false}>
          {[...content.initialOf][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

import { cast, type Persona } from '@wontak/rules/cast';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { Text } from '../ui/Text';

/** Where each speaker sits, as shares of the table's diameter. The mark seats them alike. */
const seats: { persona: Persona; x: number; y: number }[] = [
  { persona: 'moderator', x: 0.5, y: 0 },
  { persona: 'risk', x: -0.04, y: 0.5 },
  { persona: 'fundamental', x: 1.04, y: 0.5 },
  { persona: 'technical', x: 0.5, y: 1 },
];

const SEAT_WIDTH = 96;
const LABEL_HEIGHT = 22;

/** The cast round the table, with the app's name on it. */
export function RoundTable({ small }: { small: boolean }) {
  const t = useCommonText();
  const language = useLanguage();
  const styles = useStyles();
  const diameter = small ? 156 : 208;
  const avatar = small ? 48 : 64;
  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={{
        width: diameter,
        height: diameter,
        marginTop: avatar / 2,
        marginBottom: avatar / 2 + LABEL_HEIGHT,
      }}
    >
      <View style={styles.table}>
        <Text variant={small ? 'title' : 'hero'} allowFontScaling={false}>
          {t('appName')}
        </Text>
      </View>
      {seats.map(({ persona, x, y }) => (
        <View
          key={persona}
          style={[styles.seat, { left: x * diameter - SEAT_WIDTH / 2, top: y * diameter - avatar / 2 }]}
        >
          <PersonaAvatar persona={persona} size={avatar} />
          <Text
            variant={small ? 'caption' : 'small'}
            weight="semibold"
            color={persona}
            allowFontScaling={false}
          >
            {cast[persona][language].role}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  seat: { position: 'absolute', width: SEAT_WIDTH, alignItems: 'center', gap: 4 },
}));

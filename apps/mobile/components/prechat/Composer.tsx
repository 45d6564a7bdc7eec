import { limits } from '@wontak/contracts/limits';
import { allowanceOf } from '@wontak/rules/allowance';
import { formatNumber } from '@wontak/rules/format-number';
import { useState } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { fontFamilies } from '@/constants/fonts';
import { radius, size } from '@/constants/theme';
import { isSendKey } from '@/lib/platform/send-key';
import { meQuery } from '@/lib/queries/account';
import { themedStyles, useTheme } from '@/lib/theme';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePrechatText } from './text';

interface ComposerProps {
  value: string;
  onChange(value: string): void;
  onSend(text: string): void;
  /** The box can always be typed in, even when nothing can be sent. */
  canSend: boolean;
}

export function Composer({ value, onChange, onSend, canSend }: ComposerProps) {
  const t = usePrechatText();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const text = value.trim();
  const tooLong = text.length > limits.messageCharacters;
  const ready = canSend && text !== '' && !tooLong;

  return (
    <>
      {tooLong && (
        <Banner
          tone="danger"
          message={t('tooLong', {
            limit: formatNumber(limits.messageCharacters),
            length: formatNumber(text.length),
          })}
        />
      )}
      <Row gap={4} align="flex-end" style={[styles.box, focused && styles.focused]}>
        <TextInput
          multiline
          aria-label={t('ask')}
          placeholder={t('ask')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            if (ready) onSend(text);
          }}
          style={styles.input}
          {...(Platform.OS === 'web' && { rows: 1 })}
        />
        <Row gap={4}>
          <QuestionsToday />
          <Touchable
            aria-label={t('send')}
            disabled={!ready}
            onPress={() => {
              // On a small phone the keyboard leaves no room to read the answer.
              Keyboard.dismiss();
              onSend(text);
            }}
            style={styles.send}
          >
            <View style={[styles.sendFace, ready && styles.ready]}>
              <Icon name="arrow-up" color={ready ? 'onAccent' : 'primary'} />
            </View>
          </Touchable>
        </Row>
      </Row>
    </>
  );
}

function QuestionsToday() {
  const t = usePrechatText();
  const { data: me } = meQuery.useQuery({});
  const tally = me && allowanceOf(me, 'prechat');
  if (!tally || tally.limit === Infinity) return null;
  return (
    <Text role="status" aria-label={t('askedToday', tally)} variant="caption" color="muted" tabular>
      {`${tally.used}/${tally.limit}`}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  box: {
    padding: 2,
    paddingLeft: 16,
    borderRadius: size.button / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingVertical: 11,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // A phone's box grows with its text by itself.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  send: { width: size.touch, height: size.touch, padding: 4 },
  sendFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tint('primary'),
  },
  ready: { backgroundColor: colors.primary },
}));

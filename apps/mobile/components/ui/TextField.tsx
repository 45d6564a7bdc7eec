import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilies } from '@/constants/fonts';
import { radius, size } from '@/constants/theme';
import { themedStyles, useTheme } from '@/lib/theme';
import { Column } from './Flex';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose icon and placeholder say what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  useAnnouncement(error);
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text aria-hidden variant="small" weight="semibold" color="muted">
          {label}
        </Text>
      )}
      <View style={[styles.well, focused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {!!note && (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.secondaryButton,
    fontFamily: fontFamilies.regular,
    // Below 16, Safari on a phone zooms in on the field.
    fontSize: 16,
    color: colors.heading,
    // The well's border shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
}));

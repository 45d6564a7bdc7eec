import { View } from 'react-native';
import { themedStyles } from '@/lib/theme';
import { Text } from '../ui/Text';
import { useConversationText } from './text';

/** Closes every AI reply and conclusion. */
export function AiLabel() {
  const t = useConversationText();
  return (
    <Text variant="caption" color="muted">
      {t('aiLabel')}
    </Text>
  );
}

export function DisclaimerFooter() {
  const t = useConversationText();
  return (
    <View testID="disclaimer-footer" style={useStyles().footer}>
      <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.15}>
        {t('disclaimer')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { paddingHorizontal: 12, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));

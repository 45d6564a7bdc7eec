import type { Message } from '@wontak/contracts/conversations';
import type { Stock } from '@wontak/contracts/market';
import { isFund } from '@wontak/rules/stock-kind';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from '../ui/Button';
import { usePrechatText } from './text';

const aboutCompany = ['askRisk', 'askEarnings', 'askValuation', 'askTrend', 'askDividend'] as const;
const aboutFund = ['askRisk', 'askTrend', 'askDividend'] as const;

interface StartersProps {
  stock: Stock;
  messages: Message[];
  disabled: boolean;
  onAsk(question: string): void;
}

/** Questions to begin with, less those already asked. */
export function Starters({ stock, messages, disabled, onAsk }: StartersProps) {
  const t = usePrechatText();
  const questions = (isFund(stock) ? aboutFund : aboutCompany)
    .map((key) => t(key))
    .filter((question) => !messages.some(({ text }) => text === question));
  if (!questions.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {questions.map((question) => (
        <Button
          key={question}
          compact
          kind="outline"
          label={question}
          disabled={disabled}
          onPress={() => onAsk(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginTop: -4 },
  chips: { gap: 6, paddingHorizontal: space.gutter },
});

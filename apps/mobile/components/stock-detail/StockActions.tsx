import { router } from 'expo-router';
import { useAnalysisText } from '../analysis/text';
import { Row } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { pageStyles, ScreenSection } from '../ui/Screen';
import { useDetailText } from './text';

export function StockActions({ symbol }: { symbol: string }) {
  const t = useDetailText();
  const analysisText = useAnalysisText();
  return (
    <ScreenSection>
      <Row gap={10} align="stretch">
        <OnlineButton
          kind="outline"
          label={analysisText('stockAnalysis')}
          style={pageStyles.fill}
          onPress={() => router.navigate(`/analysis/new?symbol=${symbol}`)}
        />
        <OnlineButton
          label={t('debate')}
          style={pageStyles.fill}
          onPress={() => router.navigate(`/prechat/${symbol}`)}
        />
      </Row>
    </ScreenSection>
  );
}

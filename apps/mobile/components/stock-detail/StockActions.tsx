import { router } from 'expo-router';
import { Row } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { pageStyles, ScreenSection } from '../ui/Screen';
import { useDetailText } from './text';

export function StockActions({ symbol }: { symbol: string }) {
  const t = useDetailText();
  return (
    <ScreenSection>
      <Row gap={10} align="stretch">
        <OnlineButton
          label={t('debate')}
          style={pageStyles.fill}
          onPress={() => router.navigate(`/prechat/${symbol}`)}
        />
      </Row>
    </ScreenSection>
  );
}

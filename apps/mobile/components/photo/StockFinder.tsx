import type { KnownStock } from '@wontak/rules/known-stocks';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useCommonText } from '@/lib/text/common-text';
import { StockSearch } from '../stocks/StockSearch';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Screen, ScreenSection } from '../ui/Screen';
import { Text } from '../ui/Text';
import { usePhotoText } from './text';

interface StockFinderProps {
  /** As it was read. */
  name: string;
  onPick(stock: KnownStock): void;
  onClose(): void;
}

/** The search, laid over the review so that nothing on it is lost. */
export function StockFinder({ name, onPick, onClose }: StockFinderProps) {
  const t = usePhotoText();
  const common = useCommonText();
  return (
    <Overlay aria-label={t('findStock')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <ScreenSection>
            <Row>
              <Column fill>
                <Text role="heading" variant="headline">
                  {t('findStock')}
                </Text>
                <Text variant="small" color="muted" numberOfLines={1}>
                  {name}
                </Text>
              </Column>
              <IconButton icon="close" label={common('close')} onPress={onClose} />
            </Row>
          </ScreenSection>
          <StockSearch
            onPick={(stock) => {
              onPick(stock);
              onClose();
            }}
          />
        </Screen>
      </SafeAreaProvider>
    </Overlay>
  );
}

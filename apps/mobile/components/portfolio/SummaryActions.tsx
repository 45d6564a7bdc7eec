import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAnalysisText } from '../analysis/text';
import { NewDebateButton } from '../home/NewDebateButton';
import { Row } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { usePortfolioText } from './text';

/** What can be done with the portfolio as a whole. */
export function SummaryActions() {
  const t = usePortfolioText();
  const analysisText = useAnalysisText();
  return (
    <Row wrap align="stretch">
      <OnlineButton
        label={analysisText('analyzePortfolio')}
        style={styles.main}
        onPress={() => router.navigate('/analysis/new')}
      />
      <NewDebateButton kind="outline" icon={undefined} label={t('debate')} style={styles.second} />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 4 }, second: { flexGrow: 1 } });

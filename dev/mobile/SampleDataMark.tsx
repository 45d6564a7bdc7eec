import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { defineText } from '@/lib/text/define-text';
import { themedStyles } from '@/lib/theme';

const useText = defineText('sampleData', { mark: { ko: '샘플 데이터', en: 'Sample data' } });

export function SampleDataMark() {
  const t = useText();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Text variant="caption" color="caution" style={styles.tag}>
        {t('mark')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  strip: { alignItems: 'center', paddingTop: initialWindowMetrics?.insets.top, backgroundColor: colors.page },
  tag: {
    paddingHorizontal: 8,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: tint('caution'),
  },
}));

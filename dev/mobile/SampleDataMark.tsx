import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { defineText } from '@/lib/text/define-text';
import { themedStyles } from '@/lib/theme';

const useText = defineText('sampleData', { mark: { ko: '샘플 데이터', en: 'Sample data' } });

export function SampleDataMark() {
  const t = useText();
  return (
    <View style={useStyles().tag}>
      <Text variant="caption" color="caution">
        {t('mark')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  tag: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) - 1,
    left: '50%',
    transform: [{ translateX: '-50%' }],
    paddingHorizontal: 8,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: tint('caution'),
    pointerEvents: 'none',
  },
}));

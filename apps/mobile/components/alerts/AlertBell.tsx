import { router } from 'expo-router';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useAlertsText } from './text';
import { useUnreadCount } from './use-unread-count';

const MOST_SHOWN = 99;

export function AlertBell() {
  const t = useAlertsText();
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? `${t('title')}, ${t('unreadCount', { n: unread })}` : t('title')}
      onPress={() => router.navigate('/alerts')}
    >
      {unread > 0 && (
        <View style={styles.count}>
          <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false} numberOfLines={1}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -8,
    right: -8,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.up,
  },
}));

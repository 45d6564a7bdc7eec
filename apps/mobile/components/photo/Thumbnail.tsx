import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useCommonText } from '@/lib/text/common-text';
import { themedStyles, useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import type { Screenshot } from './use-screenshots';

/** Shows how far its image has got, and opens it for checking the figures. */
export function Thumbnail({
  label,
  image,
  outcome,
  isReading,
}: Screenshot & { label: string; isReading: boolean }) {
  const common = useCommonText();
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const { uri, width, height } = image;
  const gaveRows = outcome && 'rows' in outcome && outcome.rows.length > 0;
  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={!outcome}
        disabled={!width}
        style={styles.frame}
        onPress={() => setOpen(true)}
      >
        {width ? (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            style={[StyleSheet.absoluteFill, !outcome && styles.waiting]}
          />
        ) : (
          !isReading && <Icon name="document-outline" color="muted" />
        )}
        {isReading && <ActivityIndicator aria-hidden color={colors.primary} />}
        {outcome && (
          <View style={styles.mark}>
            <Badge
              size={22}
              icon={gaveRows ? 'checkmark' : 'alert'}
              tone={gaveRows ? 'positive' : 'caution'}
            />
          </View>
        )}
      </Touchable>
      <Sheet
        open={open}
        title={label}
        accessory={<Button compact kind="tinted" label={common('close')} onPress={close} />}
        onClose={close}
      >
        <Image source={{ uri }} style={[styles.whole, { aspectRatio: width / height }]} />
      </Sheet>
    </>
  );
}

export function AddThumbnail(props: TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.frame} {...props}>
      <Icon name="add" size={24} color={props.disabled ? 'muted' : 'primary'} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    width: 54,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  waiting: { opacity: 0.25 },
  mark: { position: 'absolute', right: 3, bottom: 3 },
  whole: { width: '100%', borderRadius: 12, borderWidth: 1, borderColor: colors.hairline },
}));

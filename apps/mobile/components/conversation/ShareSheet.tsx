import { useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { radius } from '@/constants/theme';
import { shareText, shareTextFile } from '@/lib/platform/share';
import { themedStyles } from '@/lib/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { useConversationText } from './text';

const lengths = ['summary', 'full'] as const;

export interface ShareChoice {
  length: (typeof lengths)[number];
  withPersonal: boolean;
}

/** A heading with its lines, or nothing when every line was left out. */
export function block(heading: string, lines: string[], bullet = '') {
  const kept = lines.filter(Boolean);
  return kept.length ? [heading, ...kept.map((line) => bullet + line)].join('\n') : '';
}

interface ShareSheetProps {
  /** The text's first line. */
  heading: string;
  fileName: string;
  /** The body alone. The sheet adds the AI label and the disclaimer, so no caller can forget them. */
  compose(choice: ShareChoice): string;
  onClose(): void;
}

/** Mount it to open it, so that each opening starts with the user's details left out. */
export function ShareSheet({ heading, fileName, compose, onClose }: ShareSheetProps) {
  const t = useConversationText();
  const styles = useStyles();
  const [length, setLength] = useState<ShareChoice['length']>('summary');
  const [withPersonal, setWithPersonal] = useState(false);
  const [failed, setFailed] = useState(false);
  const text = `${t('sharedBy')} ${heading}\n${compose({ length, withPersonal })}\n\n${t('disclaimer')}`;

  async function send() {
    try {
      const outcome = await (length === 'full' ? shareTextFile(text, fileName) : shareText(text));
      onClose();
      if (outcome === 'copied') showToast(t('copied'));
    } catch {
      setFailed(true);
    }
  }

  return (
    <Sheet open title={t('share')} onClose={onClose}>
      <Segmented
        spread
        label={t('shareLength')}
        options={lengths.map((value) => ({ value, label: t(value) }))}
        value={length}
        onChange={setLength}
      />
      <ScrollView
        nestedScrollEnabled
        role="group"
        aria-label={t('preview')}
        tabIndex={0}
        style={styles.preview}
      >
        <Text testID="share-preview" variant="small" style={styles.words}>
          {text}
        </Text>
      </ScrollView>
      <ListRow
        role="checkbox"
        aria-checked={withPersonal}
        title={t('includePersonal')}
        subtitle={t(withPersonal ? 'personalIncluded' : 'personalLeftOut')}
        trailing={
          <Icon
            name={withPersonal ? 'checkbox' : 'square-outline'}
            size={24}
            color={withPersonal ? 'primary' : 'muted'}
          />
        }
        onPress={() => setWithPersonal(!withPersonal)}
      />
      {failed && <Banner tone="danger" message={t('shareFailed')} />}
      {Platform.OS === 'web' ? (
        <Button icon="copy-outline" label={t('copy')} onPress={send} />
      ) : (
        <Button icon="share-outline" label={t('share')} onPress={send} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: {
    height: 250,
    flexGrow: 0,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  words: { padding: 14, lineHeight: 20 },
}));

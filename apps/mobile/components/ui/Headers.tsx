import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { goBack } from '@/lib/go-back';
import { useCommonText } from '@/lib/text/common-text';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { pageStyles } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** As in the system's own bars, a title grows little, since growing would only cut it short. */
export const BAR_TEXT_SCALE = 1.1;

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

interface StackHeaderProps extends HeaderProps {
  backTo?: Href;
  /** Where a tap on the title leads. */
  titleTo?: Href;
}

/** The bar of a pushed screen. It stands above the scrolling part. */
export function StackHeader({ title, subtitle, actions, backTo, titleTo }: StackHeaderProps) {
  const t = useCommonText();
  const titles = (
    <>
      <Row gap={0} justify="center">
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {!!titleTo && <Icon name="chevron-forward" size={15} color="muted" />}
      </Row>
      {!!subtitle && (
        <Text
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Row style={[pageStyles.column, styles.bar]}>
      <IconButton icon="chevron-back" label={t('back')} onPress={() => goBack(backTo)} />
      {titleTo ? (
        <Touchable role="link" style={styles.titles} onPress={() => router.navigate(titleTo)}>
          {titles}
        </Touchable>
      ) : (
        <Column style={styles.titles}>{titles}</Column>
      )}
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

/** A tab's large title. It is the first thing in the scrolling part. */
export function TabHeader({ title, subtitle, actions }: HeaderProps) {
  return (
    <Row style={styles.tab}>
      <Column fill gap={2}>
        <Text role="heading" variant="hero">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

export function SectionHeader({ title, link }: { title: string; link?: { label: string; onPress(): void } }) {
  return (
    <Row style={styles.section}>
      <Text role="heading" variant="headline" style={pageStyles.fill}>
        {title}
      </Text>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Text variant="small" weight="semibold" color="primary">
            {link.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingVertical: 10 },
  titles: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  title: { flexShrink: 1 },
  actions: { minWidth: size.touch },
  tab: { paddingTop: 24, paddingBottom: 2 },
  section: { minHeight: size.touch, marginTop: -4, marginBottom: -12 },
  link: { minHeight: size.touch, minWidth: size.touch, alignItems: 'flex-end', justifyContent: 'center' },
});

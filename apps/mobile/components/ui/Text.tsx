import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies } from '@/constants/fonts';
import { typeScale, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures. */
  tabular?: boolean;
}

const sizes = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  // In a row, a browser would otherwise never let the text be narrower than its longest word.
  shrinkable: { minWidth: 0 },
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({ variant = 'body', weight, color, align, tabular, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const isHeading = typeScale[variant].fontSize > typeScale.body.fontSize;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={variant === 'hero' ? 1.3 : 2}
      style={[
        styles.shrinkable,
        sizes[variant],
        styles[weight ?? (isHeading ? 'bold' : 'regular')],
        align && styles[align],
        tabular && styles.tabular,
        { color: colors[color ?? (isHeading ? 'heading' : 'body')] },
        style,
      ]}
      {...rest}
    />
  );
}

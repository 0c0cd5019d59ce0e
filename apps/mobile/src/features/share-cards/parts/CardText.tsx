import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { FONTS } from '../../../theme';
import { CARD_DISCLAIMER } from '../card-content';
import { useInk } from './Surface';

const LINE_HEIGHT_RATIO = 1.25;
const DISPLAY_LINE_HEIGHT_RATIO = 1.12;
const DISPLAY_TRACKING_RATIO = -0.025;

export interface CardTextProps {
  children: string;
  size: number;
  font?: keyof typeof FONTS;
  tone?: 'text' | 'soft' | 'gain' | 'loss';
  align?: 'left' | 'center' | 'right';
  /** 0 for text that is sized to fit and must never be truncated. */
  lineCount?: number;
  style?: StyleProp<TextStyle>;
}

/** Ignores the system's font scale: a card is the same image on every phone. */
export function CardText({
  children,
  size,
  font = 'medium',
  tone = 'text',
  align,
  lineCount = 1,
  style,
}: CardTextProps): ReactElement {
  const isDisplay = font === 'display';
  const textStyle = {
    color: useInk()[tone],
    fontFamily: FONTS[font],
    fontSize: size,
    lineHeight: Math.ceil(size * (isDisplay ? DISPLAY_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO)),
    letterSpacing: isDisplay ? size * DISPLAY_TRACKING_RATIO : 0,
    textAlign: align,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={lineCount} style={[textStyle, style]}>
      {children}
    </Text>
  );
}

export function CardCaption({ style, ...textProps }: Omit<CardTextProps, 'size'>): ReactElement {
  return (
    <CardText size={10} font="mono" tone="soft" style={[styles.caption, style]} {...textProps} />
  );
}

export function Disclaimer({ align }: Pick<CardTextProps, 'align'>): ReactElement {
  return (
    <CardText size={11} font="mono" align={align} style={styles.disclaimer}>
      {CARD_DISCLAIMER}
    </CardText>
  );
}

export function Wordmark({ size = 15 }: { size?: number }): ReactElement {
  return (
    <CardText size={size} font="display" lineCount={0}>
      Worthrobe
    </CardText>
  );
}

const styles = StyleSheet.create({
  caption: { letterSpacing: 0.8, textTransform: 'uppercase' },
  disclaimer: { flexShrink: 0 },
});

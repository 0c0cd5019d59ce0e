import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space, and shrinks to it. */
  fill?: boolean;
}

export function Stack({
  gap,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill ? styles.fill : null, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack align={align} style={[styles.row, wrap ? styles.wrap : null, style]} {...stackProps} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBreakpoints, type SpacingName } from '../theme';
import { Row, Stack } from './Stack';

interface EqualColumnsProps {
  children: ReactNode;
  /** The gap when large text stacks the columns. */
  stackedGap: SpacingName;
  /** Sizes each column by its content, and wraps the ones that do not fit. */
  isFitted?: boolean;
}

export function EqualColumns({
  children,
  stackedGap,
  isFitted = false,
}: EqualColumnsProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  if (isLargeText) return <Stack gap={stackedGap}>{children}</Stack>;
  return (
    <Row gap={isFitted ? 'sm' : 'md'} align="flex-start" wrap={isFitted}>
      {Children.map(children, (child) =>
        child ? (
          <Stack fill={!isFitted} style={isFitted ? styles.fitted : null}>
            {child}
          </Stack>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ fitted: { flexGrow: 1, maxWidth: '100%' } });

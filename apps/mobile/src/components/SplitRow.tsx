import type { ReactElement, ReactNode } from 'react';
import type { FlexStyle } from 'react-native';
import { useBreakpoints } from '../theme';
import { Row, Stack } from './Stack';

interface SplitRowProps {
  /** Takes the width that `children` leave. */
  start: ReactNode;
  align?: FlexStyle['alignItems'];
  children: ReactNode;
}

/** Two parts side by side, or one above the other when the text is large. */
export function SplitRow({ start, align = 'flex-start', children }: SplitRowProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  return isLargeText ? (
    <Stack>
      {start}
      <Stack align="flex-start">{children}</Stack>
    </Stack>
  ) : (
    <Row gap="sm" align={align}>
      <Stack fill>{start}</Stack>
      {children}
    </Row>
  );
}

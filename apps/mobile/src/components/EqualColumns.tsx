import { Children, type ReactElement, type ReactNode } from 'react';
import { useBreakpoints, type SpacingName } from '../theme';
import { Row, Stack } from './Stack';

interface EqualColumnsProps {
  children: ReactNode;
  /** The gap when large text stacks the columns. */
  stackedGap: SpacingName;
}

export function EqualColumns({ children, stackedGap }: EqualColumnsProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  if (isLargeText) return <Stack gap={stackedGap}>{children}</Stack>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (child ? <Stack fill>{child}</Stack> : null))}
    </Row>
  );
}

import { Children, type ReactElement, type ReactNode } from 'react';
import { useBreakpoints } from '../../theme';
import { Row, Stack } from '../Stack';

/** Fields side by side, stacked when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useBreakpoints();
  if (isLargeText) return <Stack gap="lg">{children}</Stack>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (child ? <Stack fill>{child}</Stack> : null))}
    </Row>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { EqualColumns } from '../EqualColumns';

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <EqualColumns stackedGap="lg">{children}</EqualColumns>;
}

import type { ReactElement } from 'react';
import { Screen } from '../components';
import { ExportOptions } from '../features/export/ExportOptions';
import { Paywall } from '../features/membership/Paywall';
import { useUser } from '../sync';

export function ExportScreen(): ReactElement {
  if (useUser().membership === 'free') return <Paywall intent="export" />;
  return (
    <Screen title="Export">
      <ExportOptions />
    </Screen>
  );
}

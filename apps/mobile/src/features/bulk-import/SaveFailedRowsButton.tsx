import { formatCount } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useShareCsv } from './use-share-csv';

export function SaveFailedRowsButton({
  rowCount,
  formatCsv,
}: {
  rowCount: number;
  formatCsv: () => string;
}): ReactElement | null {
  const shareCsv = useShareCsv();
  if (rowCount === 0) return null;
  return (
    <Button
      label={`Save ${formatCount(rowCount, 'row')} to fix`}
      variant="secondary"
      onPress={() => void shareCsv('worthrobe-rows-to-fix.csv', formatCsv())}
    />
  );
}

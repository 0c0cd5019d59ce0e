import type { FailedRow, ValidRow } from '@worthrobe/csv';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { Divider, EmptyState, List, Sheet, useSheet } from '../../components';
import { FailedRowItem } from './FailedRowItem';
import { applyUsdCorrection, getCorrectionKey, type UsdCorrections } from './usd-corrections';
import { UsdCorrectionForm } from './UsdCorrectionForm';
import { ValidRowItem } from './ValidRowItem';

interface ValidRowListProps {
  rows: ValidRow[];
  corrections: UsdCorrections;
  onCorrectionsChange: (corrections: UsdCorrections) => void;
}

export function ValidRowList({
  rows,
  corrections,
  onCorrectionsChange,
}: ValidRowListProps): ReactElement {
  const sheet = useSheet();
  const [correctedRow, setCorrectedRow] = useState<ValidRow | null>(null);

  function openCorrection(row: ValidRow): void {
    setCorrectedRow(row);
    sheet.open();
  }

  return (
    <>
      <List
        data={rows}
        extraData={corrections}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item }) => (
          <ValidRowItem
            row={applyUsdCorrection(item, corrections)}
            onCorrectUsdValue={openCorrection}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={FileSpreadsheet}
            title="No row is ready yet"
            message="Rows appear here once their dates, errors and columns are settled."
          />
        }
      />
      <Sheet sheet={sheet} title={correctedRow?.piece.name ?? ''}>
        {correctedRow ? (
          <UsdCorrectionForm
            row={correctedRow}
            onSave={(usdCents) => {
              onCorrectionsChange({ ...corrections, [getCorrectionKey(correctedRow)]: usdCents });
              sheet.close();
            }}
          />
        ) : null}
      </Sheet>
    </>
  );
}

export function FailedRowList({ rows }: { rows: FailedRow[] }): ReactElement {
  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <FailedRowItem row={item} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState icon={Check} title="No errors" message="Nothing needs fixing." />
      }
    />
  );
}

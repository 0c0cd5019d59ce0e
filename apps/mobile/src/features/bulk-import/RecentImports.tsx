import { formatCount, formatDate, toLocalCalendarDate } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Section } from '../../components';
import { useApiQuery } from '../../sync';
import { UndoImportButton } from './UndoImportButton';

export function RecentImports(): ReactElement | null {
  const imports = useApiQuery('listImports', {}).data?.imports ?? [];
  if (imports.length === 0) return null;
  return (
    <Section title="Earlier imports" variant="caption">
      <DividedCard>
        {imports.map(({ id, fileName, pieceCount, createdAt }) => (
          <ListRow
            key={id}
            title={fileName}
            subtitle={`${formatCount(pieceCount, 'piece')} · ${formatDate(toLocalCalendarDate(new Date(createdAt)))}`}
            trailing={
              <UndoImportButton importId={id} fileName={fileName} pieceCount={pieceCount} />
            }
          />
        ))}
      </DividedCard>
    </Section>
  );
}

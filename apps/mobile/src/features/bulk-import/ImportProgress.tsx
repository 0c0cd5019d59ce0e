import { useNavigation } from '@react-navigation/native';
import { IMPORT_BATCH_SIZE } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { describeError, hasErrorCode } from '../../api';
import {
  Button,
  DividedCard,
  EmptyState,
  InlineAlert,
  ListRow,
  ProgressBar,
  Screen,
  StatisticRow,
} from '../../components';
import { SaveFailedRowsButton } from './SaveFailedRowsButton';
import { UndoImportButton } from './UndoImportButton';
import { useImportRun, type ImportJob, type ImportRun } from './use-import-run';

interface ImportProgressProps {
  job: ImportJob;
  onClose: () => void;
}

function DuplicateQuestion({
  job,
  run,
  onClose,
}: ImportProgressProps & { run: ImportRun }): ReactElement {
  return (
    <EmptyState
      icon={Copy}
      title="You've already imported this"
      message={`Pieces from ${job.fileName} are in your closet. Importing again adds each of them a second time.`}
    >
      {job.pieces.length > IMPORT_BATCH_SIZE ? (
        <Button label="Import only the rest" onPress={() => run.resumeImport('skip')} />
      ) : null}
      <Button label="Import again" variant="secondary" onPress={() => run.resumeImport('import')} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </EmptyState>
  );
}

function ImportResult({
  job,
  run,
  onClose,
}: ImportProgressProps & { run: ImportRun }): ReactElement {
  const isComplete = run.sentCount === job.pieces.length;
  const skippedCount = run.sentCount - run.importedCount;
  return (
    <>
      <EmptyState
        icon={isComplete ? Check : FileSpreadsheet}
        title={
          isComplete ? `Imported ${formatCount(run.importedCount, 'piece')}` : 'Import stopped'
        }
        message={
          isComplete
            ? 'Estimates appear as research finds evidence.'
            : `${formatCount(job.pieces.length - run.sentCount, 'piece is', 'pieces are')} still to go. You can continue, and nothing is added twice.`
        }
      />
      {run.error ? <InlineAlert tone="danger" message={describeError(run.error)} /> : null}
      <DividedCard>
        <StatisticRow
          statistics={[
            { label: 'Imported', value: String(run.importedCount) },
            ...(skippedCount > 0 ? [{ label: 'Already there', value: String(skippedCount) }] : []),
            { label: 'Rows with errors', value: String(job.failedRowCount) },
          ]}
        />
        {run.importedCount > 0 ? (
          <ListRow
            title={job.fileName}
            trailing={
              <UndoImportButton
                importId={job.importId}
                fileName={job.fileName}
                pieceCount={run.importedCount}
                onUndone={onClose}
              />
            }
          />
        ) : null}
      </DividedCard>
    </>
  );
}

export function ImportProgress({ job, onClose }: ImportProgressProps): ReactElement {
  const navigation = useNavigation();
  const run = useImportRun(job);

  if (run.isRunning) {
    return (
      <Screen
        title="Bulk import"
        footer={<Button label="Stop" variant="secondary" onPress={run.stopImport} />}
      >
        <EmptyState
          icon={FileSpreadsheet}
          title="Importing"
          message={`${run.sentCount} of ${formatCount(job.pieces.length, 'piece')}`}
        >
          <ProgressBar label="Import progress" progress={run.sentCount / job.pieces.length} />
        </EmptyState>
      </Screen>
    );
  }
  if (hasErrorCode(run.error, 'duplicate_import')) {
    return (
      <Screen title="Bulk import">
        <DuplicateQuestion job={job} run={run} onClose={onClose} />
      </Screen>
    );
  }

  const footer = (
    <>
      <SaveFailedRowsButton rowCount={job.failedRowCount} formatCsv={job.formatFailedRows} />
      {run.sentCount < job.pieces.length ? (
        <Button label="Continue" onPress={() => run.resumeImport()} />
      ) : (
        <Button
          label="View closet"
          onPress={() => navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true })}
        />
      )}
    </>
  );
  return (
    <Screen title="Bulk import" footer={footer}>
      <ImportResult job={job} run={run} onClose={onClose} />
    </Screen>
  );
}

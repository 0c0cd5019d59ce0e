import {
  formatFailedRowsCsv,
  listImportedPieces,
  suggestImportOptions,
  type ImportOptions,
} from '@worthrobe/csv';
import { formatCount } from '@worthrobe/valuation';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import {
  Button,
  IconButton,
  InlineAlert,
  LIST_CONTENT_STYLE,
  Screen,
  SkeletonRows,
  Stack,
  Text,
  UnderlinedTabs,
  useDiscardGuard,
} from '../../components';
import { useDevice } from '../../device';
import { useIsOnline } from '../../sync';
import { SPACING } from '../../theme';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportSettings } from './ImportSettings';
import { FailedRowList, ValidRowList } from './PreviewRows';
import { SaveFailedRowsButton } from './SaveFailedRowsButton';
import { applyUsdCorrection, type UsdCorrections } from './usd-corrections';
import { describeFileError, type ImportFile } from './use-import-file';
import { useImportPreview } from './use-import-preview';
import type { ImportJob } from './use-import-run';

type ReviewTab = 'pieces' | 'errors' | 'columns';

interface ImportReviewProps {
  file: ImportFile;
  closet: { id: string; name: string };
  onConfirm: (job: ImportJob) => void;
  onCancel: () => void;
}

export function ImportReview({
  file,
  closet,
  onConfirm,
  onCancel,
}: ImportReviewProps): ReactElement {
  const { generateUuid } = useDevice();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<ReviewTab>('pieces');
  const [suggestedOptions] = useState(() => suggestImportOptions(file.table));
  const [options, setOptions] = useState(suggestedOptions);
  const [corrections, setCorrections] = useState<UsdCorrections>({});
  const { data: preview, error, isFetching } = useImportPreview(file, options);
  const guard = useDiscardGuard(
    options !== suggestedOptions || Object.keys(corrections).length > 0,
  );

  const { validRows = [], failedRows = [], pieceCount = 0, dateAmbiguity = null } = preview ?? {};
  const changeOptions = (changes: Partial<ImportOptions>): void =>
    setOptions({ ...options, ...changes });
  const formatFailedRows = (): string =>
    formatFailedRowsCsv(file.table.headers, options.mapping, failedRows);

  function confirmImport(): void {
    onConfirm({
      importId: generateUuid(),
      closetId: closet.id,
      fileName: file.fileName,
      pieces: listImportedPieces(validRows.map((row) => applyUsdCorrection(row, corrections))),
      failedRowCount: failedRows.length,
      formatFailedRows,
    });
  }

  // Until the question is answered, the counts leave out the rows that depend on it.
  const footer = dateAmbiguity ? (
    <DateOrderQuestion
      ambiguity={dateAmbiguity}
      onAnswer={(dateOrder) => changeOptions({ dateOrder })}
    />
  ) : (
    <>
      {error ? <InlineAlert tone="danger" message={describeFileError(error)} /> : null}
      {tab === 'errors' ? (
        <SaveFailedRowsButton rowCount={failedRows.length} formatCsv={formatFailedRows} />
      ) : null}
      <Button
        label={`Import ${formatCount(pieceCount, 'piece')}`}
        isLoading={isFetching}
        disabled={isFetching || !isOnline || pieceCount === 0}
        onPress={confirmImport}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {isOnline
          ? `Into ${closet.name}${failedRows.length > 0 ? `, leaving out ${formatCount(failedRows.length, 'row')} with errors` : ''}`
          : NEEDS_CONNECTION_MESSAGE}
      </Text>
    </>
  );

  return (
    <Screen
      title={file.fileName}
      actions={<IconButton icon={X} label="Choose another file" onPress={onCancel} />}
      footer={footer}
      isScrollable={false}
    >
      <Stack style={styles.gutter}>
        <UnderlinedTabs
          value={tab}
          onChange={setTab}
          tabs={[
            { value: 'pieces', label: 'Pieces', count: pieceCount },
            { value: 'errors', label: 'Errors', count: failedRows.length },
            { value: 'columns', label: 'Columns', count: Object.keys(options.mapping).length },
          ]}
        />
        {isFetching && !preview && tab !== 'columns' ? <SkeletonRows /> : null}
      </Stack>
      {preview && tab === 'pieces' ? (
        <ValidRowList
          rows={validRows}
          corrections={corrections}
          onCorrectionsChange={setCorrections}
        />
      ) : null}
      {preview && tab === 'errors' ? <FailedRowList rows={failedRows} /> : null}
      {tab === 'columns' ? (
        <ScrollView contentContainerStyle={styles.settings}>
          <ImportSettings table={file.table} options={options} onChange={changeOptions} />
        </ScrollView>
      ) : null}
      {guard.element}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.gutter },
  settings: { ...LIST_CONTENT_STYLE, paddingTop: SPACING.lg },
});

import { formatTemplateCsv } from '@worthrobe/csv';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Button, DividedCard, InlineAlert, ListRow, Screen, Stack, Text } from '../../components';
import { OfflineNotice } from '../sync-status/OfflineNotice';
import { RecentImports } from './RecentImports';
import { describeFileError, useImportFile, type ImportFile } from './use-import-file';
import { useShareCsv } from './use-share-csv';

export function ImportStart({
  onFileParsed,
}: {
  onFileParsed: (file: ImportFile | null) => void;
}): ReactElement {
  const importFile = useImportFile();
  const shareCsv = useShareCsv();
  const footer = (
    <>
      {importFile.error ? (
        <InlineAlert tone="danger" message={describeFileError(importFile.error)} />
      ) : null}
      <Button
        label="Choose a file"
        isLoading={importFile.isPending}
        onPress={() => importFile.mutate(undefined, { onSuccess: onFileParsed })}
      />
      <Button
        label="Save a template"
        variant="secondary"
        onPress={() => void shareCsv('worthrobe-template.csv', formatTemplateCsv())}
      />
    </>
  );

  return (
    <Screen title="Bulk import" footer={footer}>
      <OfflineNotice message="Reconnect to import a file." />
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          Bring your own list
        </Text>
        <Text color="textSecondary">One piece on each row. Only the name is required.</Text>
      </Stack>
      <DividedCard>
        <ListRow
          icon={FileSpreadsheet}
          title="A CSV file"
          subtitle="From Excel, Numbers or Google Sheets; up to 10,000 rows and 10 MB"
        />
        <ListRow
          icon={Columns3}
          title="Your own columns"
          subtitle="Name, brand, category, size, condition, price, date, link and more, in any order"
        />
        <ListRow
          icon={Eye}
          title="Preview first"
          subtitle="Nothing is added until you confirm, and you can undo it afterwards"
        />
      </DividedCard>
      <RecentImports />
    </Screen>
  );
}

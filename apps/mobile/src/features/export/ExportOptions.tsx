import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../api';
import {
  Button,
  Card,
  IconTile,
  InlineAlert,
  Row,
  SelectField,
  Stack,
  Text,
} from '../../components';
import { useClosets, useIsOnline } from '../../sync';
import { OfflineNotice } from '../sync-status/OfflineNotice';
import { useExport } from './use-export';

const ALL_CLOSETS = 'all';

const EXPORT_OPTIONS = [
  {
    endpointName: 'exportPieces',
    icon: FileSpreadsheet,
    title: 'Spreadsheet',
    description:
      'Owned, sold and wishlist pieces with their estimates and evidence labels. It opens in Excel, and you can import it again.',
    buttonLabel: 'Export CSV',
  },
  {
    endpointName: 'exportInsuranceReport',
    icon: FileText,
    title: 'Insurance report',
    description:
      'Each owned piece with its photo, serial number, price paid, estimate and dated evidence. It is not an appraisal.',
    buttonLabel: 'Export PDF',
  },
] as const;

export function ExportOptions(): ReactElement {
  const closets = useClosets();
  const isOnline = useIsOnline();
  const exportFile = useExport();
  const [scope, setScope] = useState(ALL_CLOSETS);
  const closetId = scope === ALL_CLOSETS ? undefined : scope;
  const scopeOptions = [
    { value: ALL_CLOSETS, label: 'All closets' },
    ...closets.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <OfflineNotice message="Reconnect to export your pieces." />
      {closets.length > 1 ? (
        <SelectField label="Closet" options={scopeOptions} value={scope} onChange={setScope} />
      ) : null}
      {EXPORT_OPTIONS.map(({ endpointName, icon, title, description, buttonLabel }) => (
        <Card key={endpointName}>
          <Stack gap="md">
            <Row gap="md">
              <IconTile icon={icon} />
              <Stack fill>
                <Text role="heading" variant="subheading">
                  {title}
                </Text>
              </Stack>
            </Row>
            <Text color="textSecondary">{description}</Text>
            {exportFile.error && exportFile.variables.endpointName === endpointName ? (
              <InlineAlert tone="danger" message={describeError(exportFile.error)} />
            ) : null}
            <Button
              label={buttonLabel}
              variant="secondary"
              disabled={!isOnline || exportFile.isPending}
              isLoading={exportFile.isPending && exportFile.variables.endpointName === endpointName}
              onPress={() => exportFile.mutate({ endpointName, closetId })}
            />
          </Stack>
        </Card>
      ))}
      <Text variant="footnote" color="textSecondary">
        Both files show what you paid and your serial numbers. Share them with care.
      </Text>
    </>
  );
}

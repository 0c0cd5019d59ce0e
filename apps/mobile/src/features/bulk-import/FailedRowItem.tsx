import type { FailedRow } from '@worthrobe/csv';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components';
import { SPACING } from '../../theme';

export function FailedRowItem({ row }: { row: FailedRow }): ReactElement {
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={1}>
        Row {row.rowNumber} · {row.cells.find(Boolean)}
      </Text>
      {row.errors.map(({ column, value, message }) => (
        <Stack key={column}>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {[column, value].filter(Boolean).join(': ')}
          </Text>
          <Text variant="footnote" color="danger">
            {message}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  note?: string;
}

/** A labelled value in a DividedCard. */
export function FactRow({ label, value, note }: FactRowProps): ReactElement {
  return (
    <Stack accessible style={styles.row}>
      <Row justify="space-between" wrap style={styles.line}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="bodyStrong" selectable style={styles.value}>
          {value}
        </Text>
      </Row>
      {note ? (
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { columnGap: SPACING.lg },
  value: { flexShrink: 1 },
});

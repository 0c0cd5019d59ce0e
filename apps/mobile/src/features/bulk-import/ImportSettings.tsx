import {
  DEFAULT_CATEGORY,
  DEFAULT_CONDITION,
  findMappedField,
  IMPORT_FIELD_NAMES,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportOptions,
  type ImportTable,
} from '@worthrobe/csv';
import { CATEGORY_LABELS, CONDITION_LABELS, SELECTABLE_CURRENCIES } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { createOptions, Section, SelectField, Stack, Text } from '../../components';

const IGNORED = 'ignored';
const MAX_SAMPLE_LENGTH = 40;

const FIELD_OPTIONS = [
  { value: IGNORED, label: "Don't import" } as const,
  ...IMPORT_FIELD_NAMES.map((field) => ({ value: field, label: IMPORT_FIELDS[field].label })),
];

function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | typeof IGNORED,
): ColumnMapping {
  const otherColumns = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(
    field === IGNORED ? otherColumns : [...otherColumns, [field, columnIndex]],
  );
}

function describeSample(table: ImportTable, columnIndex: number): string {
  const sample = table.rows.find((row) => row.cells[columnIndex])?.cells[columnIndex];
  if (sample === undefined) return 'Empty in every row';
  return `For example: ${sample.slice(0, MAX_SAMPLE_LENGTH)}${sample.length > MAX_SAMPLE_LENGTH ? '…' : ''}`;
}

interface ImportSettingsProps {
  table: ImportTable;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ImportSettings({ table, options, onChange }: ImportSettingsProps): ReactElement {
  const currencies = [...new Set([...SELECTABLE_CURRENCIES, options.currency])];
  return (
    <Stack gap="xl">
      <Section title="For the whole file" variant="caption">
        <Text variant="footnote" color="textSecondary">
          Used where a row has no value that we understand.
        </Text>
        <Stack gap="md">
          <SelectField
            label="Default category"
            options={createOptions(CATEGORY_LABELS)}
            placeholder={`Not set (${CATEGORY_LABELS[DEFAULT_CATEGORY]})`}
            value={options.category}
            onChange={(category) => onChange({ category })}
          />
          <SelectField
            label="Default condition"
            options={createOptions(CONDITION_LABELS)}
            placeholder={`Not set (${CONDITION_LABELS[DEFAULT_CONDITION]})`}
            value={options.condition}
            onChange={(condition) => onChange({ condition })}
          />
          <SelectField
            label="Default currency"
            options={currencies.map((value) => ({ value, label: value }))}
            value={options.currency}
            onChange={(currency) => onChange({ currency })}
          />
        </Stack>
      </Section>
      <Section title="What each column holds" variant="caption">
        <Stack gap="md">
          {table.headers.map((header, columnIndex) => (
            <SelectField
              key={columnIndex}
              label={header || `Column ${columnIndex + 1}`}
              hint={describeSample(table, columnIndex)}
              options={FIELD_OPTIONS}
              value={findMappedField(options.mapping, columnIndex) ?? IGNORED}
              onChange={(field) =>
                onChange({ mapping: assignColumn(options.mapping, columnIndex, field) })
              }
            />
          ))}
        </Stack>
      </Section>
    </Stack>
  );
}

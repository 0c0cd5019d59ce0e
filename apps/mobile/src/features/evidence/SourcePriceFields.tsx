import type { Match, NewSource, PriceType } from '@worthrobe/contract';
import { PRICE_TYPE_LABELS, toLocalCalendarDate } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Field, FieldRow, FormDateField, SegmentedControl } from '../../components';
import { FormCurrencyField, FormMoneyField } from '../money/MoneyFields';
import type { SourceFormValues } from './source-form';

const TYPE_HINTS: Record<PriceType, string> = {
  sold: 'A completed sale of this item. "Sold out" and "ended" are not sales.',
  ask: 'What a seller is asking now.',
  historical: 'An old ask, an ended listing or a guide price.',
  unknown: 'Did it sell? A completed sale is the best evidence.',
};

const TYPE_OPTIONS = (['sold', 'ask', 'historical'] as const).map((value) => ({
  value: value as PriceType,
  label: PRICE_TYPE_LABELS[value],
}));

const MATCH_OPTIONS: { value: Match; label: string }[] = [
  { value: 'exact', label: 'Exact match' },
  { value: 'similar', label: 'Similar product' },
];

interface SourcePriceFieldsProps {
  control: Control<SourceFormValues, unknown, NewSource>;
  /** The type that the page shows, selected until the user chooses one. */
  pagePriceType?: PriceType;
  priceHint?: string;
}

export function SourcePriceFields({
  control,
  pagePriceType,
  priceHint,
}: SourcePriceFieldsProps): ReactElement {
  const currency = useWatch({ control, name: 'currency' });
  const { field: typeField } = useController({ control, name: 'priceType' });
  const { field: matchField } = useController({ control, name: 'match' });
  const priceType = typeField.value ?? pagePriceType ?? 'unknown';

  return (
    <>
      <FieldRow>
        <FormMoneyField
          control={control}
          name="price"
          label="Price"
          currency={currency}
          placeholder={priceHint}
        />
        <FormCurrencyField control={control} name="currency" />
      </FieldRow>
      <Field label="Type" hint={TYPE_HINTS[priceType]}>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={priceType}
          onChange={typeField.onChange}
        />
      </Field>
      <Field label="Match">
        <SegmentedControl
          label="Match"
          options={MATCH_OPTIONS}
          value={matchField.value}
          onChange={matchField.onChange}
        />
      </Field>
      <FormDateField
        control={control}
        name="priceDate"
        label={priceType === 'sold' ? 'Sale date' : 'Date'}
        maximumDate={toLocalCalendarDate(new Date())}
        isClearable
      />
    </>
  );
}

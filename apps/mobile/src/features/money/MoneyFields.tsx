import { getCurrencyPrefix, SELECTABLE_CURRENCIES } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import {
  FormSelectField,
  FormTextField,
  Text,
  type FieldBinding,
  type FormTextFieldProps,
} from '../../components';

/** The form value is the typed text; `parseAmountField` turns it into cents. */
export function FormMoneyField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { currency: string }): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      returnKeyType="done"
      autoCorrect={false}
      leading={<Text color="textSecondary">{getCurrencyPrefix(currency).trim()}</Text>}
      {...fieldProps}
    />
  );
}

export function FormCurrencyField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  // A link or an import can bring a currency that the list lacks.
  const currentCurrency: string = useWatch(binding);
  const currencies = [...new Set([...SELECTABLE_CURRENCIES, currentCurrency])];
  const options = currencies.map((currency) => ({ value: currency, label: currency }));
  return <FormSelectField label="Currency" options={options} {...binding} />;
}

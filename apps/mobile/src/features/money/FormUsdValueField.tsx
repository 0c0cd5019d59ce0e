import { formatDate, isApproximate } from '@worthrobe/valuation';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Text, TextField, type FieldBinding } from '../../components';
import { formatAmountInput } from './amount-input';
import type { Payment, UsdConversion } from './use-usd-conversion';

const STATUS_HINTS = {
  loading: 'Looking up the exchange rate…',
  unavailable: 'It is converted once you are online, or you can enter it yourself.',
  no_rate: 'There is no exchange rate for this currency. Enter the value so that it counts.',
};

function describeConversion({ status, usdValue }: UsdConversion): string {
  if (status !== 'converted' && status !== 'not_needed') return STATUS_HINTS[status];
  const rateDate = usdValue?.rateDate ? formatDate(usdValue.rateDate) : '';
  return isApproximate(usdValue)
    ? `From the nearest rate, of ${rateDate}. You can correct it.`
    : `At the rate of ${rateDate}.`;
}

interface UsdValueFieldProps {
  label: string;
  payment: Payment;
  conversion: UsdConversion;
}

/** Prefilled with the converted value. The form value stays null until the owner types over it. */
export function FormUsdValueField<Values extends FieldValues, Output>({
  label,
  payment,
  conversion,
  ...binding
}: FieldBinding<Values, Output> & UsdValueFieldProps): ReactElement | null {
  const { field, fieldState } = useController(binding);
  const { onChange } = field;
  const correction: string | null = field.value;

  // A correction describes one amount, so it does not carry over to another.
  const amountKey = `${payment.cents} ${payment.currency}`;
  const previousAmountKeyRef = useRef(amountKey);
  useEffect(() => {
    if (previousAmountKeyRef.current !== amountKey && correction !== null) onChange(null);
    previousAmountKeyRef.current = amountKey;
  }, [amountKey, correction, onChange]);

  if (conversion.status === 'not_needed') return null;
  const convertedText = formatAmountInput(conversion.usdValue?.cents ?? null, 'USD');
  const isApproximation = !correction && isApproximate(conversion.usdValue);
  return (
    <TextField
      label={label}
      value={correction ?? convertedText}
      placeholder={convertedText}
      onChangeText={onChange}
      inputMode="decimal"
      returnKeyType="done"
      leading={<Text color="textSecondary">{isApproximation ? 'approx. $' : '$'}</Text>}
      hint={
        correction
          ? 'Your own figure. Clear it to use the exchange rate.'
          : describeConversion(conversion)
      }
      error={fieldState.error?.message}
    />
  );
}

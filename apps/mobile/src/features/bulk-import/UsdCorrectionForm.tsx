import { zodResolver } from '@hookform/resolvers/zod';
import type { ValidRow } from '@worthrobe/csv';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components';
import { formatAmountInput, parseAmountField } from '../money/amount-input';
import { FormUsdValueField } from '../money/FormUsdValueField';
import { useUsdConversion } from '../money/use-usd-conversion';
import { getRowPayment } from './usd-corrections';

const correctionSchema = z
  .object({ paidUsd: z.string().nullable() })
  .transform(({ paidUsd }, context) => ({
    cents: parseAmountField(context, 'paidUsd', paidUsd ?? '', 'USD'),
  }));

interface UsdCorrectionFormProps {
  row: ValidRow;
  onSave: (usdCents: number | null) => void;
}

export function UsdCorrectionForm({ row, onSave }: UsdCorrectionFormProps): ReactElement {
  const payment = getRowPayment(row);
  const conversion = useUsdConversion(payment, null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { paidUsd: formatAmountInput(row.piece.paidUsdOverrideCents, 'USD') || null },
  });
  return (
    <>
      <FormUsdValueField
        control={control}
        name="paidUsd"
        label="Paid in US dollars"
        payment={payment}
        conversion={conversion}
      />
      <Button label="Done" onPress={handleSubmit(({ cents }) => onSave(cents))} />
    </>
  );
}

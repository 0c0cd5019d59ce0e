import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { Piece, SaleInput, UsdValue } from '@worthrobe/contract';
import {
  computeProfit,
  isApproximate,
  MISSING_VALUE,
  toLocalCalendarDate,
} from '@worthrobe/valuation';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FieldRow,
  FormDateField,
  Row,
  Screen,
  Stack,
  Text,
  useDiscardGuard,
} from '../../components';
import { useWrites } from '../../sync';
import { useBreakpoints } from '../../theme';
import { ProfitText } from '../estimates/ProfitText';
import { PieceHeading } from '../evidence/PieceHeading';
import { parseAmount } from '../money/amount-input';
import { FormUsdValueField } from '../money/FormUsdValueField';
import { FormCurrencyField, FormMoneyField } from '../money/MoneyFields';
import { useUsdConversion } from '../money/use-usd-conversion';
import { APPROXIMATE_LABEL, describePaid } from '../pieces/piece-text';
import { useSaveChange } from '../pieces/use-save-change';
import {
  createSaleFormSchema,
  createSaleFormValues,
  type SaleFormValues,
} from './sale-form-schema';

/** Null while the price is blank or either amount is invalid. */
function parseNetCents({ price, fees, currency }: SaleFormValues): number | null {
  const priceCents = parseAmount(price, currency).cents;
  const feesResult = parseAmount(fees, currency);
  return priceCents === null || feesResult.error ? null : priceCents - (feesResult.cents ?? 0);
}

function RealizedResult({
  paidUsd,
  netUsd,
}: Record<'paidUsd' | 'netUsd', UsdValue | null>): ReactElement {
  const { isLargeText } = useBreakpoints();
  const profit = paidUsd && netUsd ? computeProfit(paidUsd.cents, netUsd.cents) : null;
  const hasApproximateValue = isApproximate(paidUsd) || isApproximate(netUsd);
  return (
    <Row gap="sm" justify="space-between" wrap={isLargeText} accessible>
      <Stack fill={!isLargeText}>
        <Text variant="caption">
          {hasApproximateValue ? `Realized, ${APPROXIMATE_LABEL}` : 'Realized'}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {paidUsd ? 'Sale price − fees − paid' : 'Needs the price paid'}
        </Text>
      </Stack>
      {profit ? (
        <Stack align={isLargeText ? 'flex-start' : 'flex-end'}>
          <ProfitText profit={profit} unit="usd" variant="subheading" />
          <ProfitText profit={profit} unit="percent" />
        </Stack>
      ) : (
        <Text variant="subheading" color="textSecondary">
          {MISSING_VALUE}
        </Text>
      )}
    </Row>
  );
}

export function SaleEditor({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const today = toLocalCalendarDate(new Date());
  const [sale] = useState(piece.sale);
  const form = useForm({
    resolver: zodResolver(createSaleFormSchema(today, piece.purchaseDate)),
    defaultValues: createSaleFormValues(sale, today),
  });
  const { control } = form;
  const guard = useDiscardGuard(form.formState.isDirty);

  const values = useWatch({ control, compute: (formValues: SaleFormValues) => formValues });
  const { currency } = values;
  const payment = { cents: parseNetCents(values), currency, date: values.saleDate };
  const conversion = useUsdConversion(
    payment,
    sale && {
      cents: sale.salePriceCents - sale.feesCents,
      currency: sale.currency,
      date: sale.saleDate,
      usdValue: sale.netUsd,
    },
  );
  const correctionCents = parseAmount(values.usdValue ?? '', 'USD').cents;
  const netUsd: UsdValue | null =
    correctionCents === null
      ? conversion.usdValue
      : { cents: correctionCents, basis: 'owner', rateDate: null };

  async function saveSale(saleInput: SaleInput): Promise<void> {
    const message = sale ? 'Sale updated.' : 'Moved to Sold.';
    if (!(await saveChange(writes.saveSale(piece.id, saleInput), { message }))) return;
    guard.allowLeaving();
    navigation.goBack();
  }

  // With large text, a pinned result would leave no room for the fields above the keyboard.
  const { isLargeText } = useBreakpoints();
  const result = <RealizedResult paidUsd={piece.paidUsd} netUsd={netUsd} />;
  const footer = (
    <Stack gap="md">
      {isLargeText ? null : result}
      <Button
        label="Save sale"
        isLoading={form.formState.isSubmitting}
        onPress={form.handleSubmit(saveSale)}
      />
    </Stack>
  );

  return (
    <Screen title={sale ? 'Edit sale' : 'Mark sold'} footer={footer}>
      <PieceHeading piece={piece} details={describePaid(piece)} />
      <FieldRow>
        <FormMoneyField
          control={control}
          name="price"
          label="Sale price"
          currency={currency}
          autoFocus={sale === null}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('fees')}
        />
        <FormCurrencyField control={control} name="currency" />
      </FieldRow>
      <FormMoneyField
        control={control}
        name="fees"
        label="Fees"
        currency={currency}
        placeholder="0"
        hint="Marketplace, payment and shipping costs."
      />
      <FormDateField
        control={control}
        name="saleDate"
        label="Sale date"
        minimumDate={piece.purchaseDate ?? undefined}
        maximumDate={today}
      />
      <FormUsdValueField
        control={control}
        name="usdValue"
        label="After fees, in USD"
        payment={payment}
        conversion={conversion}
      />
      {isLargeText ? result : null}
      {guard.element}
    </Screen>
  );
}

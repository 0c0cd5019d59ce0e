import type { Piece } from '@worthrobe/contract';
import { formatMoney, toLocalCalendarDate } from '@worthrobe/valuation';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, FieldRow, FormDateField, Row, Stack } from '../../../components';
import { formatAmountInput, parseAmount } from '../../money/amount-input';
import { FormUsdValueField } from '../../money/FormUsdValueField';
import { FormCurrencyField, FormMoneyField } from '../../money/MoneyFields';
import { useUsdConversion } from '../../money/use-usd-conversion';
import type { PieceForm } from './piece-form-schema';

export interface ListedPrice {
  cents: number;
  currency: string;
}

interface PurchaseFieldsProps {
  form: PieceForm;
  piece: Piece | undefined;
  listedPrice: ListedPrice | undefined;
}

export function PurchaseFields({ form, piece, listedPrice }: PurchaseFieldsProps): ReactElement {
  const { control } = form;
  const [price, currency, date] = useWatch({
    control,
    name: ['price', 'currency', 'purchaseDate'],
  });
  const payment = { cents: parseAmount(price, currency).cents, currency, date };
  const conversion = useUsdConversion(
    payment,
    piece
      ? {
          cents: piece.purchasePriceCents,
          currency: piece.currency,
          date: piece.purchaseDate,
          usdValue: piece.paidUsd,
        }
      : null,
  );

  function applyListedPrice(listed: ListedPrice): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('currency', listed.currency, options);
    form.setValue('price', formatAmountInput(listed.cents, listed.currency), options);
  }

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <FieldRow>
          <FormMoneyField
            control={control}
            name="price"
            label="Price paid"
            currency={currency}
            hint="0 for a gift"
          />
          <FormCurrencyField control={control} name="currency" />
        </FieldRow>
        {listedPrice ? (
          <Row>
            <Chip
              icon={Tag}
              label={`Use the listed price, ${formatMoney(listedPrice.cents, listedPrice.currency)}`}
              isSelected={listedPrice.cents === payment.cents && listedPrice.currency === currency}
              onPress={() => applyListedPrice(listedPrice)}
            />
          </Row>
        ) : null}
      </Stack>
      <FormDateField
        control={control}
        name="purchaseDate"
        label="Purchase date"
        maximumDate={piece?.sale?.saleDate ?? toLocalCalendarDate(new Date())}
        isClearable
      />
      <FormUsdValueField
        control={control}
        name="usdValue"
        label="Value in USD"
        payment={payment}
        conversion={conversion}
      />
    </Stack>
  );
}

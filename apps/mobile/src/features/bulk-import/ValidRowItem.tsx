import type { ValidRow } from '@worthrobe/csv';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  formatDate,
  formatMoney,
  isApproximate,
  MISSING_VALUE,
} from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';
import { useUsdConversion, type UsdConversion } from '../money/use-usd-conversion';
import { joinFacts, LIST_LABELS } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import { getRowPayment } from './usd-corrections';

function describeUsdValue(overrideCents: number | null, { usdValue }: UsdConversion): string {
  if (overrideCents !== null) return `${formatMoney(overrideCents)}, your figure`;
  if (!usdValue?.rateDate) return 'Enter the US dollar value';
  const prefix = isApproximate(usdValue) ? 'approx. ' : '';
  return `${prefix}${formatMoney(usdValue.cents)} at the rate of ${formatDate(usdValue.rateDate)}`;
}

function describePrice({ piece: { purchasePriceCents, currency }, quantity }: ValidRow): string {
  if (purchasePriceCents === null) return MISSING_VALUE;
  if (purchasePriceCents === 0) return 'Gift';
  const price = formatMoney(purchasePriceCents, currency);
  return quantity > 1 ? `${price} each` : price;
}

interface ValidRowItemProps {
  row: ValidRow;
  onCorrectUsdValue: (row: ValidRow) => void;
}

export function ValidRowItem({ row, onCorrectUsdValue }: ValidRowItemProps): ReactElement {
  const { piece, quantity } = row;
  const { isLargeText } = useBreakpoints();
  const conversion = useUsdConversion(getRowPayment(row), null);
  const usdText = describeUsdValue(piece.paidUsdOverrideCents, conversion);
  const facts = [
    piece.list === 'owned' ? null : LIST_LABELS[piece.list],
    piece.brand,
    CATEGORY_LABELS[piece.category],
    piece.size,
    CONDITION_LABELS[piece.condition],
  ];
  const purchase = (
    <Stack align={isLargeText ? 'flex-start' : 'flex-end'}>
      <Text variant="figure">{describePrice(row)}</Text>
      {piece.purchaseDate ? (
        <Text variant="small" color="textSecondary">
          {formatDate(piece.purchaseDate)}
        </Text>
      ) : null}
    </Stack>
  );

  return (
    <Stack style={styles.row}>
      <Row accessible gap="md">
        <PieceImage piece={piece} size={44} />
        <Stack fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {quantity > 1 ? `${quantity} × ${piece.name}` : piece.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {joinFacts(facts)}
          </Text>
          {isLargeText ? purchase : null}
        </Stack>
        {isLargeText ? null : purchase}
      </Row>
      {conversion.status === 'not_needed' ? null : (
        <Touchable
          aria-label={`${usdText}. Correct the US dollar value of ${piece.name}`}
          onPress={() => onCorrectUsdValue(row)}
          style={styles.conversion}
        >
          <Text variant="footnote" color="accentText" align="right">
            {usdText}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  conversion: { justifyContent: 'center', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});

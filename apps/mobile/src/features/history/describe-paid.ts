import { formatMoney } from '@worthrobe/valuation';
import { APPROXIMATE_LABEL } from '../pieces/piece-text';

export function describeRecordedPaid(paidCents: number, isApproximate: boolean): string {
  return `Paid ${isApproximate ? `${APPROXIMATE_LABEL} ` : ''}${formatMoney(paidCents)}`;
}

import { formatMoney } from '@worthrobe/valuation';

export function describePaid(paidCents: number, isApproximate: boolean): string {
  return `Paid ${isApproximate ? 'approx. ' : ''}${formatMoney(paidCents)}`;
}

import { isDeepStrictEqual } from 'node:util';
import type { UsdValue } from '@worthrobe/contract';
import { computeUsdValue } from '@worthrobe/valuation';
import { findNearestRate } from '../exchange-rates/queries';
import type { UserWrite } from '../users/user-write';
import { getOwnerToday } from './validation';

export type Payment = Parameters<typeof computeUsdValue>[0];

export function getOwnerUsdCents(usdValue: UsdValue | null): number | null {
  return usdValue?.basis === 'owner' ? usdValue.cents : null;
}

/** A USD value is fixed once: rates stored later do not move it while the payment is the same. */
export async function resolveUsdValue(
  write: UserWrite,
  payment: Payment,
  previous: { payment: Payment; usdValue: UsdValue | null } | null,
): Promise<UsdValue | null> {
  if (previous?.usdValue && isDeepStrictEqual(previous.payment, payment)) return previous.usdValue;

  const date = payment.date ?? getOwnerToday(write);
  return computeUsdValue(payment, await findNearestRate(write.transaction, payment.currency, date));
}

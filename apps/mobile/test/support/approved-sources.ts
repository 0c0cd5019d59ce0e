import { randomUUID } from 'node:crypto';
import type { ApprovedValues } from '@worthrobe/contract';
import type { ServerAccount } from './server-account';

const EXACT_SALE = {
  currency: 'USD',
  priceType: 'sold',
  priceDate: null,
  match: 'exact',
  isPriceSeen: true,
} as const;

interface SourceTarget {
  account: ServerAccount;
  moderator: ServerAccount;
  pieceId: string;
}

/** Submits and approves a source through the real API: by default a confirmed, exact sale. */
export async function addApprovedSource(
  { account, moderator, pieceId }: SourceTarget,
  overrides: Partial<ApprovedValues> & Pick<ApprovedValues, 'priceCents'>,
): Promise<void> {
  const body = { url: `${account.shopUrl}/listings/${randomUUID()}` };
  const { id: sourceId } = await account.call('submitSource', { params: { pieceId }, body });
  const values = { ...EXACT_SALE, ...overrides };
  await moderator.call('decideSources', {
    body: { decisions: [{ action: 'approve', sourceId, revision: 0, values }] },
  });
}

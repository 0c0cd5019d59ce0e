import { randomUUID } from 'node:crypto';
import type { ApprovedValues } from '@worthrobe/contract';
import type { ServerAccount } from './server-account';

const MAX_ATTEMPT_COUNT = 3;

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
  values: Partial<ApprovedValues> & Pick<ApprovedValues, 'priceCents'>,
): Promise<void> {
  const body = { url: `${account.shopUrl}/listings/${randomUUID()}` };
  const { id: sourceId } = await account.call('submitSource', { params: { pieceId }, body });

  // The page's extraction runs in a job, and can change the revision before the decision arrives.
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const { groups } = await moderator.call('listPendingSources', {});
    const { revision } = groups
      .flatMap((group) => group.sources)
      .find(({ id }) => id === sourceId)!;
    const { results } = await moderator.call('decideSources', {
      body: {
        decisions: [
          { action: 'approve', sourceId, revision, values: { ...EXACT_SALE, ...values } },
        ],
      },
    });
    if (results[0]?.outcome === 'decided') return;
  }
  throw new Error(`sourceId ${sourceId} was not approved in ${MAX_ATTEMPT_COUNT} attempts`);
}

import type { Category, FeedPiece } from '@worthrobe/contract';
import type { TestAccount } from '../support/test-account';

/** Every page of the feed, as `viewer` sees it. */
export async function listFeed(
  viewer: TestAccount,
  query: { search?: string; category?: Category; cursor?: string } = {},
): Promise<FeedPiece[]> {
  const { pieces, nextCursor: cursor } = await viewer.call('listFeedPieces', { query });
  return cursor === null ? pieces : [...pieces, ...(await listFeed(viewer, { ...query, cursor }))];
}

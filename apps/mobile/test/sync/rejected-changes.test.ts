import type { ErrorCode } from '@worthrobe/contract';
import { groupRejectedChanges } from '../../src/features/sync-status/rejected-changes';
import type { OutboxEntry } from '../../src/sync/outbox/outbox-entry';
import { buildCloset } from '../fake-api/fixtures';

const closet = buildCloset();

function buildRejectedCreation(errorCode: ErrorCode): OutboxEntry {
  return {
    sequence: 1,
    idempotencyKey: 'key',
    createdAt: '2026-01-02T00:00:00.000Z',
    change: {
      type: 'createPiece',
      targetId: 'piece',
      body: { closetId: closet.id, name: 'Flap bag', category: 'bag', condition: 'good' },
    },
    status: 'rejected',
    rejection: { code: errorCode, fields: [] },
  };
}

describe('reopening a rejected piece in the form', () => {
  it.each([
    ['keeps a writable closet', 'invalid_request', [closet], closet.id],
    ['omits a read-only closet', 'closet_read_only', [closet], undefined],
    ['omits a deleted closet', 'not_found', [], undefined],
  ] as const)('%s', (_description, errorCode, closets, expectedClosetId) => {
    const entries = [buildRejectedCreation(errorCode)];
    const [change] = groupRejectedChanges(entries, { pieces: [], closets });

    expect(change?.formParams?.prefill).toEqual({
      closetId: expectedClosetId,
      name: 'Flap bag',
      category: 'bag',
      condition: 'good',
    });
  });
});

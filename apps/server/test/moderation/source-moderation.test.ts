import { randomUUID } from 'node:crypto';
import type { NewPiece, SourceDecision } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { sources } from '../../src/modules/evidence/tables';
import { users } from '../../src/modules/users/tables';
import { buildApproval, buildProduct, sendDecision, submitSource } from '../support/evidence';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const moderator = await server.createAccount({ role: 'moderator' });
beforeEach(() => server.dependencies.database.delete(sources).then(() => undefined));
afterEach(() => server.setTime(null));

async function createSubmission(
  fields: Partial<NewPiece> = buildProduct(),
  priceCents: number | null = 25_000,
) {
  const owner = await server.createAccount();
  const { id: pieceId } = await owner.createPiece(fields);
  const { id: sourceId } = await submitSource(owner, pieceId, { priceCents });
  const getEvidence = () => owner.call('listSources', { params: { pieceId } });
  return { owner, pieceId, sourceId, getEvidence };
}

function buildRejection(sourceId: string, reason = 'Another product'): SourceDecision {
  return { action: 'reject', sourceId, revision: 0, reason };
}

async function listQueuedIds(): Promise<string[][]> {
  const { groups } = await moderator.call('listPendingSources');
  return groups.map((group) => group.sources.map(({ id }) => id));
}

const undoDecision = (auditEntryId: string | null) =>
  moderator.call('undoDecisions', { body: { auditEntryIds: [auditEntryId!] } });

describe('the source queue', () => {
  it("groups different owners' sources by product, the longest waiting first", async () => {
    const product = buildProduct();
    const first = await createSubmission(product);
    const other = await createSubmission();
    const second = await createSubmission({ ...product, name: 'My Dunks' });
    expect(await listQueuedIds()).toEqual([[first.sourceId, second.sourceId], [other.sourceId]]);
  });

  it('puts products without a price last', async () => {
    const unpriced = await createSubmission(buildProduct(), null);
    const priced = await createSubmission();
    expect(await listQueuedIds()).toEqual([[priced.sourceId], [unpriced.sourceId]]);
  });

  it('shows nothing private about the piece or its owner', async () => {
    const privateFields = {
      notes: 'SENTINEL',
      serialNumber: 'SENTINEL',
      purchasePriceCents: 7_654_321,
    };
    const { owner } = await createSubmission({ ...buildProduct(), ...privateFields });
    const text = JSON.stringify(await moderator.call('listPendingSources'));
    expect(text).not.toMatch(new RegExp(`SENTINEL|7654321|${owner.user.id}|${owner.user.email}`));
  });
});

describe('a decision', () => {
  it("applies the moderator's edits", async () => {
    const { sourceId, getEvidence } = await createSubmission();
    const edits = { priceCents: 19_900, priceType: 'ask', match: 'similar' } as const;
    await sendDecision(moderator, buildApproval(sourceId, edits));
    expect((await getEvidence()).sources).toMatchObject([{ status: 'active', ...edits }]);
  });

  it("reaches the owner's next sync", async () => {
    const { owner, sourceId } = await createSubmission();
    const { cursor } = await owner.call('pullChanges', { query: {} });
    await sendDecision(moderator, buildApproval(sourceId));
    expect(await owner.call('pullChanges', { query: { cursor } })).toMatchObject({
      pieces: [{ estimate: { valueCents: 25_000 } }],
      sources: [{ status: 'active' }],
    });
  });

  it('shows the owner the reason for a rejection', async () => {
    const { sourceId, getEvidence } = await createSubmission();
    await sendDecision(moderator, buildRejection(sourceId, 'Only the box'));
    expect((await getEvidence()).sources).toMatchObject([
      { status: 'rejected', rejectionReason: 'Only the box' },
    ]);
  });

  it('needs a reason to reject', async () => {
    const body = { decisions: [buildRejection(randomUUID(), ' ')] };
    const error = await moderator.callForError('decideSources', { body });
    expect(error.fields?.[0]?.message).toBe('Give a reason.');
  });

  it('has one result when moderators decide concurrently', async () => {
    const { sourceId } = await createSubmission();
    const otherModerator = await server.createAccount({ role: 'moderator' });
    const results = await Promise.all([
      sendDecision(moderator, buildApproval(sourceId)),
      sendDecision(otherModerator, buildRejection(sourceId)),
      sendDecision(otherModerator, buildApproval(sourceId)),
    ]);
    expect(results.map(({ outcome }) => outcome).sort()).toEqual([
      'already_decided',
      'already_decided',
      'decided',
    ]);
  });

  it('in a batch is skipped for a source that was edited or withdrawn', async () => {
    const [edited, withdrawn, unchanged] = [
      await createSubmission(),
      await createSubmission(),
      await createSubmission(),
    ];
    await edited.owner.call('updateSource', {
      params: { sourceId: edited.sourceId },
      body: { priceCents: 100 },
    });
    await withdrawn.owner.call('withdrawSource', { params: { sourceId: withdrawn.sourceId } });

    const decisions = [edited, withdrawn, unchanged].map(({ sourceId }) => buildApproval(sourceId));
    const { results } = await moderator.call('decideSources', { body: { decisions } });

    expect(results.map(({ outcome }) => outcome)).toEqual(['edited', 'withdrawn', 'decided']);
  });
});

describe('undo', () => {
  it('restores the submitted values and the estimate', async () => {
    const { sourceId, getEvidence } = await createSubmission();
    const decision = buildApproval(sourceId, { priceCents: 100, isPriceSeen: true });
    await undoDecision((await sendDecision(moderator, decision)).auditEntryId);
    expect(await getEvidence()).toMatchObject({
      sources: [{ status: 'pending', priceCents: 25_000, priceConfirmed: false }],
      estimate: { valueCents: null },
    });
  });

  it('does not reverse a later decision', async () => {
    const { sourceId } = await createSubmission();
    const { auditEntryId } = await sendDecision(moderator, buildRejection(sourceId));
    await undoDecision(auditEntryId);
    await sendDecision(moderator, { ...buildApproval(sourceId), revision: 2 });
    expect(await undoDecision(auditEntryId)).toEqual({ undoneCount: 0 });
  });
});

describe('the audit log', () => {
  it('records a decision and its undo, newest first', async () => {
    const { sourceId } = await createSubmission();
    await undoDecision((await sendDecision(moderator, buildApproval(sourceId))).auditEntryId);
    const { entries } = await moderator.call('listAuditEntries', { query: {} });
    expect(entries.slice(0, 2)).toMatchObject([
      { action: 'undo_decision', moderatorName: moderator.user.displayName },
      { action: 'approve_source', summary: 'shop.example · $250 · Sold · Exact', canUndo: false },
    ]);
  });

  it('keeps an entry after its source is withdrawn', async () => {
    const { owner, sourceId } = await createSubmission();
    const { auditEntryId } = await sendDecision(moderator, buildApproval(sourceId));
    await owner.call('withdrawSource', { params: { sourceId } });
    const { entries } = await moderator.call('listAuditEntries', { query: {} });
    expect(entries[0]).toMatchObject({ id: auditEntryId, subject: null, canUndo: false });
  });
});

describe('the queue e-mail', () => {
  async function countMailsAt(...times: string[]): Promise<number> {
    server.sentMails.length = 0;
    for (const time of times) {
      server.setTime(time);
      await server.runScheduledJob('send_queue_reminders');
    }
    return server.sentMails.filter(({ to }) => to === moderator.user.email).length;
  }

  it('is not sent while the queue is empty', async () => {
    expect(await countMailsAt('2030-01-01T08:00:00Z')).toBe(0);
  });

  it('is sent once a day', async () => {
    await createSubmission();
    expect(
      await countMailsAt('2030-02-01T08:00:00Z', '2030-02-01T20:00:00Z', '2030-02-02T08:00:00Z'),
    ).toBe(2);
  });

  it('reaches the other moderators when one address is rejected', async () => {
    await createSubmission();
    await server.createAccount({ role: 'moderator' });
    const moderatorCount = await server.dependencies.database.$count(
      users,
      eq(users.role, 'moderator'),
    );
    server.sentMails.length = 0;
    server.setTime('2030-03-01T08:00:00Z');
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('550'));

    await expect(server.runScheduledJob('send_queue_reminders')).rejects.toThrow('550');

    expect(server.sentMails).toHaveLength(moderatorCount - 1);
  });
});

describe('the roles command', () => {
  it.each([
    ['grant', 'collector', 200],
    ['revoke', 'moderator', 403],
  ] as const)('%s changes the access of a %s at once', async (command, role, expectedStatus) => {
    const account = await server.createAccount({ role });
    await server.runCommand('roles', command, account.user.email);
    expect((await account.send('listPendingSources', {})).status).toBe(expectedStatus);
  });

  it('refuses an unknown address', async () => {
    await expect(server.runCommand('roles', 'grant', 'nobody@example.com')).rejects.toThrow(
      'No account',
    );
  });
});

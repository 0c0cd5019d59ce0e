import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables';
import { changeCloset, createPublicAccount } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

let owner: TestAccount;
let viewer: TestAccount;
let closetParams: { closetId: string };

beforeEach(async () => {
  await server.dependencies.database.delete(users);
  server.setTime('2024-06-15T12:00:00Z');
  owner = await createPublicAccount(server);
  viewer = await server.createAccount();
  closetParams = { closetId: owner.closetId };
});

describe('reports', () => {
  let moderator: TestAccount;

  async function listQueue(state: 'reported' | 'hidden'): Promise<unknown[]> {
    return (await moderator.call('listReportedClosets', { query: { state } })).closets;
  }

  function hideCloset(): Promise<Response> {
    return moderator.send('hideCloset', {
      params: closetParams,
      body: { reason: 'Stolen photos' },
    });
  }

  beforeEach(async () => {
    moderator = await server.createAccount({ role: 'moderator' });
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Spam' } });
  });

  it('hold one open report for each reporter and closet', async () => {
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Fakes' } });

    expect(await listQueue('reported')).toMatchObject([
      { ...closetParams, isVisible: true, openReportCount: 1, reports: [{ reason: 'Fakes' }] },
    ]);
  });

  it('do not name the reporter', async () => {
    const { id, email, displayName } = viewer.user;
    await owner.call('updateCurrentUser', { body: { displayName: 'Owner' } });

    const queueText = JSON.stringify(await listQueue('reported'));

    expect(queueText).not.toMatch(new RegExp([id, email, displayName].join('|')));
  });

  it('leave the queue when dismissed', async () => {
    await moderator.call('dismissReports', { params: closetParams });

    expect(await listQueue('reported')).toEqual([]);
  });

  it('can be filed again after a dismissal', async () => {
    await moderator.call('dismissReports', { params: closetParams });
    await viewer.call('reportCloset', { params: closetParams, body: { reason: 'Again' } });

    expect(await listQueue('reported')).toMatchObject([{ reports: [{ reason: 'Again' }] }]);
  });

  it('are resolved by hiding the closet', async () => {
    await hideCloset();

    expect(await listQueue('hidden')).toMatchObject([{ ...closetParams, openReportCount: 0 }]);
  });

  it("tell a hidden closet's owner the reason in the next sync", async () => {
    const { cursor } = await owner.call('pullChanges', { query: {} });
    await hideCloset();

    const { account } = await owner.call('pullChanges', { query: { cursor } });

    expect(account?.closets).toMatchObject([{ hiddenReason: 'Stolen photos' }]);
  });

  it('let a moderator hide a closet that went private after its report', async () => {
    await changeCloset(owner, { visibility: 'private' });

    expect((await hideCloset()).status).toBe(200);
  });

  it('do not let a moderator hide an unreported private closet', async () => {
    closetParams = { closetId: viewer.closetId };

    expect((await hideCloset()).status).toBe(404);
  });

  it('refuse a second decision', async () => {
    await hideCloset();

    expect((await hideCloset()).status).toBe(409);
  });

  it('let a moderator unhide a closet', async () => {
    await hideCloset();
    await moderator.call('unhideCloset', { params: closetParams });

    expect((await viewer.send('getPublicCloset', { params: closetParams })).status).toBe(200);
  });

  it('record the decision in the audit log', async () => {
    await hideCloset();

    const { entries } = await moderator.call('listAuditEntries', { query: {} });

    expect(entries[0]).toMatchObject({ action: 'hide_closet', subject: owner.user.displayName });
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables';
import { changeCloset, createPublicAccount, setEstimate } from '../support/public-closet';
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

describe("a public closet's totals", () => {
  beforeEach(async () => {
    for (const purchasePriceCents of [20_000, null]) {
      const piece = await owner.createPiece({ purchasePriceCents });
      await setEstimate(server, { owner, pieceId: piece.id }, 28_000);
    }
  });

  it('do not reveal which prices are known while P&L is hidden', async () => {
    const { totals } = await viewer.call('getPublicCloset', { params: closetParams });

    expect(totals).toMatchObject({ valuedCount: 2, totalEstimateCents: 56_000, pnl: null });
  });

  it('cover the pieces with a price and an estimate when P&L is shown', async () => {
    await changeCloset(owner, { showPnlPublic: true });

    const { totals } = await viewer.call('getPublicCloset', { params: closetParams });

    expect(totals).toMatchObject({
      pieceCount: 2,
      valuedCount: 1,
      limitedCount: 1,
      totalEstimateCents: 28_000,
      pnl: { totalPaidCents: 20_000, differenceCents: 8000, percent: 40 },
    });
  });
});

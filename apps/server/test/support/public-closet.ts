import type { ClosetChanges, Estimate } from '@worthrobe/contract';
import { computeEstimate } from '@worthrobe/valuation';
import { storeImage } from '../../src/modules/media/service';
import { updatePieceRow } from '../../src/modules/pieces/queries';
import { runUserWrite } from '../../src/modules/users/user-write';
import { createPlainImage } from './photo-upload';
import type { TestAccount } from './test-account';
import type { TestServer } from './test-server';

export async function changeCloset(owner: TestAccount, body: ClosetChanges): Promise<void> {
  await owner.call('updateCloset', { params: { closetId: owner.closetId }, body });
}

export async function createPublicAccount(
  server: TestServer,
  changes: ClosetChanges = {},
): Promise<TestAccount> {
  const owner = await server.createAccount();
  await changeCloset(owner, { visibility: 'public', ...changes });
  return owner;
}

export async function storePhoto(server: TestServer, owner: TestAccount): Promise<string> {
  return storeImage(server.dependencies, owner.user.id, await createPlainImage().jpeg().toBuffer());
}

/** Gives the piece the estimate of one exact, confirmed ask. */
export async function setEstimate(
  server: TestServer,
  { owner, pieceId }: { owner: TestAccount; pieceId: string },
  priceUsdCents: number,
): Promise<Estimate> {
  const ask = { status: 'active', match: 'exact', priceType: 'ask', priceDate: null } as const;
  const source = { ...ask, priceUsdCents, priceConfirmed: true, isOtherSize: false };
  const estimate = computeEstimate([source], new Date().toISOString());
  await runUserWrite(server.dependencies, owner.user.id, (write) =>
    updatePieceRow(write, pieceId, { estimate }),
  );
  return estimate;
}

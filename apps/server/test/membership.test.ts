import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { ReceiptVerifier } from '../src/infrastructure/receipt-verifier';
import type { TestAccount } from './support/test-account';
import { startTestServer } from './support/test-server';

const verifyReceipt = vi.fn<ReceiptVerifier['verifyReceipt']>(() => Promise.resolve(true));
const server = await startTestServer({ dependencies: { receiptVerifier: { verifyReceipt } } });
const serverWithoutVerifier = await startTestServer();

afterEach(() => verifyReceipt.mockReset());

async function getMembership(account: TestAccount): Promise<string> {
  return (await account.call('getCurrentUser', {})).membership;
}

describe('a membership', () => {
  const body = { receipt: 'local-receipt:yearly' };

  it('starts with a verified receipt', async () => {
    const account = await server.createAccount();

    expect(await account.call('redeemReceipt', { body })).toMatchObject({ membership: 'member' });
  });

  it('is refused for a receipt that the verifier rejects', async () => {
    const account = await server.createAccount();
    verifyReceipt.mockResolvedValue(false);

    expect(await account.callForError('redeemReceipt', { body })).toMatchObject({
      code: 'invalid_receipt',
    });
  });

  it('is refused on a server with no verifier', async () => {
    const account = await serverWithoutVerifier.createAccount();

    expect(await account.callForError('redeemReceipt', { body })).toMatchObject({
      code: 'invalid_receipt',
    });
  });

  it.each([
    ['grant', 'free', 'member'],
    ['revoke', 'member', 'free'],
  ] as const)('changes with the %s command', async (command, membership, expected) => {
    const account = await server.createAccount({ membership });
    await server.runCommand('membership', command, account.user.email);

    expect(await getMembership(account)).toBe(expected);
  });
});

describe('the daily verification of receipts', () => {
  async function redeemNewReceipt(account: TestAccount): Promise<TestAccount> {
    await account.call('redeemReceipt', { body: { receipt: randomUUID() } });
    return account;
  }

  async function runVerification(): Promise<void> {
    await server.runScheduledJob('enqueue_receipt_verifications');
    await server.runJobs();
  }

  it.each([
    ['keeps a membership that the store confirms', true, 'member'],
    ['ends a membership that has lapsed', false, 'free'],
  ])('%s', async (_name, isValid, expected) => {
    const account = await redeemNewReceipt(await server.createAccount());
    verifyReceipt.mockResolvedValue(isValid);

    await runVerification();

    expect(await getMembership(account)).toBe(expected);
  });

  it('keeps a membership while the store does not answer', async () => {
    const account = await redeemNewReceipt(await server.createAccount());
    verifyReceipt.mockRejectedValue(new Error('store timeout'));

    await expect(runVerification()).rejects.toThrow('store timeout');

    expect(await getMembership(account)).toBe('member');
  });

  it('keeps a membership that was granted before the purchase', async () => {
    const account = await redeemNewReceipt(await server.createAccount({ membership: 'member' }));
    verifyReceipt.mockResolvedValue(false);

    await runVerification();

    expect(await getMembership(account)).toBe('member');
  });

  it('keeps a membership that was granted after the purchase', async () => {
    const account = await redeemNewReceipt(await server.createAccount());
    await server.runCommand('membership', 'grant', account.user.email);
    verifyReceipt.mockResolvedValue(false);

    await runVerification();

    expect(await getMembership(account)).toBe('member');
  });

  it('keeps a membership that is bought again during the verification', async () => {
    const account = await redeemNewReceipt(await server.createAccount());
    verifyReceipt.mockImplementation(async (_receipt, userId) => {
      if (userId !== account.user.id) return true;
      verifyReceipt.mockResolvedValueOnce(true);
      await redeemNewReceipt(account);
      return false;
    });

    await runVerification();

    expect(await getMembership(account)).toBe('member');
  });
});

import type { ReceiptVerifier } from '../src/infrastructure/receipt-verifier';

/** Accepts the receipts of the app's local membership service, which charges nothing. */
export function createLocalReceiptVerifier(): ReceiptVerifier {
  return {
    verifyReceipt: (receipt) => Promise.resolve(/^local-receipt:(monthly|yearly)$/.test(receipt)),
  };
}

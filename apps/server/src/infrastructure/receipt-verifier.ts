/** Checks a purchase receipt with the store that issued it. */
export interface ReceiptVerifier {
  /** Resolves to true when `receipt` entitles the account `userId` to a membership now. */
  verifyReceipt(receipt: string, userId: string): Promise<boolean>;
}

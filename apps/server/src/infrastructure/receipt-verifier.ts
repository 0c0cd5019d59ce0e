/** Checks a purchase receipt with the store that issued it. */
export interface ReceiptVerifier {
  /**
   * Resolves to true when the subscription that `receipt` names, with its renewals, entitles the
   * account `userId` to a membership now. Called again daily, when false ends the membership, so it
   * must reject when the store does not answer.
   */
  verifyReceipt(receipt: string, userId: string): Promise<boolean>;
}

export interface MembershipPlan {
  id: string;
  name: string;
  /** Formatted by the store, such as "$4.99". */
  priceLabel: string;
  period: 'month' | 'year';
}

/** The stores' billing. A receipt is opaque to the app: the server verifies it. */
export interface MembershipService {
  getPlans(): Promise<MembershipPlan[]>;
  /** Resolves with the receipt, or with null when the user cancels. */
  purchase(planId: string): Promise<string | null>;
  /** Resolves with the receipt, or with null when there is no purchase to restore. */
  restore(): Promise<string | null>;
  status(): Promise<'free' | 'member'>;
}

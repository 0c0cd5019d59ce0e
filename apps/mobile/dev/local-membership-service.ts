import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { MembershipPlan, MembershipService } from '../src/device';

const PLANS: MembershipPlan[] = [
  { id: 'yearly', name: 'Yearly', priceLabel: '$39.99', period: 'year' },
  { id: 'monthly', name: 'Monthly', priceLabel: '$4.99', period: 'month' },
];
const RECEIPT_KEY = 'receipt';

/** Stands in for the stores' billing. Only the dev server accepts its receipts. */
export function createLocalMembershipService(): MembershipService {
  const storage = createAsyncStorage('local-membership');
  return {
    getPlans: () => Promise.resolve(PLANS),
    async purchase(planId) {
      const receipt = `local-receipt:${planId}`;
      await storage.setItem(RECEIPT_KEY, receipt);
      return receipt;
    },
    restore: () => storage.getItem(RECEIPT_KEY),
    status: async () => ((await storage.getItem(RECEIPT_KEY)) === null ? 'free' : 'member'),
  };
}

import type { NewAccount } from '../../src/modules/auth/accounts';

export const SEED_ACCOUNTS = {
  free: { email: 'free@example.com', displayName: 'Sample Collector', membership: 'free' },
  member: { email: 'member@example.com', displayName: 'Sample Member', membership: 'member' },
  moderator: { email: 'moderator@example.com', displayName: 'Sample Moderator', role: 'moderator' },
} satisfies Record<string, NewAccount>;

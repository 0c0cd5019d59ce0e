import type { NewAccount } from '../../src/modules/auth/accounts';

export const SEED_ACCOUNTS = {
  free: { email: 'free@example.com', displayName: 'Everyday Rotation', membership: 'free' },
  member: { email: 'member@example.com', displayName: 'The Long Hold', membership: 'member' },
  moderator: { email: 'moderator@example.com', displayName: 'Review Desk', role: 'moderator' },
} satisfies Record<string, NewAccount>;

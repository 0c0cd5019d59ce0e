import type { FakeHandlers } from '../fake-handlers';

export const membershipHandlers: FakeHandlers = {
  redeemReceipt: (_request, { user }) => Object.assign(user, { membership: 'member' }),
};

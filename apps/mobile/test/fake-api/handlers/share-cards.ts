import { randomUUID } from 'node:crypto';
import { isMemberOnlyCard } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { FakeApiError } from '../fake-state';

export const shareCardsHandlers: FakeHandlers = {
  createShareCard({ body }, { user }) {
    if (isMemberOnlyCard(body) && user.membership !== 'member') {
      throw new FakeApiError('membership_required');
    }
    return { ...body, id: randomUUID(), createdAt: new Date().toISOString() };
  },
};

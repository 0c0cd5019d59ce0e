import type { FakeHandlers } from '../fake-handlers';

export const evidenceHandlers: FakeHandlers = {};

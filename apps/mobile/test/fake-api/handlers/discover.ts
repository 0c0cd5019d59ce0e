import type { FakeHandlers } from '../fake-handlers';

export const discoverHandlers: FakeHandlers = {};

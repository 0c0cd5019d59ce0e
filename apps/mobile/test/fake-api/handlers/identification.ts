import type { FakeHandlers } from '../fake-handlers';

export const identificationHandlers: FakeHandlers = {};

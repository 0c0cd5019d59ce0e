import type { FakeHandlers } from '../fake-handlers';

export const exportsHandlers: FakeHandlers = {
  exportPieces: () => 'name\r\n',
  exportInsuranceReport: () => '%PDF-1.3',
};

import type { ServerModule } from '../../http/server-module';

export const historyModule: ServerModule = {};

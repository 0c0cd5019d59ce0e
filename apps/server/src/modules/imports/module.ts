import type { ServerModule } from '../../http/server-module';

export const importsModule: ServerModule = {};

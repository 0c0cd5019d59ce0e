import { runAdminProgram } from './admin-program';
import { createProductionDependencies } from './production-dependencies';

await runAdminProgram(createProductionDependencies);

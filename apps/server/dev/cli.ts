import { runAdminProgram } from '../src/admin-program';
import { createDevDependencies } from './dev-dependencies';

/** The config requires an SMTP URL, but no command sends mail. */
const UNUSED_SMTP_URL = 'smtp://unused.invalid';

await runAdminProgram(() => createDevDependencies(UNUSED_SMTP_URL));

import { z } from 'zod';
import { getLocalDatabaseUrl } from './local-database';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The variables that `npm run dev` reads beside the server's own. */
export const devSettings = z
  .object({
    DATABASE_URL: z.string().default(() => getLocalDatabaseUrl('worthrobe_dev')),
    PORT: portSchema.default(3000),
    INBOX_PORT: portSchema.default(3001),
    SHOP_PORT: portSchema.default(3002),
    PREVIEW_PORT: portSchema.default(5173),
    METRO_PORT: portSchema.default(8081),
  })
  .parse(process.env);

export const devDatabaseName = decodeURIComponent(
  new URL(devSettings.DATABASE_URL).pathname.slice(1),
);

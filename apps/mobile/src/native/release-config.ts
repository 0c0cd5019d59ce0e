import { z } from 'zod';

const httpsUrlSchema = z.string().regex(/^https:\/\/[^\s/?#]+[^\s?#]*$/, 'must be an https URL');

const releaseConfigSchema = z.strictObject({
  serverUrl: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: httpsUrlSchema.nullable(),
});
export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

export function parseReleaseConfig(json: unknown): ReleaseConfig {
  const result = releaseConfigSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`release-config.json is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

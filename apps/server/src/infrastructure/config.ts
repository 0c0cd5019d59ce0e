import { membershipSchema } from '@worthrobe/contract';
import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();
const webUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** The keys are the names of the environment variables. */
export const configSchema = z
  .object({
    DATABASE_URL: z.string(),
    DATABASE_POOL_SIZE: countSchema.min(4).default(16),
    TOKEN_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),

    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PROCESS_ROLE: z.enum(['all', 'api', 'jobs']).default('all'),
    JOB_CONCURRENCY: countSchema.default(4),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    /** The number of reverse proxies that append to X-Forwarded-For. At 0 it is ignored. */
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGINS: listSchema.default([]),
    REQUESTS_PER_MINUTE_PER_CLIENT: countSchema.default(3000),
    SIGN_IN_REQUESTS_PER_HOUR_PER_IP: countSchema.default(120),

    STORAGE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: webUrlSchema.optional(),
    PHOTO_QUOTA_MEGABYTES: countSchema.default(2000),

    DEFAULT_MEMBERSHIP: membershipSchema.default('free'),
    SUPPORT_EMAIL: z.email().optional(),
    TERMS_URL: webUrlSchema.optional(),
    PRIVACY_URL: webUrlSchema.optional(),
    EXCHANGE_RATE_FEED_URL: webUrlSchema.optional(),
  })
  .refine(
    (config) => (config.STORAGE_DIRECTORY === undefined) !== (config.S3_BUCKET === undefined),
    'Set exactly one of STORAGE_DIRECTORY and S3_BUCKET',
  );

export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

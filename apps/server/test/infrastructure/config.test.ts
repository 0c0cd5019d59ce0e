import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { configSchema, parseConfig } from '../../src/infrastructure/config';

describe('parseConfig', () => {
  const environment = {
    DATABASE_URL: 'postgres://db.example/worthrobe',
    TOKEN_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'sign-in@example.com',
    STORAGE_DIRECTORY: 'photos',
  };

  it.each(Object.keys(environment))('has no default for %s', (name) => {
    expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(name);
  });

  it.each([
    ['TOKEN_SECRET', 'short'],
    ['PORT', 'http'],
    ['TERMS_URL', 'javascript:alert(1)'],
    ['S3_BUCKET', 'beside-a-directory'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
  });

  it('defaults to free accounts, loopback and no trusted proxy', () => {
    expect(parseConfig(environment)).toMatchObject({
      DEFAULT_MEMBERSHIP: 'free',
      HOST: '127.0.0.1',
      TRUSTED_PROXY_COUNT: 0,
    });
  });
});

describe('.env.example', () => {
  it.each(Object.keys(configSchema.shape))('lists %s', async (name) => {
    const text = await readFile(new URL('../../../../.env.example', import.meta.url), 'utf8');

    expect(text).toMatch(new RegExp(`^(# )?${name}=`, 'm'));
  });
});

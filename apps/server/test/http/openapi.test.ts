import { describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openapi';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

describe('the OpenAPI document', () => {
  it('is served', async () => {
    const response = await server.fetchPath('/openapi.json');

    expect(await response.json()).toHaveProperty(['paths', '/pieces', 'post']);
  });

  it('matches docs/openapi.json; update it with "npm run openapi"', async () => {
    const actual = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

    await expect(actual).toMatchFileSnapshot('../../../../docs/openapi.json');
  });
});

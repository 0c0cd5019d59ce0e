import { describe, expect, it } from 'vitest';
import { listings } from '../../src/modules/market-index';
import { startTestServer } from '../support/test-server';
import { createTestIndex } from './test-index';

const server = await startTestServer();
const { database } = server.dependencies;
const { importRows } = createTestIndex(server);

describe('listings import', () => {
  it('stores identical rows as separate sales', async () => {
    expect(await importRows({}, {})).toBe(
      'Read 2 rows: 2 added, 0 already in the index, 0 with errors.',
    );
  });

  it('adds only the new rows of a second file', async () => {
    await importRows({}, {});
    expect(await importRows({}, {}, {})).toContain('1 added, 2 already in the index');
  });

  it('stores the valid rows and then fails when a row has an error', async () => {
    await expect(importRows({ price: 'free' }, {})).rejects.toThrow(
      '1 added, 0 already in the index, 1 with errors',
    );
  });

  it('resolves the sizes of one shoe to one product', async () => {
    await importRows({ size: 9 }, { size: 10 });
    expect(await database.selectDistinct({ id: listings.productId }).from(listings)).toHaveLength(
      1,
    );
  });
});

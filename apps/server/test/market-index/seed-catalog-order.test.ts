import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const collector = await server.createAccount();

describe('the order of a catalog search', () => {
  it.each([
    [{ search: 'dunk low' }, 'Nike Dunk Low Panda'],
    [{ search: 'jordan 1' }, 'Air Jordan 1 High Chicago'],
    [{ search: 'yeezy' }, 'adidas Yeezy Boost 350 V2 Zebra'],
    [{ brand: 'Jordan', model: 'Air Jordan 4' }, 'Air Jordan 4 Bred'],
    [{ category: 'watch' as const }, 'Rolex Submariner Black'],
  ])('starts for %j with the best-known product, %s', async (query, name) => {
    expect((await collector.call('searchProducts', { query })).products[0]?.name).toBe(name);
  });
});

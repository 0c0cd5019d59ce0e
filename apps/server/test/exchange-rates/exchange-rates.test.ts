import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server';
import { startTestServer } from '../support/test-server';

const feed = await startLoopbackServer((_request, response) => {
  response.end('Date,USD\n2019-05-06,1.12\n');
});
const directory = await mkdtemp(join(tmpdir(), 'worthrobe-rates-'));
afterAll(() => Promise.all([feed.close(), rm(directory, { recursive: true })]));

const server = await startTestServer({
  allowedOrigins: [feed.origin],
  environment: { EXCHANGE_RATE_FEED_URL: feed.origin },
});
const account = await server.createAccount();

async function importRates(text: string): Promise<string> {
  const filePath = join(directory, 'rates.csv');
  await writeFile(filePath, text);
  return server.runCommand('exchange-rates', 'import', filePath);
}

async function getRate(currency: string, date: string) {
  return (await account.call('getExchangeRate', { params: { currency }, query: { date } })).rate;
}

describe('exchange rates', () => {
  it('ships with one dated rate', async () => {
    expect(await getRate('EUR', '2026-06-01')).toEqual({
      usdPerUnit: '1.1794',
      rateDate: '2026-02-06',
    });
  });

  it('has no rate for a currency that the ECB does not quote', async () => {
    expect(await getRate('AED', '2026-06-01')).toBeNull();
  });

  it.each([
    ['2022-03-02', '2022-03-01'],
    ['2022-03-03', '2022-03-01'],
    ['2022-03-04', '2022-03-05'],
  ])('gives %s the nearest rate, the earlier on a tie: %s', async (date, expectedDate) => {
    await importRates('Date,USD\n2022-03-01,1.1\n2022-03-05,1.2\n');
    expect((await getRate('EUR', date))?.rateDate).toBe(expectedDate);
  });

  it('replaces a rate that is imported again', async () => {
    await importRates('Date,USD\n2020-01-02,1.5\n');
    await importRates('Date,USD\n2020-01-02,1.11\n');
    expect((await getRate('EUR', '2020-01-02'))?.usdPerUnit).toBe('1.11');
  });

  it('stores nothing from a file with an invalid row', async () => {
    await expect(importRates('Date,USD\n2010-01-04,1.4\n2010-01-05,x\n')).rejects.toThrow('row 3');
    expect((await getRate('EUR', '2010-01-04'))?.rateDate).not.toBe('2010-01-04');
  });

  it('imports the configured feed on schedule', async () => {
    await server.runScheduledJob('import_exchange_rate_feed');
    expect(await getRate('EUR', '2019-05-06')).toEqual({
      usdPerUnit: '1.12',
      rateDate: '2019-05-06',
    });
  });
});

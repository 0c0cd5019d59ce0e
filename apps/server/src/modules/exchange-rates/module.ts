import { readFile } from 'node:fs/promises';
import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { Dependencies } from '../../infrastructure/dependencies';
import { scheduleJob } from '../../infrastructure/job-queue';
import { findNearestRate, saveRates } from './queries';
import { parseRateFile } from './rate-file';

const FEED_TIMEOUT_MS = 60_000;
const MAX_FEED_SIZE_BYTES = 16 * 1024 * 1024;

async function importRateFeed({ config, database, httpClient }: Dependencies): Promise<void> {
  if (config.EXCHANGE_RATE_FEED_URL === undefined) return;
  const response = await httpClient.get(config.EXCHANGE_RATE_FEED_URL, {
    timeoutMs: FEED_TIMEOUT_MS,
    maxSizeBytes: MAX_FEED_SIZE_BYTES,
  });
  if (response.status !== 200) {
    throw new Error(`EXCHANGE_RATE_FEED_URL responded with status ${response.status}`);
  }
  await saveRates(database, parseRateFile(response.body));
}

export const exchangeRatesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getExchangeRate, async ({ dependencies, params, query }) => ({
      rate: await findNearestRate(dependencies.database, params.currency, query.date),
    })),
  ],
  // The ECB publishes at about 16:00 Central European Time.
  jobs: [scheduleJob('import_exchange_rate_feed', '30 16 * * *', importRateFeed)],
  registerCommands(program, runCommand) {
    program
      .command('exchange-rates')
      .description('Manage exchange rates')
      .command('import')
      .description("Import the ECB's daily XML, daily CSV or history CSV")
      .argument('<file>')
      .action((filePath: string) =>
        runCommand(async ({ database }) => {
          const rates = parseRateFile(await readFile(filePath));
          await saveRates(database, rates);
          const dates = rates.map((rate) => rate.rateDate).sort();
          return `Stored ${rates.length} rates, dated ${dates[0]} to ${dates.at(-1)}.`;
        }),
      );
  },
};

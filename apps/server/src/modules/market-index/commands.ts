import { httpUrlSchema } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { RunCommand } from '../../http/server-module';
import { readListingRecords } from './import/listing-file';
import { type ImportCounts, importListings } from './import/listing-import';
import type { RowOptions } from './import/listing-row';
import { removeListingsByUrl } from './listing-storage';
import { addSite, listSites, removeSite } from './sites/site-list';
import { MAX_PAGE_COUNT, MAX_SITEMAP_COUNT } from './sites/sitemap-refresh';

function parseUrlArgument(text: string): string {
  const result = httpUrlSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an http or https URL.');
  return result.data;
}

function formatCounts({ rowCount, addedCount, existingCount, errorCount }: ImportCounts): string {
  return `${rowCount} rows: ${addedCount} added, ${existingCount} already in the index, ${errorCount} with errors.`;
}

export function registerListingCommands(program: Command, runCommand: RunCommand): void {
  const writeErrorLine = (line: string): void => program.configureOutput().writeErr?.(`${line}\n`);
  const listingsCommand = program
    .command('listings')
    .description('Manage the listings of the market index');
  listingsCommand
    .command('remove')
    .description('Remove the listings with a URL; pieces drop them at their next refresh')
    .argument('<url>', "a listing's URL, or the origin URL of an import", parseUrlArgument)
    .action((url: string) =>
      runCommand(
        async ({ database }) =>
          `Removed ${formatCount(await removeListingsByUrl(database, url), 'listing')}.`,
      ),
    );
  listingsCommand
    .command('import')
    .description('Import listings from a CSV file; progress and row errors go to standard error')
    .argument('<file>', 'a CSV file, which may be gzipped')
    .option('--origin-url <url>', "the file's origin, for rows without a URL", parseUrlArgument)
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2025').choices([
        'day_first',
        'month_first',
      ]),
    )
    .action((filePath: string, options: RowOptions) =>
      runCommand(async (dependencies) => {
        const counts = await importListings(dependencies, readListingRecords(filePath), {
          ...options,
          onRowError: (rowNumber, message) => writeErrorLine(`Row ${rowNumber}: ${message}`),
          onProgress({ rowCount }) {
            if (process.stderr.isTTY) writeErrorLine(`${rowCount} rows read`);
          },
        });
        const summary = `Read ${formatCounts(counts)}`;
        if (counts.errorCount > 0) throw new Error(summary);
        return summary;
      }),
    );
}

export function registerSiteCommands(program: Command, runCommand: RunCommand): void {
  const sitesCommand = program.command('sites').description('Manage the sites that research reads');
  sitesCommand
    .command('add')
    .description("Store the page URLs of a site's sitemaps")
    .argument('<url>', 'the address of the site, or of one sitemap')
    .action((url: string) =>
      runCommand(async (dependencies) => {
        const { origin, pageCount, isTruncated } = await addSite(dependencies, url);
        const limitNote = ` Reading stopped at the limit of ${MAX_SITEMAP_COUNT} sitemaps or ${MAX_PAGE_COUNT} pages.`;
        return `Listed ${origin} with ${pageCount} pages.${isTruncated ? limitNote : ''}`;
      }),
    );
  sitesCommand
    .command('list')
    .description('Print the listed sites')
    .action(() =>
      runCommand(async ({ database }) => {
        const lines = (await listSites(database)).map(
          ({ origin, pageCount }) => `${origin}\t${pageCount} pages`,
        );
        return lines.join('\n') || 'No site is listed.';
      }),
    );
  sitesCommand
    .command('remove')
    .description('Remove a site, its pages and the listings read from them')
    .argument('<url>', 'the address of the site')
    .action((url: string) =>
      runCommand(async ({ database }) => `Removed ${await removeSite(database, url)}.`),
    );
}

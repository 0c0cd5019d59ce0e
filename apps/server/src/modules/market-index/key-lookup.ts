import { and, arrayContains, arrayOverlaps, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '../../analysis/product-matching';

export const MAX_IDENTITY_MATCH_COUNT = 300;

// Each lookup is capped before any sort, so its cost does not grow with the table.
const LOOKUPS = [
  { keyType: 'identityKeys', operator: arrayOverlaps, limit: MAX_IDENTITY_MATCH_COUNT },
  { keyType: 'nameKeys', operator: arrayContains, limit: 50 },
  { keyType: 'modelKeys', operator: arrayContains, limit: 30 },
] as const;

/** One query for each kind of key, for the ids of the rows that have it and meet `condition`. */
export function lookUpSearchKeys(
  idColumn: PgColumn,
  keysColumn: PgColumn,
  searchQuery: Partial<SearchQuery>,
  condition?: SQL,
): SQL[] {
  return LOOKUPS.flatMap(({ keyType, operator, limit }) => {
    const keys = searchQuery[keyType] ?? [];
    if (keys.length === 0) return [];
    // The subquery hides the keys from the planner. It overestimates the matches of a long list of
    // keys, and would then scan the table in the hope of reaching the limit early.
    const hasKeys = operator(keysColumn, sql`(select ${sql.param(keys)}::text[])`);
    return sql`(select ${idColumn} from ${idColumn.table} where ${and(hasKeys, condition)} limit ${limit})`;
  });
}

/** A condition for the rows that any of `lookups` finds. */
export function matchLookups(idColumn: PgColumn, lookups: SQL[]): SQL {
  if (lookups.length === 0) return sql`false`;
  return sql`${idColumn} = any(array(${sql.join(lookups, sql` union all `)}))`;
}

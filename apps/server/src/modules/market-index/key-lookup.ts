import { arrayContains, arrayOverlaps, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '../../analysis/product-matching';

export const MAX_IDENTITY_MATCH_COUNT = 300;

// Each lookup is capped before any sort, so its cost does not grow with the table.
const LOOKUPS = [
  { keyType: 'identityKeys', operator: arrayOverlaps, limit: MAX_IDENTITY_MATCH_COUNT },
  { keyType: 'nameKeys', operator: arrayContains, limit: 50 },
  { keyType: 'modelKeys', operator: arrayContains, limit: 30 },
] as const;

/** A condition for the rows that a lookup of each kind of key finds. */
export function matchSearchKeys(
  idColumn: PgColumn,
  keysColumn: PgColumn,
  searchQuery: Partial<SearchQuery>,
): SQL {
  const lookups = LOOKUPS.flatMap(({ keyType, operator, limit }) => {
    const keys = searchQuery[keyType] ?? [];
    if (keys.length === 0) return [];
    // The subquery hides the keys from the planner. It overestimates the matches of a long list of
    // keys, and would then scan the table in the hope of reaching the limit early.
    const hasKeys = operator(keysColumn, sql`(select ${sql.param(keys)}::text[])`);
    return sql`(select ${idColumn} from ${idColumn.table} where ${hasKeys} limit ${limit})`;
  });
  if (lookups.length === 0) return sql`false`;
  return sql`${idColumn} = any(array(${sql.join(lookups, sql` union all `)}))`;
}

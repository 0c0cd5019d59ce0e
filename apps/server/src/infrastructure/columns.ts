import { bigint, timestamp } from 'drizzle-orm/pg-core';

export function timestampColumn(): ReturnType<typeof timestamp<'', 'date'>> {
  // Millisecond precision, so that a value survives the round trip through `Date`.
  return timestamp('', { withTimezone: true, precision: 3, mode: 'date' });
}

/** A 64-bit column for cents and counters, which stay within the safe integers. */
export function bigintColumn(): ReturnType<typeof bigint<'', 'number'>> {
  return bigint('', { mode: 'number' });
}

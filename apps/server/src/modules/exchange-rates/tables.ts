import { date, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const exchangeRates = pgTable(
  'exchange_rates',
  {
    currency: text().notNull(),
    rateDate: date().notNull(),
    usdPerUnit: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.rateDate] })],
);

import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { Pack, Purchase, Receipt } from '@/src/store/api/contract';

import type { StoreTransaction } from '../billing/receiptVerifier';

const defineTimestamp = () => timestamp({ withTimezone: true }).notNull();
const defineOwner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: defineTimestamp().defaultNow(),
});

/** A mailed code that has not been used yet, with the authorization request that it belongs to. */
export const signInCodes = pgTable('sign_in_codes', {
  codeChallenge: text().primaryKey(),
  email: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp(),
});

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: defineOwner(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: defineTimestamp(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: defineOwner(),
    /** The number of rotations of the refresh token. */
    generation: integer().notNull(),
    /** When an access token of this generation was first used, which proves that the client received it. */
    firstUsedAt: timestamp({ withTimezone: true }),
    expiresAt: defineTimestamp(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: defineTimestamp(),
});

export const packs = pgTable('packs', {
  id: text().primaryKey(),
  productId: text().notNull().unique('packs_product_unique'),
  version: integer().notNull(),
  contentHash: text().notNull(),
  listing: jsonb().$type<Omit<Pack, 'id' | 'productId' | 'version' | 'archiveUrl'>>().notNull(),
  createdAt: defineTimestamp().defaultNow(),
});

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Receipt['store']>().notNull(),
    transactionKey: text().notNull(),
    orderId: text().notNull(),
    packId: text()
      .notNull()
      .references(() => packs.id),
    /** Null after account deletion, and for a store notification that arrives before its receipt. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    state: text().$type<Purchase['state']>().notNull(),
    purchasedAt: defineTimestamp(),
    reportedAt: defineTimestamp(),
    /** Null for a row of release 1.0, until the store's next statement about it. */
    environment: text().$type<StoreTransaction['environment']>(),
    /** When a sandbox purchase stops granting access. */
    expiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ name: 'purchases_key', columns: [table.store, table.transactionKey] }),
    index('purchases_owner_index').on(table.userId, table.packId),
  ],
);

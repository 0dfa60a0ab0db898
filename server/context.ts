import type { ReceiptVerifiers } from './billing/receiptVerifier';
import type { Database } from './database/openDatabase';
import type { Mailer } from './auth/mailer';

/** Everything that an entry point passes to the server. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  verifiers: ReceiptVerifiers;
  /** Signs tokens and keys the stored hashes. All instances need the same value. */
  tokenSecret: string;
  packDirectory: string;
  /** The exact addresses that may receive an authorization code. */
  redirectUris: string[];
  /** The number of reverse proxies in front of the server, for reading the client's address. */
  proxyCount: number;
  getCurrentDate(): Date;
}

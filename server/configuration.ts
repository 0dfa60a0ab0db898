import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

import * as z from 'zod';

const requiredText = z.string({ error: 'is not set' });
const parsePrivateKey = (key: Buffer | string) =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();
const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string().transform(parsePrivateKey) });

/** A variable that holds a path and yields the file's parsed content. Parser messages are omitted: they can quote a key. */
function defineFileVariable<Content>(description: string, parseContent: (bytes: Buffer) => Content) {
  return requiredText.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(syscall ? `names a file that cannot be read (${code})` : `must name ${description}`);
      return z.NEVER;
    }
  });
}

export const storageEnvironmentSchema = z.object({ DATABASE_URL: requiredText, PACK_DIRECTORY: requiredText });

export const serverEnvironmentSchema = storageEnvironmentSchema.extend({
  PACK_DIRECTORY: requiredText.refine(
    (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(),
    'must name an existing directory',
  ),
  TOKEN_SECRET: requiredText.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredText.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredText,
  APPLE_APP_ID: requiredText.regex(/^\d+$/, 'must be a number').transform(Number),
  APPLE_ISSUER_ID: requiredText,
  APPLE_KEY_ID: requiredText,
  APPLE_PRIVATE_KEY_PATH: defineFileVariable('a .p8 private key', parsePrivateKey),
  APPLE_ROOT_CERTIFICATE_PATH: defineFileVariable('an X.509 certificate', (bytes) => new X509Certificate(bytes).raw),
  GOOGLE_SERVICE_ACCOUNT_PATH: defineFileVariable('the JSON key of a service account', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(bytes))),
  ),
  APPLICATION_ID: z.string().default('app.chopwax'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Parses the environment, or exits with one line per missing or invalid variable. A blank value counts as missing. */
export function readEnvironment<Output>(schema: z.ZodType<Output>): Output {
  const variables = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) console.error(`${path.join('.')}: ${message}`);
  console.error('See "Configuration" in docs/server.md.');
  process.exit(1);
}

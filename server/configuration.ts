import { z } from 'zod';

const requiredText = z.string({ error: 'is not set' });

export const storageEnvironmentSchema = z.object({ DATABASE_URL: requiredText, PACK_DIRECTORY: requiredText });

export const serverEnvironmentSchema = storageEnvironmentSchema.extend({
  TOKEN_SECRET: requiredText.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredText.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredText,
  APPLE_APP_ID: requiredText.regex(/^\d+$/, 'must be a number').transform(Number),
  APPLE_ISSUER_ID: requiredText,
  APPLE_KEY_ID: requiredText,
  APPLE_PRIVATE_KEY_PATH: requiredText,
  APPLE_ROOT_CERTIFICATE_PATH: requiredText,
  GOOGLE_SERVICE_ACCOUNT_PATH: requiredText,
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

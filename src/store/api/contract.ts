import * as z from 'zod';

/* The HTTP API and the pack archive. This is the only module that the server shares with the app. */

export const CLIENT_ID = 'chopwax';
export const AUTHORIZATION_PATH = '/auth/authorize';
export const PACK_MANIFEST_NAME = 'pack.json';

const nameSchema = z.string().trim().min(1).max(60);
export const packIdSchema = z.string().regex(/^[a-z][a-z0-9_]{0,39}$/);

/** `peaks` are percentages of the sound's own peak. */
const waveformSchema = z.object({ seconds: z.number().positive(), peaks: z.array(z.int().min(0).max(100)) });

export const packSchema = z.object({
  id: packIdSchema,
  name: nameSchema,
  priceMinor: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  sampleCount: z.int().positive(),
  /** Relative to the server's address, so that the access token is sent to no other host. */
  archiveUrl: z.string().startsWith('/'),
  sizeBytes: z.int().positive(),
  version: z.int().positive(),
  /** The non-consumable product in both app stores. */
  productId: z.string().regex(/^[a-z0-9][a-z0-9_.]{0,99}$/),
  genre: nameSchema,
  description: z.string().trim().min(1).max(400),
  artwork: z.object({
    motif: z.enum(['record', 'grid', 'waves', 'sun']),
    hue: z.enum(['red', 'orange', 'yellow', 'green', 'cyan', 'blue', 'purple', 'pink']),
  }),
  preview: waveformSchema,
  sounds: z.array(waveformSchema.extend({ name: nameSchema })),
});

export const packKitSchema = z.object({
  id: z.guid(),
  name: nameSchema,
  /** In pad order from A01. */
  pads: z
    .array(
      z.object({
        name: nameSchema,
        file: z.string().regex(/^[^/\\]+\.wav$/i, 'Expected the name of a WAV file, without a directory'),
        level: z.number().min(0).max(1).default(0.7),
        pan: z.number().min(-1).max(1).default(0),
        muteGroup: z.int().min(0).max(16).default(0),
        voiceMode: z.enum(['poly', 'mono']).default('poly'),
      }),
    )
    .min(1)
    .max(64),
});

export const packManifestSchema = z.object({ packId: packIdSchema, kits: z.array(packKitSchema).min(1) });

export const purchaseSchema = z.object({
  packId: packIdSchema,
  userId: z.guid(),
  orderId: z.string(),
  state: z.enum(['pending', 'confirmed', 'failed', 'refunded']),
  purchasedAt: z.iso.datetime(),
});

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  productId: packSchema.shape.productId,
  /** Apple's signed transaction or Google's purchase token. */
  token: z.string().regex(/^[\x20-\x7e]{1,16000}$/),
});

export const restoreRequestSchema = z.object({ receipts: z.array(receiptSchema).max(150) });

export const loginRequestSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.string().max(500),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });
export const tokensSchema = refreshRequestSchema.extend({ accessToken: z.string().min(1) });
export const accessClaimsSchema = z.object({ sub: z.guid(), sid: z.guid(), email: z.string(), exp: z.number() });

/** The body of every error. `message` is written for the app's user. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

/** `refusals` has one entry for each receipt that granted nothing. */
export const restoreResponseSchema = z.object({
  purchases: z.array(purchaseSchema),
  refusals: z.array(errorResponseSchema),
});

export type RestoreResponse = z.infer<typeof restoreResponseSchema>;
export type Pack = z.infer<typeof packSchema>;
export type PackWaveform = z.infer<typeof waveformSchema>;
export type PackManifest = z.infer<typeof packManifestSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type Tokens = z.infer<typeof tokensSchema>;

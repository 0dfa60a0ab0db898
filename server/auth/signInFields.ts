import * as z from 'zod';

import { HttpError } from '../errors';

/** The fields of the e-mail and code forms, as typed. `resend` is set by the button that asks for a new code. */
export const signInFormSchema = z
  .object({ email: z.string().catch(''), code: z.string().optional(), resend: z.string().optional() })
  .catch({ email: '' });

export type SignInForm = z.infer<typeof signInFormSchema>;

/** Ignores case, surrounding spaces and the invisible format characters that pasted text can contain. */
export function parseEmail(text: string): string {
  const address = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const result = z.email().max(254).safeParse(address.trim().toLowerCase());
  if (!result.success) throw new HttpError('invalid-email');
  return result.data;
}

/** Returns the digits of `text` in ASCII. An Arabic or Persian digit has its value in the low four bits. */
export function extractDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/\D/g, '');
}

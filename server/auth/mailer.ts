import { createTransport } from 'nodemailer';

import { HttpError } from '../errors';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(address: string, code: string, lifetimeMinutes: number): Promise<void>;
}

export function createMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(address, code, lifetimeMinutes) {
      try {
        await transport.sendMail({
          from: sender,
          to: { name: '', address },
          subject: `${code} is your Chopwax code`,
          text: `Enter this code to sign in to Chopwax:\n\n${code}\n\nIt works once, for ${lifetimeMinutes} minutes. If you did not ask for it, ignore this e-mail.\n`,
        });
      } catch (cause) {
        throw new HttpError('mail-unavailable', { cause });
      }
    },
  };
}

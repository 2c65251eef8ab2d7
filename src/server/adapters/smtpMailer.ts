import { createTransport } from 'nodemailer';
import type { Mailer } from '#server/ports/Mailer.ts';
import { VENDOR_TIMEOUT_MS } from './vendorFetch.ts';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface SmtpSettings {
  /** Such as smtps://user:password@mail.example.com. */
  url: string;
  from: string;
}

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // The mail holds a key to an account, so it never leaves this machine unencrypted.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
    connectionTimeout: VENDOR_TIMEOUT_MS,
    greetingTimeout: VENDOR_TIMEOUT_MS,
    socketTimeout: VENDOR_TIMEOUT_MS,
  });

  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}

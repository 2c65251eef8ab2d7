import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import type { Mail } from '#server/ports/Mailer.ts';

export interface Mailbox {
  url: string;
  /** Newest first. */
  mails: Mail[];
  close: () => Promise<void>;
}

/** A real SMTP server that keeps what it is sent and passes nothing on. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];

  async function receive(stream: Readable, { envelope }: SMTPServerSession) {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    mails.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, html })));
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

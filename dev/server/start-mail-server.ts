import { simpleParser, type Attachment } from 'mailparser';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

interface CapturedMail {
  to: string;
  subject: string;
  text: string;
  attachments: Attachment[];
}

/** A real SMTP server on loopback that keeps what it receives, newest first. */
export async function startMailServer() {
  const mailbox = { messages: [] as CapturedMail[], isDown: false };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(mailbox.isDown ? new Error('Mail server is unavailable') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        for (const { address } of envelope.rcptTo)
          mailbox.messages.unshift({ to: address, subject, text, attachments });
        done();
      }, done);
    },
  });
  // A client that is killed mid-message resets its connection.
  server.on('error', () => undefined);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}

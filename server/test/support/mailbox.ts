import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, for the API tests and the browser tests. */
export async function openMailbox() {
  const inbox: { from: string; to: string[]; body: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const content = raw.slice(raw.indexOf('\r\n\r\n'));
      inbox.push({
        from: envelope.mailFrom ? envelope.mailFrom.address : '',
        to: envelope.rcptTo.map(recipient => recipient.address),
        body: /encoding: base64/i.test(raw) ? Buffer.from(content, 'base64').toString() : content,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise<void>(resolve => smtp.close(resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox,
    stop,
  };
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It knows no mailbox that starts with "nobody". */
export async function openMailbox(options) {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.startsWith('nobody') ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null,
      ),
    async onData(stream, { envelope }, done) {
      messages.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
    ...options,
  });
  // A client that hangs up, as on a certificate that it does not trust, is no fault of the test's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const allTo = (email) => messages.filter(({ recipients }) => recipients.includes(email));
  const latestTo = (email) => allTo(email).at(-1);
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    allTo,
    latestTo,
    linkFor: (email) => latestTo(email).text.match(/^http\S+/m)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function tokenOf(link) {
  return link.match(/#token=([\w-]+)$/)[1];
}

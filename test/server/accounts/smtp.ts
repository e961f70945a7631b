import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../../functions/mail/smtp';

/** A real SMTP server for one test, and the production mailer pointed at it. */
export async function testSmtp(login = '') {
  const state = {
    failuresLeft: 0,
    tries: 0,
    mails: [] as (ParsedMail & { recipients: string[]; greeting: string })[],
  };
  const server = new SMTPServer({
    greetingDelay: 0,
    authOptional: true,
    allowInsecureAuth: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope, hostNameAppearsAs }, done) {
      const mail = await simpleParser(stream);
      state.tries += 1;
      if (state.failuresLeft-- > 0)
        return done(Object.assign(new Error('Busy'), { responseCode: 451 }));
      state.mails.push({
        ...mail,
        greeting: hostNameAppearsAs,
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>(resolve => server.close(resolve)));

  const { port } = server.server.address() as AddressInfo;
  const mailer = createSmtpMailer({
    url: `smtp://${login}127.0.0.1:${port}`,
    from: 'Fjordvei <post@example.com>',
  });
  return Object.assign(state, { mailer });
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST, PORTS, urlOf } from '../emulator/ports';
import { requireFreePorts } from '../emulator/prerequisites';
import type { ReceivedMail } from './inbox';
import { CONTENT_POLICY, inboxPage } from './page';

interface Mailbox {
  mails: ReceivedMail[];
  failuresLeft: number;
}

/** An SMTP server that delivers nowhere, and a page that shows what it was sent. */
export async function startMailServer(): Promise<{ stop(): Promise<void> }> {
  await requireFreePorts(['smtp', 'inbox']);
  const mailbox: Mailbox = { mails: [], failuresLeft: 0 };
  const smtp = smtpServer(mailbox);
  const web = inboxServer(mailbox);
  await once(smtp.listen(PORTS.smtp, HOST), 'listening');
  await once(web.listen(PORTS.inbox, HOST), 'listening');
  return {
    async stop() {
      web.close().closeAllConnections();
      await new Promise<void>(resolve => smtp.close(resolve));
    },
  };
}

function smtpServer(mailbox: Mailbox): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onMailFrom(_address, _session, done) {
      if (mailbox.failuresLeft <= 0) return done();
      mailbox.failuresLeft -= 1;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onData(stream, session, done) {
      simpleParser(stream).then(parsed => {
        mailbox.mails.push({
          id: randomUUID(),
          receivedAt: Date.now(),
          from: parsed.from?.text ?? '',
          to: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || null,
        });
        done();
      }, done);
    },
  });
  return server.on('error', error => console.warn(`Dev mail server: ${error.message}`));
}

function inboxServer(mailbox: Mailbox): Server {
  return createServer((request, response) => {
    const { pathname, searchParams } = new URL(`${urlOf('inbox')}${request.url}`);
    // Tests restart the server, and a kept connection would then fail its next request.
    response.setHeader('Connection', 'close');
    switch (`${request.method} ${pathname}`) {
      case 'GET /':
        return response
          .setHeader('Content-Type', 'text/html; charset=utf-8')
          .setHeader('Content-Security-Policy', CONTENT_POLICY)
          .end(inboxPage(mailbox.mails, searchParams.get('mail')));
      case 'GET /api/mails':
        return response
          .setHeader('Content-Type', 'application/json')
          .end(JSON.stringify(mailbox.mails));
      case 'DELETE /api/mails':
        mailbox.mails = [];
        mailbox.failuresLeft = 0;
        return response.end();
      case 'PUT /api/failures':
        mailbox.failuresLeft = Number(searchParams.get('times')) || 0;
        return response.end();
      default:
        return response.writeHead(404).end();
    }
  });
}

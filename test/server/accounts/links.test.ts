import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import { outcomeOf, testServer, type TestServer } from '../harness';
import { testSmtp } from './smtp';

const EMAIL = 'kari@example.com';

async function createServerWithLogin(overrides = {}) {
  const server = await testServer(overrides);
  await server.auth.createUser({ uid: 'kari', email: EMAIL, password: 'long enough' });
  return server;
}

const listLinkParameters = ({ mails }: TestServer) =>
  mails.map(({ text }) => new URL(/http\S+/.exec(text)[0]).searchParams);

describe('a verification link', () => {
  const requestLink = (server: TestServer) =>
    outcomeOf(server.call('kari', 'sendVerification', { language: 'nb' }));

  it('is new each time, and is sent five times an hour', async () => {
    const server = await createServerWithLogin();
    for (let count = 0; count < 5; count++) {
      await requestLink(server);
      server.now += MINUTE;
    }
    expect(await requestLink(server)).toBe('rate_limited');
    expect(new Set(listLinkParameters(server).map(link => link.get('oobCode'))).size).toBe(5);
    expect(server.mails[0]).toMatchObject({
      to: { address: EMAIL },
      subject: 'Bekreft e-postadressen – Fjordvei',
    });

    server.now += HOUR;
    expect(await requestLink(server)).toBe('ok');
  });

  it('has a cooldown of 60 seconds, and refused requests use none of the hourly limit', async () => {
    const server = await createServerWithLogin();
    await requestLink(server);
    server.now += MINUTE - 1;
    for (let count = 0; count < 5; count++) expect(await requestLink(server)).toBe('rate_limited');
    server.now += 1;
    expect(await requestLink(server)).toBe('ok');
  });

  it('is refused with rate_limited when Authentication throttles it', async () => {
    const server = await createServerWithLogin();
    const message =
      'An internal error has occurred. Raw server response: "{"error":{"code":400,"message":"TOO_MANY_ATTEMPTS_TRY_LATER"}}"';
    vi.spyOn(server.auth, 'generateEmailVerificationLink').mockRejectedValue(new Error(message));
    expect(await requestLink(server)).toBe('rate_limited');
  });

  it('is refused with mail_not_sent when the mail fails', async () => {
    const mailer = { send: () => Promise.reject(new Error('Busy')) };
    expect(await requestLink(await createServerWithLogin({ mailer }))).toBe('mail_not_sent');
  });
});

describe('a password reset', () => {
  const requestReset = (server: TestServer, email = EMAIL) =>
    outcomeOf(server.call(null, 'sendPasswordReset', { email, language: 'en' }));

  it('is answered alike with and without an account, and mailed only to the account', async () => {
    const server = await createServerWithLogin();
    for (const email of [' Kari@Example.com', 'nobody@example.com']) {
      const outcomes = [];
      for (let count = 0; count < 6; count++) outcomes.push(await requestReset(server, email));
      expect(outcomes).toEqual([...Array(5).fill('ok'), 'rate_limited']);
    }
    expect(server.mails).toEqual([]);

    await server.runJobs();
    expect(server.mails.map(({ to }) => to.address)).toEqual(Array(5).fill(EMAIL));
    expect(listLinkParameters(server)[0].get('mode')).toBe('resetPassword');
    expect(await server.all('passwordResets')).toEqual([]);
  });

  it.each([
    [3, 1],
    [4, 0],
  ])('is tried four times: %i failures leave %i mail', async (failureCount, mailCount) => {
    const smtp = await testSmtp();
    const server = await createServerWithLogin({ mailer: smtp.mailer });
    smtp.failuresLeft = failureCount;
    await requestReset(server);
    await server.advance(DAY);
    expect([smtp.tries, smtp.mails.length]).toEqual([4, mailCount]);
    expect(await server.all('passwordResets')).toEqual([]);
  });
});

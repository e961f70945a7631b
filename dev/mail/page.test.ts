import { expect, test } from 'vitest';
import { inboxPage } from './page';

const mail = {
  id: 'a',
  receivedAt: 0,
  from: 'sender@example.com',
  to: ['rider@example.com'],
  subject: 'Kvittering for turen til Flåm',
  text: 'Open http://localhost/verify?a=1&b=2 to go on.',
  html: null,
};

test('opens the newest mail unless another is asked for', () => {
  const mails = [mail, { ...mail, id: 'b', subject: 'Newer' }];
  expect(inboxPage(mails, null)).toContain('<h2>Newer</h2>');
  expect(inboxPage(mails, 'a')).toContain('<h2>Kvittering for turen til Flåm</h2>');
});

test('links in plain text can be followed', () => {
  expect(inboxPage([mail], null)).toContain('<a href="http://localhost/verify?a=1&amp;b=2">');
});

test("no part of a mail becomes markup in the inbox's own page", () => {
  const markup = '"><b>bold</b>';
  const page = inboxPage(
    [{ ...mail, from: markup, to: [markup], subject: markup, text: markup, html: markup }],
    null,
  );
  expect(page).not.toContain('<b>');
  expect(page).toMatch(/<iframe [^>]*sandbox="allow-popups allow-popups-to-escape-sandbox"/);
});

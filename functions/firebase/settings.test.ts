import { expect, test } from 'vitest';
import { readSettings } from './settings';

const complete = {
  SMTP_URL: 'smtps://user:hemmelig@mail.example.no:465',
  MAIL_FROM: 'Fjordvei <post@example.no>',
  SELLER_NAME: ' Eksempel Skyss AS ',
  SELLER_ADDRESS: 'Eksempelveien 1, 0150 Oslo',
  SELLER_ORGANISATION_NUMBER: '999 999 999',
};

test('reads the mail server and the seller', () => {
  expect(readSettings(complete)).toMatchObject({
    smtp: { url: complete.SMTP_URL, from: complete.MAIL_FROM },
    seller: { name: 'Eksempel Skyss AS', organisationNumber: '999 999 999' },
  });
});

test.each(Object.keys(complete))('names a missing or empty %s', name => {
  for (const value of [undefined, ' ']) {
    expect(() => readSettings({ ...complete, [name]: value })).toThrow(
      `start: ${name} is missing.`,
    );
  }
});

test('names a wrong setting without repeating its secret', () => {
  const read = () => readSettings({ ...complete, SMTP_URL: 'https://user:hemmelig@example.no' });
  expect(read).toThrow('SMTP_URL must be an smtp:// or smtps:// address');
  expect(read).not.toThrow('hemmelig');
});

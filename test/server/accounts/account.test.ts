import { describe, expect, it } from 'vitest';
import { devCardToken } from '../../../dev/functions/documents';
import { DAY, HOUR } from '@domain/shared/time';
import { answerResetRequest } from '../../../functions/accounts/links';
import {
  addCard,
  addDriver,
  addRider,
  bookRide,
  GREFSEN,
  north,
  outcomeOf,
  rideAt,
  testServer,
  type TestServer,
} from '../harness';

const EMAIL = 'kari@example.com';
const CONTACT = { name: ' Kari  Ås ', phone: '406 12 345', language: 'nb' } as const;

async function withLogin(emailVerified: boolean, overrides = {}) {
  const server = await testServer(overrides);
  await server.auth.createUser({
    uid: 'kari',
    email: EMAIL,
    password: 'long enough',
    emailVerified,
  });
  return server;
}

const rolesOf = async (server: TestServer, uid: string) =>
  (await server.db.doc(`users/${uid}`).get()).get('roles');
const linksIn = ({ mails }: TestServer) =>
  mails.map(({ text }) => new URL(/http\S+/.exec(text)[0]).searchParams);

describe('creating an account', () => {
  it('makes a rider once, whatever else the request holds', async () => {
    const server = await withLogin(true);
    await server.call('kari', 'createAccount', { ...CONTACT, roles: ['driver'] });
    await server.call('kari', 'createAccount', { ...CONTACT, name: 'Someone else' });
    expect(await server.all('users')).toEqual([
      {
        id: 'kari',
        authSubject: 'kari',
        name: 'Kari Ås',
        phone: '+4740612345',
        email: EMAIL,
        receiptEmail: EMAIL,
        roles: ['rider'],
        textScale: 1,
        language: 'nb',
        createdAt: server.now,
      },
    ]);
  });

  it('needs a verified email', async () => {
    const server = await withLogin(false);
    expect(await outcomeOf(server.call('kari', 'createAccount', CONTACT))).toBe('email_unverified');
  });
});

describe('the driver role', () => {
  it('is there from the start if the operator was first', async () => {
    const server = await withLogin(true);
    await server.operatorWrites('driverProfiles/kari', { photoUrl: '' });
    await server.call('kari', 'createAccount', CONTACT);
    expect(await rolesOf(server, 'kari')).toEqual(['rider', 'driver']);
  });

  it.each([{ active: false }, { active: 'yes' }, null])(
    'is lost, with the shift, at a profile of %j',
    async profile => {
      const server = await testServer();
      await addDriver(server, 'driver', north(100));
      await server.operatorWrites('driverProfiles/driver', profile);
      expect(await rolesOf(server, 'driver')).toEqual(['rider']);
      expect(await server.all('driverStatus')).toEqual([]);

      await server.operatorWrites('driverProfiles/driver', { active: true });
      expect(await rolesOf(server, 'driver')).toEqual(['rider', 'driver']);
    },
  );
});

describe('emailed links', () => {
  it('sends a new verification link each time, five an hour', async () => {
    const server = await withLogin(false);
    const send = () => outcomeOf(server.call('kari', 'sendVerification', { language: 'nb' }));
    for (let n = 0; n < 5; n++) await send();
    expect(await send()).toBe('rate_limited');
    expect(new Set(linksIn(server).map(link => link.get('oobCode'))).size).toBe(5);
    expect(server.mails[0]).toMatchObject({
      to: { address: EMAIL },
      subject: 'Bekreft e-postadressen – Fjordvei',
    });

    server.now += HOUR;
    expect(await send()).toBe('ok');
  });

  it('says so when the verification mail cannot be sent', async () => {
    const server = await withLogin(false, {
      mailer: { send: () => Promise.reject(new Error('Busy')) },
    });
    expect(await outcomeOf(server.call('kari', 'sendVerification', { language: 'en' }))).toBe(
      'mail_not_sent',
    );
  });

  it('answers reset requests alike with and without an account, and mails only the account', async () => {
    const server = await withLogin(true);
    for (const email of [' Kari@Example.com', 'nobody@example.com']) {
      const outcomes = [];
      for (let n = 0; n < 6; n++) {
        outcomes.push(
          await outcomeOf(server.call(null, 'sendPasswordReset', { email, language: 'en' })),
        );
      }
      expect(outcomes).toEqual([...Array(5).fill('ok'), 'rate_limited']);
    }
    expect(server.mails).toEqual([]);

    const requests = await server.db.collection('passwordResets').listDocuments();
    for (const { id } of [...requests, ...requests])
      await server.run(services => answerResetRequest(services, id));
    expect(server.mails.map(({ to }) => to.address)).toEqual(Array(5).fill(EMAIL));
    expect(linksIn(server)[0].get('mode')).toBe('resetPassword');
    expect(await server.all('passwordResets')).toEqual([]);
  });
});

describe('deleting an account', () => {
  const remove = (server: TestServer, uid = 'rider') =>
    outcomeOf(server.call(uid, 'deleteAccount', {}));

  it('is refused to both sides of an open booking, and while a payment is due', async () => {
    const server = await testServer();
    await rideAt(server, 'in_progress');
    expect([await remove(server), await remove(server, 'driver')]).toEqual([
      'account_in_use',
      'account_in_use',
    ]);

    server.bank.usually = action => (action === 'release' ? 'approve' : 'decline');
    await server.call('driver', 'completeTrip', { bookingId: 'ride', track: [] });
    await server.advance(2 * HOUR);
    expect((await server.booking('ride')).paymentStatus).toBe('due');
    expect(await remove(server)).toBe('account_in_use');
    expect(await server.all('paymentMethods')).toHaveLength(1);
  });

  it('removes everything personal, keeps the receipt, and can be repeated after a failure', async () => {
    const server = await testServer();
    await server.auth.createUser({ uid: 'rider', email: 'rider@example.com', emailVerified: true });
    const ride = await rideAt(server, 'completed');
    await server.call('rider', 'addCard', { token: devCardToken('Visa', '1111') });
    await server.call('rider', 'editFavourite', {
      action: 'add',
      ...GREFSEN,
      id: 'a',
      address: '',
    });
    await server.call('rider', 'rateTrip', {
      bookingId: 'ride',
      stars: 5,
      tags: [],
      comment: 'Hilsen Test rider',
    });
    await server.runJobs();

    server.bank.plan('remove', 'decline');
    expect(await remove(server)).not.toBe('ok');
    expect(await remove(server)).toBe('ok');
    await server.advance(DAY);

    const collections = await server.db.listCollections();
    const left = JSON.stringify(await Promise.all(collections.map(({ id }) => server.all(id))));
    expect(left).not.toMatch(/Test rider|rider@example|Grefsen|Aker Brygge/);
    expect(await server.db.doc('users/rider').listCollections()).toEqual([]);
    expect(await server.all('jobs')).toEqual([]);
    expect(await server.run(({ payments }) => payments.listMethods('rider'))).toEqual([]);
    expect(await server.all('receipts')).toMatchObject([{ number: 1, totalOre: ride.quoteOre }]);
    expect(await outcomeOf(server.call('rider', 'createAccount', CONTACT))).toBe('signed_out');
  });

  it('is refused when another device books while the cards are being removed', async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    await server.call('rider', 'addCard', { token: devCardToken('Visa', '1111') });
    server.bank.plan('remove', async () => {
      await addCard(server, 'rider', 'new-card');
      await bookRide(server, { paymentMethodId: 'new-card' });
    });
    expect(await remove(server)).toBe('account_in_use');
    expect((await server.booking('ride')).state).toBe('searching');
  });

  it('first issues a receipt that is still waiting for its number', async () => {
    const server = await testServer();
    await rideAt(server, 'completed');
    await server.db.doc('bookings/ride').update({ paymentStatus: 'paid' });
    expect(await remove(server)).toBe('ok');
    expect(await server.all('receipts')).toMatchObject([{ number: 1, sentTo: '' }]);
  });
});

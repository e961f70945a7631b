import { describe, expect, it } from 'vitest';
import { addDriver, north, outcomeOf, testServer, type TestServer } from '../harness';

const EMAIL = 'kari@example.com';
const CONTACT = { name: ' Kari  Ås ', phone: '406 12 345', language: 'nb' } as const;

async function withLogin(emailVerified: boolean) {
  const server = await testServer();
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

import { expect, it } from 'vitest';
import type { Place } from '@domain/account/user';
import { addRider, GREFSEN, KARLSTAD, outcomeOf, testServer } from '../harness';

async function riderWithFavourites() {
  const server = await testServer();
  await addRider(server, 'rider');
  const edit = (change, uid = 'rider') => outcomeOf(server.call(uid, 'editFavourite', change));
  return {
    server,
    edit,
    add: (id, label = id, at = GREFSEN) =>
      edit({ action: 'add', ...at, id, label, address: at.label }),
    labels: async () => (await server.all<Place>('users/rider/places')).map(({ label }) => label),
  };
}

it('adds, renames and deletes, and takes each edit twice without harm', async () => {
  const { server, edit, add, labels } = await riderWithFavourites();
  await add('a', '  Hjem ');
  expect(await server.all('users/rider/places')).toEqual([
    {
      ...GREFSEN,
      id: 'a',
      userId: 'rider',
      label: 'Hjem',
      address: 'Grefsen',
      createdAt: server.now,
    },
  ]);

  const rename = { action: 'rename', id: 'a', label: 'HJEM' };
  expect([await edit(rename), await edit(rename), await add('a', 'Hjem')]).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect(await labels()).toEqual(['HJEM']);

  const remove = { action: 'delete', id: 'a' };
  expect([await edit(remove), await edit(remove), await edit(rename)]).toEqual([
    'ok',
    'ok',
    'not_found',
  ]);
  expect(await labels()).toEqual([]);
});

it('keeps labels unique whatever their case and spaces', async () => {
  const { edit, add } = await riderWithFavourites();
  await add('a', 'Hytta på Værøy');
  await add('b', 'Jobb');
  expect(await add('c', ' HYTTA  PA\u030A VÆRØY ')).toBe('label_taken');
  expect(await edit({ action: 'rename', id: 'b', label: 'hytta på værøy' })).toBe('label_taken');
});

it('refuses a blank or long label, and a place abroad', async () => {
  const { add } = await riderWithFavourites();
  expect(await add('a', '  ')).toBe('invalid_input');
  expect(await add('a', 'ø'.repeat(41))).toBe('invalid_input');
  expect(await add('a', 'Karlstad', KARLSTAD)).toBe('outside_service_area');
  expect(await add('a', 'ø'.repeat(40))).toBe('ok');
});

it('holds both limits when two devices add at once', async () => {
  const { add, labels } = await riderWithFavourites();
  expect((await Promise.all([add('a', 'Hjem'), add('b', 'hjem')])).sort()).toEqual([
    'label_taken',
    'ok',
  ]);
  for (let n = 2; n < 20; n++) await add(`place${n}`);
  expect((await Promise.all([add('x'), add('y')])).sort()).toEqual(['ok', 'too_many_favourites']);
  expect(await labels()).toHaveLength(20);
});

it('lets nobody else change a rider’s favourites', async () => {
  const { server, edit, add, labels } = await riderWithFavourites();
  await add('Hjem');
  await addRider(server, 'stranger');
  await edit({ action: 'delete', id: 'Hjem' }, 'stranger');
  expect(await edit({ action: 'delete', id: 'Hjem' }, 'no-account')).toBe('not_allowed');
  expect(await labels()).toEqual(['Hjem']);
});

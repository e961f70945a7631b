import { noticeSchema } from '@domain/account/notice';
import type { CommandInput } from '@domain/commands';
import { DAY } from '@domain/shared/time';
import {
  addDriver,
  addRider,
  bookRide,
  north,
  outcomeOf,
  pendingOffers,
  START,
  testServer,
  type TestServer,
} from '../harness';

export const TOMORROW = START + DAY;

export function createStop(northM: number) {
  return { ...north(northM), label: `${northM} m north` };
}

export async function listNotices(server: TestServer, uid: string) {
  return (await server.all(`users/${uid}/notices`)).map(notice => noticeSchema.parse(notice));
}

export async function listNoticeEvents(server: TestServer, uid: string): Promise<string[]> {
  await server.runJobs();
  return (await listNotices(server, uid)).map(({ event }) => event);
}

export function listMails(server: TestServer, uid: string) {
  return server.mails.filter(({ to }) => to.address === `${uid}@example.com`);
}

export async function listAskedDriverIds(server: TestServer): Promise<string[]> {
  return (await pendingOffers(server)).map(({ driverId }) => driverId);
}

export async function acceptPendingOffer(server: TestServer) {
  const [offer] = await pendingOffers(server);
  if (!offer) throw new Error('There is no pending offer.');
  await server.call(offer.driverId, 'acceptOffer', { offerId: offer.id });
  return offer;
}

export function reserveRide(server: TestServer, driverId = 'driver', bookingId = 'ride') {
  const request = { bookingId, vehicleId: `${driverId}-vehicle` };
  return outcomeOf(server.call(driverId, 'reserveRide', request));
}

/** A server with the pre-order `ride` for tomorrow, and the offline drivers `driver` and `other`. */
export async function setUpPreorder(changes: Partial<CommandInput<'confirmRide'>> = {}) {
  const server = await testServer();
  await Promise.all([
    addRider(server, 'rider'),
    addDriver(server, 'driver'),
    addDriver(server, 'other'),
  ]);
  await bookRide(server, { scheduledFor: TOMORROW, ...changes });
  return server;
}

/** The `changeRide` request for `change`, at the price that its quote gives. */
export async function buildChangeRequest(
  server: TestServer,
  change: Partial<CommandInput<'changeRide'>>,
): Promise<CommandInput<'changeRide'>> {
  const request = { bookingId: 'ride', ...change };
  const [option] = (await server.call('rider', 'quoteRide', request)).options;
  return { seenPriceOre: option?.available ? option.fare.totalOre : 0, ...request };
}

export function changeRide(server: TestServer, change: Partial<CommandInput<'changeRide'>>) {
  return outcomeOf(
    buildChangeRequest(server, change).then(request => server.call('rider', 'changeRide', request)),
  );
}

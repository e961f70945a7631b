import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@domain/shared/time';
import { bookRide, north, outcomeOf, sendPosition } from '../harness';
import { changeRide, createStop, listMails, reserveRide, setUpPreorder, TOMORROW } from './support';

function listOperatorSubjects(server) {
  return listMails(server, 'operator')
    .map(({ subject }) => subject)
    .filter(subject => /pre-order/i.test(subject));
}

describe('a second pre-order', () => {
  test.each([
    [{}, 'duplicate_ride'],
    [{ pickup: createStop(20) }, 'duplicate_ride'],
    [{ anotherVehicle: true }, 'ok'],
    [{ serviceCode: 'limo' }, 'ok'],
    [{ scheduledFor: TOMORROW + 5 * MINUTE }, 'ok'],
    [{ dropoff: createStop(3000) }, 'ok'],
  ])('that differs by %j gives %s', async (changes, expected) => {
    const request = { bookingId: 'second', scheduledFor: TOMORROW, ...changes };
    expect(await outcomeOf(bookRide(await setUpPreorder(), request))).toBe(expected);
  });

  test.each([
    [false, 'duplicate_ride'],
    [true, 'ok'],
  ])(
    'with anotherVehicle %s, when the first is moved onto it, gives %s',
    async (anotherVehicle, expected) => {
      const server = await setUpPreorder();
      const scheduledFor = TOMORROW + HOUR;
      await bookRide(server, { bookingId: 'second', scheduledFor, anotherVehicle });
      expect(await changeRide(server, { scheduledFor })).toBe(expected);
    },
  );

  test('that arrives together with its duplicate takes no hold', async () => {
    const server = await setUpPreorder();
    const book = bookingId =>
      outcomeOf(bookRide(server, { bookingId, scheduledFor: TOMORROW + HOUR }));
    expect((await Promise.all([book('a'), book('b')])).sort()).toEqual(['duplicate_ride', 'ok']);
    expect(server.bank.holds()).toHaveLength(2);
  });
});

describe('the confirmation mail', () => {
  test('promises no driver, and has a calendar file', async () => {
    const server = await setUpPreorder();
    await server.runJobs();
    const [mail] = listMails(server, 'rider');
    expect(mail.text).toContain('No driver is promised yet');
    expect(mail.attachments[0].content).toContain('DTSTART:20270202T090000Z');
  });

  test('is sent again with a new time', async () => {
    const server = await setUpPreorder();
    await server.runJobs();
    await changeRide(server, { scheduledFor: TOMORROW + HOUR });
    await server.runJobs();
    const [, mail] = listMails(server, 'rider');
    expect(mail.attachments[0].content).toContain('DTSTART:20270202T100000Z');
  });
});

describe('the operator', () => {
  test('is mailed 12 hours before an unreserved ride', async () => {
    const server = await setUpPreorder();
    await server.advance(12 * HOUR - 1);
    expect(listOperatorSubjects(server)).toEqual([]);
    await server.advance(1);
    expect(listOperatorSubjects(server)).toEqual([expect.stringContaining('Unreserved')]);
  });

  test('is mailed about a reserved ride only once it is released', async () => {
    const server = await setUpPreorder();
    await reserveRide(server);
    await server.advance(20 * HOUR);
    expect(listOperatorSubjects(server)).toEqual([]);
    await server.call('driver', 'releaseRide', { bookingId: 'ride' });
    await server.runJobs();
    expect(listOperatorSubjects(server)).toEqual([expect.stringContaining('Unreserved')]);
  });

  test('is mailed when a pre-order ends with no driver', async () => {
    const server = await setUpPreorder();
    server.now = TOMORROW - 15 * MINUTE;
    await server.runJobs();
    server.now += 3 * MINUTE;
    await server.runJobs();
    expect(listOperatorSubjects(server).at(-1)).toContain('ended with no driver');
  });
});

test.each([
  [30 * MINUTE, 'searching', 'open'],
  [30 * MINUTE + 1, 'no_driver', 'released'],
])('%i ms past its time, after an outage, a pre-order is %s', async (lateMs, state, holdState) => {
  const server = await setUpPreorder();
  server.now = TOMORROW + lateMs;
  await sendPosition(server, 'driver', north(500));
  await server.runJobs();
  expect((await server.booking('ride')).state).toBe(state);
  expect(server.bank.states()).toEqual([holdState]);
});

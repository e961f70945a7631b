import { describe, expect, it } from 'vitest';
import { formats } from '@domain/shared/format';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import { getJobId } from '../../../functions/jobs/job';
import { runJob } from '../../../functions/jobs/runner';
import { addCard, outcomeOf, rideAt, testServer, type TestServer } from '../harness';

const UNPAID_RECEIPT = 'Receipt 1: Taxi, 1 Feb 2027 (unpaid) – Fjordvei';
const PAID_RECEIPT = 'Receipt 1: Taxi, 1 Feb 2027 – Fjordvei';
const UNPAID_NOTICE = 'A trip is unpaid – Fjordvei';

/** A completed ride whose jobs have not run yet. */
async function completeRide(declineCount: number) {
  const server = await testServer();
  const { finalOre } = await rideAt(server, 'completed');
  await addCard(server, 'rider', 'spare', '1111');
  server.bank.plan('capture', ...Array(declineCount).fill('decline'));
  return { server, finalOre, total: formats.en.money(finalOre) };
}

async function createPaymentDue() {
  const ride = await completeRide(4);
  await ride.server.advance(5 * MINUTE);
  return ride;
}

const listSubjects = ({ mails }: TestServer) => mails.map(({ subject }) => subject);
const payWithSpareCard = (server: TestServer) =>
  server.call('rider', 'payWithCard', { bookingId: 'ride', paymentMethodId: 'spare' });

describe('a receipt', () => {
  it('waits for the capture when its own jobs run first', async () => {
    const { server } = await completeRide(0);
    for (const kind of ['issueReceipt', 'mailReceipt'] as const) {
      await server.run(services => runJob(services, getJobId({ kind, bookingId: 'ride' })));
    }
    await server.runJobs();
    expect(listSubjects(server)).toEqual([PAID_RECEIPT]);
  });

  it('says at once that a failed capture is unpaid, and names the card', async () => {
    const { server, total } = await completeRide(1);
    await server.runJobs();
    expect(server.mails[0].text).toContain(`Unpaid: ${total}\nCard: Visa •• 4242`);
    expect(server.mails[0].text).not.toContain('Paid with');
  });

  it('is sent again when a retry of the capture succeeds', async () => {
    const { server } = await completeRide(2);
    await server.advance(DAY);
    expect(listSubjects(server)).toEqual([UNPAID_RECEIPT, PAID_RECEIPT]);
  });

  it('is sent again when the rider pays, and names the card that paid', async () => {
    const { server, total } = await createPaymentDue();
    await payWithSpareCard(server);
    await server.advance(DAY);
    expect(listSubjects(server)).toEqual([UNPAID_RECEIPT, UNPAID_NOTICE, PAID_RECEIPT]);
    expect(server.mails[2].text).toContain(`Paid with Visa •• 1111: ${total}`);
    expect((await server.booking('ride')).card).toEqual({ brand: 'Visa', last4: '1111' });
  });

  it('that is resent after a waiver claims neither a payment nor a debt', async () => {
    const { server, total } = await createPaymentDue();
    await server.operatorWrites('operatorRequests/one', { action: 'waive', bookingId: 'ride' });
    await server.call('rider', 'resendReceipt', { bookingId: 'ride' });
    await server.runJobs();
    expect(server.mails[2].text).toContain(`Waived: ${total}`);
    expect(server.mails[2].text).not.toMatch(/paid/i);
  });
});

it('tells the rider which trip is unpaid, by notice and by mail', async () => {
  const { server, total } = await createPaymentDue();
  const expected = `Taxi, Aker Brygge – Grefsen, 1 Feb 2027, 10:00. ${total} is left to pay.`;
  expect(await server.all('users/rider/notices')).toContainEqual(
    expect.objectContaining({ event: 'payment_due', body: expect.stringContaining(expected) }),
  );
  expect(server.mails[1].text).toContain(expected);
});

describe('payWithCard', () => {
  it('has captured by the time that it answers paid', async () => {
    const { server, finalOre } = await createPaymentDue();
    expect(await payWithSpareCard(server)).toEqual({ paymentStatus: 'paid' });
    expect(server.bank.capturedOre()).toBe(finalOre);
  });

  it('refuses a declined capture, frees its hold and never charges it later', async () => {
    const { server, finalOre } = await createPaymentDue();
    server.bank.plan('capture', 'decline');
    expect(await outcomeOf(payWithSpareCard(server))).toBe('card_declined');
    await server.advance(DAY);

    expect(server.bank.states()).toEqual(['released', 'released']);
    expect(await server.booking('ride')).toMatchObject({ paymentStatus: 'due', dueOre: finalOre });
    expect(listSubjects(server)).toEqual([UNPAID_RECEIPT, UNPAID_NOTICE]);
  });

  it('can be tried again straight after a declined capture', async () => {
    const { server } = await createPaymentDue();
    server.bank.plan('capture', 'decline');
    await outcomeOf(payWithSpareCard(server));
    expect(await payWithSpareCard(server)).toEqual({ paymentStatus: 'paid' });
  });

  it('answers settling when the capture is not answered', async () => {
    const { server } = await createPaymentDue();
    server.bank.plan('capture', 'timeout_after');
    expect(await payWithSpareCard(server)).toEqual({ paymentStatus: 'settling' });
  });

  it.each(['approve', 'timeout_before', 'timeout_after', 'crash'] as const)(
    'holds and charges once when it is repeated after a capture that ended in %s',
    async outcome => {
      const { server, finalOre } = await createPaymentDue();
      server.bank.plan('capture', outcome);
      await outcomeOf(payWithSpareCard(server));
      expect(await payWithSpareCard(server)).toEqual({ paymentStatus: 'paid' });
      await server.advance(HOUR);
      expect(server.bank.states()).toEqual(['released', 'captured']);
      expect(server.bank.capturedOre()).toBe(finalOre);
    },
  );

  it('is finished by the holds job after a crash', async () => {
    const { server } = await createPaymentDue();
    server.bank.plan('capture', 'crash');
    await outcomeOf(payWithSpareCard(server));
    await server.advance(MINUTE);
    expect((await server.booking('ride')).paymentStatus).toBe('paid');
  });
});

import { hasEnded, hasJustEnded } from '@domain/booking/booking';
import { errorCodeOf } from '@domain/errors';
import type { Job } from '@domain/jobs';
import { findBooking } from '../bookings/store';
import type { BookingEffect } from '../core/module';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { addHolds } from './addHolds';
import { abandon } from './attempts';
import { readRecords, saveLedger, type Records } from './bills';
import { capture, release, trace } from './holdCalls';
import { holdsIn, holdsJob, shouldRetry, type Bill } from './ledger';
import { askForCard, cancelIfCardless, cardDeadline, renewHolds } from './renewal';
import { chargeableOre, findNextCapture, shares, getPaymentStatus } from './settlement';

interface Step {
  /** A step is tried at most once in a run of the job. */
  name: string;
  notBefore?: number;
  run(): Promise<unknown>;
}

function* cleanUpSteps(services: Services, { ledger }: Records): Generator<Step> {
  for (const attempt of ledger.attempts) {
    if (attempt.outcome === 'open') {
      const run = () => abandon(services, ledger, attempt, 'payment_timeout');
      yield { name: 'give up', notBefore: attempt.giveUpAt, run };
      continue;
    }
    for (const hold of attempt.holds.filter(({ status }) => status === 'asked')) {
      yield { name: `trace ${hold.key}`, run: () => trace(services, ledger, attempt, hold) };
    }
  }
  for (const hold of holdsIn(ledger, 'spare')) {
    yield { name: `release ${hold.key}`, run: () => release(services, ledger, hold) };
  }
}

function* renewalSteps(services: Services, { booking, ledger }: Bill): Generator<Step> {
  const { id } = booking;
  if (ledger.renewAt !== null && booking.paymentStatus === 'held') {
    yield shouldRetry(ledger, 'renew')
      ? { name: 'renew', notBefore: ledger.renewAt, run: () => renewHolds(services, id) }
      : { name: 'ask for a card', run: () => askForCard(services, id) };
  }
  const deadline = cardDeadline(booking);
  if (deadline !== null) {
    const run = () =>
      transact(services, async context => {
        const current = await findBooking(context, id);
        if (current) cancelIfCardless(context, current);
      });
    yield { name: 'cancel', notBefore: deadline, run };
  }
}

async function chargeRest(services: Services, bookingId: string): Promise<void> {
  await addHolds(services, {
    bookingId,
    intent: { kind: 'rest' },
    reserve(_context, booking, ledger) {
      const amountOre = chargeableOre({ booking, ledger });
      return amountOre > 0 ? { cover: [{ purpose: 'rest', amountOre }] } : null;
    },
  });
}

function* settlingSteps(services: Services, bill: Bill): Generator<Step> {
  const { booking, ledger } = bill;
  for (const { hold } of shares(bill).filter(({ amountOre }) => amountOre === 0)) {
    yield { name: `release ${hold.key}`, run: () => release(services, ledger, hold) };
  }

  const next = findNextCapture(bill);
  if (next) {
    yield { name: `capture ${next.hold.key}`, run: () => capture(services, ledger, next) };
  } else if (chargeableOre(bill) > 0) {
    yield { name: 'charge the rest', run: () => chargeRest(services, booking.id) };
  }

  if (getPaymentStatus(bill).paymentStatus !== booking.paymentStatus) {
    const run = () =>
      transact(services, async context =>
        saveLedger(context, await readRecords(context, booking.id)),
      );
    yield { name: 'update the payment status', run };
  }
}

function* stepsFor(services: Services, { booking, ledger }: Records): Generator<Step> {
  yield* cleanUpSteps(services, { booking, ledger });
  if (!booking) return;
  yield* (hasEnded(booking) ? settlingSteps : renewalSteps)(services, { booking, ledger });
}

/**
 * The one job that brings a booking's holds in line with its state. It works from what is stored,
 * a step at a time, so it can be cut short anywhere. A step that fails does not hold up the others.
 */
export async function reconcileHolds(
  services: Services,
  { bookingId }: Job<'holds'>,
): Promise<number | void> {
  const tried = new Set<string>();
  const failures: unknown[] = [];

  for (;;) {
    const records = await readRecords(services, bookingId);
    const now = services.clock.now();
    const steps = [...stepsFor(services, records)];
    const step = steps.find(({ name, notBefore = now }) => notBefore <= now && !tried.has(name));
    if (!step) {
      if (failures.length > 0) throw failures[0];
      if (steps.length > 0) return Math.min(...steps.map(({ notBefore = now }) => notBefore));
      return;
    }

    tried.add(step.name);
    await step.run().catch((error: unknown) => {
      // A declined authorisation is an answer, which the ledger now holds.
      if (!errorCodeOf(error).endsWith('_declined')) failures.push(error);
    });
  }
}

export const enqueueSettlement: BookingEffect = (context, before, after) => {
  if (hasJustEnded(before, after)) enqueue(context, holdsJob(after.id));
};

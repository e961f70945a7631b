import { errorCodeOf } from '@domain/errors';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { authorise } from './attempts';
import { readRecords, saveLedger } from './bills';
import {
  holdsIn,
  isSettlementHold,
  MAX_TRIES,
  type Attempt,
  type Hold,
  type Ledger,
} from './ledger';
import { cardVendor } from '../core/paymentService';
import type { Share } from './settlement';

function note(
  services: Services,
  ledger: Ledger,
  hold: Hold,
  changes: Partial<Hold>,
): Promise<void> {
  return transact(services, async context => {
    const records = await readRecords(context, ledger.bookingId);
    const stored = holdsIn(records.ledger, hold.status).find(({ key }) => key === hold.key);
    if (!stored) return;
    Object.assign(stored, changes);
    saveLedger(context, records);
  });
}

/** Repeats an authorisation that went unanswered, to learn whether there is a hold to release. */
export async function trace(
  services: Services,
  ledger: Ledger,
  attempt: Attempt,
  hold: Hold,
): Promise<void> {
  const holdId = await authorise(services, ledger, attempt, hold);
  await note(services, ledger, hold, holdId ? { status: 'spare', holdId } : { status: 'declined' });
}

export async function release(services: Services, ledger: Ledger, hold: Hold): Promise<void> {
  await cardVendor(services).release({ key: `${hold.key}:release`, holdId: hold.holdId });
  await note(services, ledger, hold, { status: 'released' });
}

export async function capture(
  services: Services,
  ledger: Ledger,
  { hold, amountOre }: Share,
): Promise<void> {
  const key = `${hold.key}:capture:${hold.declinedCaptures}`;
  try {
    await cardVendor(services).capture({ key, holdId: hold.holdId, amountOre });
  } catch (error) {
    const declinedCaptures = hold.declinedCaptures + Number(errorCodeOf(error) === 'card_declined');
    // A rider who settles is told of a decline at once, so that hold must not be charged later.
    const maxDeclines = isSettlementHold(ledger, hold) ? 1 : MAX_TRIES;
    await note(services, ledger, hold, {
      status: declinedCaptures < maxDeclines ? 'held' : 'spare',
      failedCaptures: hold.failedCaptures + 1,
      declinedCaptures,
    });
    throw new Error(`Hold ${hold.holdId} was not captured.`, { cause: error });
  }
  await note(services, ledger, hold, { status: 'captured', capturedOre: amountOre });
}

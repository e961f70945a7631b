import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError, errorCodeOf } from '@domain/errors';
import { calculateDepositOre } from '@domain/rental/deposit';
import { getPeriod } from '@domain/rental/period';
import { validateNewPeriod } from '@domain/rental/terms';
import { requireOwnedBooking } from '../bookings/store';
import { retryOnConflict } from '../core/conflicts';
import type { Caller } from '../core/module';
import { hashRequest } from '../core/requestHash';
import type { Services } from '../core/services';
import type { TransactionContext } from '../core/transact';
import { addHolds } from '../payments/addHolds';
import type { ChosenCard } from '../payments/cards';
import { fullCover, type Cover } from '../payments/ledger';
import { applyAllocation, type Allocation } from './allocation';
import { getCurrentCancelFeeOre } from './cancel';
import { planWithinLimit, readPlanInputs } from './riderLimit';
import { buildTerms, type Terms } from './store';

type Request = CommandRequest<'changeRental'>;
/** `change` adds what the holds lack, and `rebook` replaces them all. */
type HoldStrategy = 'change' | 'rebook';

function buildRequestedTerms(rental: Rental, request: Request): Terms {
  const {
    start = rental.scheduledFor,
    hours = rental.rentalHours,
    quantity = rental.quantity,
  } = request;
  return buildTerms(rental.tariff, { start, hours, quantity });
}

function applyRequest(rental: Rental, request: Request): Rental {
  return { ...rental, ...buildRequestedTerms(rental, request) };
}

function hasSameTerms(a: Rental, b: Rental): boolean {
  return (
    a.scheduledFor === b.scheduledFor &&
    a.rentalHours === b.rentalHours &&
    a.quantity === b.quantity
  );
}

/** Without `seenDepositOre`, the rider has agreed to no more than the deposit that is held. */
function checkSeenAmounts(rental: Rental, request: Request): void {
  const changed = applyRequest(rental, request);
  const depositOre = calculateDepositOre(changed);
  const seenDepositOre =
    request.seenDepositOre ?? Math.min(depositOre, calculateDepositOre(rental));
  if (changed.quoteOre !== request.seenPriceOre || depositOre !== seenDepositOre) {
    throw new CommandError('price_changed', changed.quoteOre);
  }
}

async function planChange(
  context: TransactionContext,
  rental: Rental,
  request: Request,
): Promise<{ allocation: Allocation; card: ChosenCard }> {
  if (rental.state !== 'confirmed') throw new CommandError('wrong_state');
  const terms = buildRequestedTerms(rental, request);
  if (terms.quantity > 1 && rental.serviceCode !== 'bike_rental')
    throw new CommandError('invalid_input');
  const inputs = await readPlanInputs(context, rental);
  const period = getPeriod({ ...rental, ...terms });
  const problem = validateNewPeriod(rental, period, inputs.pool.station, context.now);
  if (problem) throw new CommandError(problem);
  checkSeenAmounts(rental, request);

  return planWithinLimit(context, inputs, rental, {
    ...terms,
    delay: period.start === rental.scheduledFor ? rental.delay : null,
    isWithdrawn: false,
  });
}

/** An amount of 0 or less is not asked of the card. */
function listAddedCover(rental: Rental, changed: Rental): Cover[] {
  return [
    { purpose: 'price', amountOre: changed.quoteOre - rental.quoteOre },
    { purpose: 'deposit', amountOre: calculateDepositOre(changed) - calculateDepositOre(rental) },
  ];
}

/**
 * Plans the change before the card is asked, and again in the transaction that exchanges the slots.
 * Nothing is reserved in between, so whatever fails leaves the rental as it was.
 */
async function tryChange(
  services: Services,
  request: Request,
  strategy: HoldStrategy,
): Promise<void> {
  await retryOnConflict('time_taken', () =>
    addHolds<Rental>(services, {
      bookingId: request.bookingId,
      intent: { kind: strategy, requestHash: hashRequest(request) },
      async reserve(context, rental) {
        const changed = applyRequest(rental, request);
        if (rental.state === 'confirmed' && hasSameTerms(rental, changed)) return null;
        const { card } = await planChange(context, rental, request);
        const cover = strategy === 'rebook' ? fullCover(changed) : listAddedCover(rental, changed);
        return { cover, card };
      },
      async promote(context, rental) {
        const keepsCancelFee = (await getCurrentCancelFeeOre(context, rental)) > 0;
        const { allocation } = await planChange(context, rental, request);
        const changes = { ...allocation.changes, keepsCancelFee };
        return applyAllocation(context, { ...allocation, changes });
      },
    }),
  );
}

export async function changeRental(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<null> {
  const rental = await requireOwnedBooking(services, caller, 'rider', request.bookingId, 'rental');
  const { quantity, quoteOre } = buildRequestedTerms(rental, request);
  const canKeepHolds = quantity === rental.quantity && quoteOre >= rental.quoteOre;
  const isCovered = quantity <= rental.quantity && quoteOre <= rental.quoteOre;
  try {
    await tryChange(services, request, canKeepHolds ? 'change' : 'rebook');
  } catch (error) {
    // A card with no room for smaller holds beside the old ones keeps the old ones.
    if (!isCovered || !errorCodeOf(error).endsWith('_declined')) throw error;
    await tryChange(services, request, 'change');
  }
  return null;
}

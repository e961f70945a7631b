import type { Rating } from '@domain/account/rating';
import type { Receipt } from '@domain/account/receipt';
import { getBookingReference } from '@domain/account/reference';
import type { Booking, Ride } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import { formats } from '@domain/shared/format';
import { startOfDay } from '@domain/shared/time';
import type { EmailContent, Row } from '../mail/compose';

export const MAX_LOW_STARS = 2;
/** Mail apps cut a long mail short. */
const MAX_LISTED_ROWS = 50;

const { money, distance, date } = formats.en;

export interface DayRecords {
  day: string;
  /** The bookings that ended on `day`. */
  ended: Booking[];
  receipts: Receipt[];
  /** Every booking with a payment due now, whenever it ended. */
  unpaid: Booking[];
  lowRatings: { rating: Rating; booking: Booking }[];
}

function hasFailed({ state, cancelReason }: Booking): boolean {
  return state === 'no_driver' || state === 'cancelled_by_driver' || cancelReason === 'card_failed';
}

function hasRaisedFare(booking: Booking): booking is Ride {
  const { kind, state, finalOre, quoteOre } = booking;
  return kind === 'ride' && state === 'completed' && (finalOre ?? 0) > quoteOre;
}

function buildBookingRow(booking: Booking, ...details: (string | null | undefined)[]): Row {
  const parts = [serviceName(booking.serviceCode, 'en'), ...details];
  return { label: getBookingReference(booking), value: parts.filter(Boolean).join(', ') };
}

function formatCode(code: string | null | undefined): string | undefined {
  return code?.replaceAll('_', ' ');
}

function buildFailureRow(booking: Booking): Row {
  const { pickup, driver, state, cancelReason } = booking;
  const cause = cancelReason ? `cancelled (${formatCode(cancelReason)})` : formatCode(state);
  return buildBookingRow(booking, pickup.municipality, driver?.name, cause);
}

function buildRaisedFareRow(ride: Ride): Row {
  const { driver, quoteOre, finalOre, estDistanceM, fareChange } = ride;
  return buildBookingRow(
    ride,
    driver?.name,
    `${money(quoteOre)} to ${money(finalOre ?? 0)}`,
    fareChange && `${distance(estDistanceM)} to ${distance(fareChange.distanceM)}`,
    formatCode(fareChange?.detourReason),
  );
}

/** A table that starts with its title and `summary`, which by default is the number of rows. */
function buildSection(title: string, rows: Row[], summary = String(rows.length)): Row[] {
  const omittedCount = rows.length - MAX_LISTED_ROWS;
  return [
    { label: title, value: summary, strong: true },
    ...rows.slice(0, MAX_LISTED_ROWS),
    ...(omittedCount > 0 ? [{ label: 'Not listed', value: String(omittedCount) }] : []),
  ];
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function buildSummaryContent({
  day,
  ended,
  receipts,
  unpaid,
  lowRatings,
}: DayRecords): EmailContent {
  const heading = `Daily summary, ${date(startOfDay(day))}`;
  const completed = ended.filter(({ state }) => state === 'completed');
  const rideCount = completed.filter(({ kind }) => kind === 'ride').length;
  const failed = ended.filter(hasFailed);
  const unpaidRows = unpaid
    .toSorted((a, b) => b.createdAt - a.createdAt)
    .map(booking =>
      buildBookingRow(booking, date(booking.endedAt ?? booking.createdAt), money(booking.dueOre)),
    );
  const ratingRows = lowRatings.map(({ rating: { stars, comment }, booking }) =>
    buildBookingRow(booking, booking.driver?.name, `${stars} of 5`, comment && `“${comment}”`),
  );

  return {
    language: 'en',
    subject: heading,
    heading,
    blocks: [
      [
        { label: 'Completed rides', value: String(rideCount) },
        { label: 'Completed rentals', value: String(completed.length - rideCount) },
        {
          label: 'Cancelled or missed by riders',
          value: String(ended.length - completed.length - failed.length),
        },
        { label: 'Receipts', value: String(receipts.length) },
        {
          label: 'Total',
          value: money(sum(receipts.map(({ totalOre }) => totalOre))),
          strong: true,
        },
        { label: 'Of which VAT', value: money(sum(receipts.map(({ vatOre }) => vatOre))) },
      ],
      buildSection('Failed bookings', failed.map(buildFailureRow)),
      buildSection('Raised fares', ended.filter(hasRaisedFare).map(buildRaisedFareRow)),
      buildSection('Unpaid now', unpaidRows, money(sum(unpaid.map(({ dueOre }) => dueOre)))),
      buildSection('Low ratings', ratingRows),
    ],
  };
}

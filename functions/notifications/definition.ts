import type { Booking, Party } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import type { NoticeRequest } from '@domain/jobs/notice';
import { formatRentalVehicles } from '@domain/rental/names';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';

/** Texts omit the rider's name, since a host's notice can outlive the rider's account. */
export interface NoticeFacts {
  booking: Booking;
  /** Who reads the notice. */
  party: Party;
  language: Language;
  /** Such as "Taxi, Aker Brygge, 8 Jan 2027, 14:30". */
  summary: string;
  service: string;
  driver: string;
  vehicle: string;
  amount: string;
}

export type Recipient = Omit<NoticeRequest, 'event'>;

/** `if_scheduled`: nobody watches the app for a booking made ahead. `only`: not in the app. */
type MailPolicy = 'if_scheduled' | 'always' | 'only';

export interface NoticeDefinition {
  /** Who is told of this change. Without it, the notice is sent only by `enqueueNotice`. */
  getRecipients?(before: Booking, after: Booking): Recipient[];
  /** False once the news would mislead, since a job can run late. */
  isCurrent(booking: Booking, now: number): boolean;
  mail?: MailPolicy | Record<Party, MailPolicy>;
  /** Attaches the booking to the mail as a calendar file. */
  calendar?: boolean;
  text: Record<Language, (facts: NoticeFacts) => [title: string, body: string]>;
}

export type NoticeDefinitions<Events extends readonly string[]> = Record<
  Events[number],
  NoticeDefinition
>;

/** A `getRecipients` that tells `party` when `condition` becomes true. */
export function notifyWhen(
  party: Party,
  condition: (booking: Booking) => boolean,
): (before: Booking, after: Booking) => Recipient[] {
  return (before, after) => (condition(after) && !condition(before) ? [{ party }] : []);
}

function describeVehicle(booking: Booking): string {
  if (booking.kind === 'rental') return formatRentalVehicles(booking);
  return booking.vehicle ? `${booking.vehicle.model}, ${booking.vehicle.plateOrName}` : '';
}

export function buildFacts(booking: Booking, party: Party, language: Language): NoticeFacts {
  const { serviceCode, pickup, scheduledFor } = booking;
  const format = formats[language];
  const service = serviceName(serviceCode, language);
  const when = scheduledFor === null ? [] : [format.dateTime(scheduledFor)];
  return {
    booking,
    party,
    language,
    service,
    summary: [service, pickup.label, ...when].join(', '),
    driver: booking.driver?.name ?? '',
    vehicle: describeVehicle(booking),
    amount: format.money(booking.finalOre ?? booking.quoteOre),
  };
}

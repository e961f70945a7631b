import type { Booking } from '@domain/booking/booking';
import type { CancelReason } from '@domain/booking/cancellation';
import { isOnWater } from '@domain/booking/fleet';
import type { Language } from '@domain/shared/language';
import type { NoticeDefinition, NoticeFacts, Recipient } from './definition';

const CREW = {
  en: { driver: 'The driver', skipper: 'The skipper', host: 'The host' },
  nb: { driver: 'Sjåføren', skipper: 'Skipperen', host: 'Verten' },
};

/** Who cancelled and why, as the rider reads it. */
const RIDER_CAUSES: Record<Language, (crew: string) => Record<CancelReason, string>> = {
  en: crew => ({
    rider_absent: `${crew} waited at the pickup, could not find you, and cancelled.`,
    vehicle_problem: `${crew} cancelled because of a technical fault.`,
    conditions: `${crew} cancelled because of the weather or conditions.`,
    other: `${crew} had to cancel for another reason.`,
    driver_silent: `${crew} stopped responding, so we cancelled.`,
    no_show: `${crew} cancelled because you did not show up.`,
    not_collected: 'We cancelled because the rental ran out before it was handed over.',
    card_failed: 'We could not reserve the price on your card.',
    operator: 'We had to cancel this booking.',
    unknown: 'The booking was cancelled.',
  }),
  nb: crew => ({
    rider_absent: `${crew} ventet på hentestedet, fant deg ikke og avlyste.`,
    vehicle_problem: `${crew} avlyste på grunn av en teknisk feil.`,
    conditions: `${crew} avlyste på grunn av vær eller forhold.`,
    other: `${crew} måtte avlyse av en annen grunn.`,
    driver_silent: `${crew} sluttet å svare, så vi avlyste.`,
    no_show: `${crew} avlyste fordi du ikke møtte.`,
    not_collected: 'Vi avlyste fordi leietiden gikk ut uten at noe ble levert ut.',
    card_failed: 'Vi fikk ikke reservert beløpet på kortet.',
    operator: 'Vi måtte avlyse denne bestillingen.',
    unknown: 'Bestillingen ble avlyst.',
  }),
};

/** The same, as the driver or host reads it. `rider` is for a cancellation with no reason. */
const DRIVER_CAUSES: Record<Language, Partial<Record<CancelReason | 'rider', string>>> = {
  en: {
    rider: 'The customer cancelled.',
    card_failed: 'We cancelled because the customer’s payment failed.',
    driver_silent: 'We cancelled because your position stopped arriving.',
    operator: 'The operator cancelled.',
  },
  nb: {
    rider: 'Kunden avbestilte.',
    card_failed: 'Vi avlyste fordi kundens betaling ikke gikk gjennom.',
    driver_silent: 'Vi avlyste fordi vi ikke lenger fikk posisjonen din.',
    operator: 'Operatøren avlyste.',
  },
};

/** Whoever cancelled is not told. */
function getRecipients(before: Booking, after: Booking): Recipient[] {
  const { state, cancelReason, driverId } = after;
  const isCancelled = state === 'cancelled_by_rider' || state === 'cancelled_by_driver';
  if (!isCancelled || state === before.state) return [];
  const recipients: Recipient[] = [];
  if (cancelReason !== null) recipients.push({ party: 'rider' });
  if (driverId && (cancelReason ?? 'rider') in DRIVER_CAUSES.en)
    recipients.push({ party: 'driver' });
  return recipients;
}

function describeCause({ booking, party, language }: NoticeFacts): string | undefined {
  const { kind, serviceCode, cancelReason } = booking;
  if (party === 'driver') return DRIVER_CAUSES[language][cancelReason ?? 'rider'];
  const rideCrew = isOnWater(serviceCode) ? 'skipper' : 'driver';
  const crew = CREW[language][kind === 'rental' ? 'host' : rideCrew];
  return RIDER_CAUSES[language](crew)[cancelReason ?? 'unknown'];
}

function describeConsequences({ booking, party, language, amount }: NoticeFacts): string[] {
  if (party === 'driver') return [];
  const { free, fee, replacing } = {
    en: {
      free: 'You have not been charged.',
      fee: `The fee is ${amount}.`,
      replacing: 'We are finding you another.',
    },
    nb: {
      free: 'Du er ikke belastet.',
      fee: `Gebyret er ${amount}.`,
      replacing: 'Vi leter etter en annen til deg.',
    },
  }[language];
  const replacementStatus = booking.kind === 'ride' ? booking.replacement?.status : undefined;
  const isReplaced = replacementStatus === 'pending' || replacementStatus === 'booked';
  return [...(isReplaced ? [replacing] : []), booking.finalOre ? fee : free];
}

function describeCancellation(facts: NoticeFacts): string {
  const sentences = [`${facts.summary}.`, describeCause(facts), ...describeConsequences(facts)];
  return sentences.filter(Boolean).join(' ');
}

export const cancellationNotice: NoticeDefinition = {
  getRecipients,
  isCurrent: () => true,
  mail: { rider: 'always', driver: 'if_scheduled' },
  text: {
    en: facts => ['Booking cancelled', describeCancellation(facts)],
    nb: facts => ['Bestillingen er avlyst', describeCancellation(facts)],
  },
};

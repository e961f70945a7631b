import type { Ride } from './booking';
import type { FareLine } from './fare';
import type { ServiceCode } from './fleet';
import { ROUTE_CHANGE_PERCENT } from '../ride/finalFare';
import { formats, type Format } from '../shared/format';
import type { Language } from '../shared/language';

// The app and the receipt mail describe a booking in the same words.

const SERVICES: Record<ServiceCode, Record<Language, string>> = {
  taxi: { en: 'Taxi', nb: 'Taxi' },
  limo: { en: 'Limo', nb: 'Limo' },
  boat: { en: 'Boat', nb: 'Båt' },
  yacht: { en: 'Yacht', nb: 'Yacht' },
  boat_rental: { en: 'Boat rental', nb: 'Båtleie' },
  yacht_rental: { en: 'Yacht rental', nb: 'Yachtleie' },
  bike_rental: { en: 'Bike rental', nb: 'Sykkelleie' },
};

const FARE_LINES: Record<FareLine['kind'], Record<Language, string>> = {
  base: { en: 'Base fare', nb: 'Startpris' },
  distance: { en: 'Distance', nb: 'Avstand' },
  time: { en: 'Time', nb: 'Tid' },
  minimum: { en: 'Up to minimum fare', nb: 'Opp til minstepris' },
  rounding: { en: 'Rounding', nb: 'Avrunding' },
  cancellation_fee: { en: 'Cancellation fee', nb: 'Gebyr for avbestilling' },
  hours: { en: 'Rental', nb: 'Leie' },
  late_hours: { en: 'Late return', nb: 'Sen levering' },
  deposit_kept: { en: 'Kept from deposit', nb: 'Trukket fra depositum' },
  unknown: { en: 'Other', nb: 'Annet' },
};

export function serviceName(code: ServiceCode, language: Language): string {
  return SERVICES[code][language];
}

/** To the metre, with no more decimals than that takes. */
function formatExactDistance(distanceM: number, format: Format): string {
  if (distanceM < 1000) return `${distanceM} m`;
  const decimalCount = [100, 10, 1].findIndex(stepM => distanceM % stepM === 0) + 1;
  return `${format.number(distanceM / 1000, decimalCount)} km`;
}

function formatExactDuration(durationS: number): string {
  const [minutes, seconds] = [Math.floor(durationS / 60), durationS % 60];
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** A ride's quantities are not rounded, so that the tariff applied to them gives the line's amount. */
export function fareLineLabel(
  { kind, quantity, vehicleCount }: FareLine,
  language: Language,
): string {
  const label = FARE_LINES[kind][language];
  const format = formats[language];
  if (quantity === undefined || kind === 'unknown') return label;
  if (kind === 'distance') return `${label}, ${formatExactDistance(quantity, format)}`;
  if (kind === 'time') return `${label}, ${formatExactDuration(quantity)}`;
  const multiplier = vehicleCount ? `${vehicleCount} × ` : '';
  return `${label}, ${multiplier}${format.duration(quantity * 3600)}`;
}

/** Why a ride's final fare is not its quote, or null when it is. */
export function fareChangeText(
  { fareChange, estDistanceM, quoteOre }: Pick<Ride, 'fareChange' | 'estDistanceM' | 'quoteOre'>,
  language: Language,
): string | null {
  if (!fareChange) return null;
  const { reason, distanceM, detourReason = 'unknown' } = fareChange;
  const format = formats[language];
  const quote = format.money(quoteOre);
  const [actual, planned] = [distanceM, estDistanceM].map(format.distance);
  const isLonger = reason === 'longer';

  const texts = {
    en: {
      lowest_price: `The trip came to less than the quote of ${quote}, so you pay the lower price.`,
      unknown: `The quote of ${quote} was recalculated.`,
      route: `The route was over ${ROUTE_CHANGE_PERCENT}% ${isLonger ? 'longer' : 'shorter'} than planned (${actual}, not ${planned}), so the quote of ${quote} was recalculated.`,
      rider_request: 'The driver reported that you asked for the longer route.',
      diversion: 'The driver reported a diversion: the usual way was closed.',
    },
    nb: {
      lowest_price: `Turen ble billigere enn tilbudet på ${quote}, så du betaler den laveste prisen.`,
      unknown: `Tilbudet på ${quote} er regnet om.`,
      route: `Ruten ble over ${ROUTE_CHANGE_PERCENT} % ${isLonger ? 'lengre' : 'kortere'} enn planlagt (${actual}, ikke ${planned}), så tilbudet på ${quote} er regnet om.`,
      rider_request: 'Sjåføren oppga at du ba om den lengre ruten.',
      diversion: 'Sjåføren oppga omkjøring: den vanlige veien var stengt.',
    },
  }[language];
  if (reason === 'lowest_price' || reason === 'unknown') return texts[reason];
  return detourReason === 'unknown' ? texts.route : `${texts.route} ${texts[detourReason]}`;
}

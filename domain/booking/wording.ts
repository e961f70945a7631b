import type { Ride } from './booking';
import type { FareLine } from './fare';
import type { ServiceCode } from './fleet';
import { formats } from '../shared/format';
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

export function fareLineLabel({ kind, quantity }: FareLine, language: Language): string {
  const label = FARE_LINES[kind][language];
  const format = formats[language];
  if (quantity === undefined || kind === 'unknown') return label;
  if (kind === 'distance') return `${label}, ${format.distance(quantity)}`;
  return `${label}, ${format.duration(kind === 'time' ? quantity : quantity * 3600)}`;
}

/** Why a ride's final fare is not its quote, or null when it is. */
export function fareChangeText(
  { fareChange, estDistanceM, quoteOre }: Pick<Ride, 'fareChange' | 'estDistanceM' | 'quoteOre'>,
  language: Language,
): string | null {
  if (!fareChange) return null;
  const format = formats[language];
  const quote = format.money(quoteOre);
  const [actual, planned] = [fareChange.distanceM, estDistanceM].map(format.distance);
  const longer = fareChange.reason === 'longer';

  const texts =
    fareChange.reason === 'lowest_price'
      ? {
          en: `The trip came to less than the quote of ${quote}, so you pay the lower price.`,
          nb: `Turen ble billigere enn tilbudet på ${quote}, så du betaler den laveste prisen.`,
        }
      : {
          en: `The route was over 20% ${longer ? 'longer' : 'shorter'} than planned (${actual}, not ${planned}), so the quote of ${quote} was recalculated.`,
          nb: `Ruten ble over 20 % ${longer ? 'lengre' : 'kortere'} enn planlagt (${actual}, ikke ${planned}), så tilbudet på ${quote} er regnet om.`,
        };
  return texts[language];
}

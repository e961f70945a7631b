import { isOnWater } from '@domain/booking/fleet';
import type { Receipt } from '@domain/account/receipt';
import type { Booking } from '@domain/booking/booking';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';
import { translateColour } from '@domain/booking/vehicleColours';
import { fareChangeText, fareLineLabel, serviceName } from '@domain/booking/wording';
import type { EmailContent, Row } from '../mail/compose';

const en = {
  receipt: 'Receipt',
  thanks: 'Thank you for travelling with Fjordvei.',
  cancelled: 'This booking was cancelled, and a fee applies.',
  service: 'Service',
  from: 'From',
  to: 'To',
  station: 'Station',
  start: 'Start',
  end: 'End',
  cancelledAt: 'Cancelled',
  driver: 'Driver',
  skipper: 'Skipper',
  host: 'Host',
  vehicle: 'Vehicle',
  vessel: 'Vessel',
  total: 'Total',
  vat: 'Of which VAT',
  depositKept: 'The host’s reason for keeping part of the deposit',
  issued: 'Issued',
  customer: 'Customer',
  seller: 'Seller',
  address: 'Address',
  organisationNumber: 'Organisation number',
};

const WORDS: Record<Language, typeof en> = {
  en,
  nb: {
    receipt: 'Kvittering',
    thanks: 'Takk for at du reiste med Fjordvei.',
    cancelled: 'Bestillingen ble avbestilt, og det påløper et gebyr.',
    service: 'Tjeneste',
    from: 'Fra',
    to: 'Til',
    station: 'Utleiested',
    start: 'Start',
    end: 'Slutt',
    cancelledAt: 'Avbestilt',
    driver: 'Sjåfør',
    skipper: 'Skipper',
    host: 'Vert',
    vehicle: 'Kjøretøy',
    vessel: 'Fartøy',
    total: 'Totalt',
    vat: 'Herav mva.',
    depositKept: 'Vertens grunn til å holde igjen av depositumet',
    issued: 'Utstedt',
    customer: 'Kunde',
    seller: 'Selger',
    address: 'Adresse',
    organisationNumber: 'Org.nr.',
  },
};

/** A row for each fact that is known, in the order given. */
function rowsOf(facts: Partial<Record<keyof typeof en, string | null>>, language: Language): Row[] {
  return Object.entries(facts).flatMap(([word, value]) =>
    value ? { label: WORDS[language][word as keyof typeof en], value } : [],
  );
}

function tripRows(booking: Booking, language: Language): Row[] {
  const { vehicle, driver, pickup, tariff } = booking;
  const when = (instant?: number | null): string | null =>
    instant ? formats[language].dateTime(instant) : null;
  const isRide = booking.kind === 'ride';
  const crew = isOnWater(tariff.code) ? 'skipper' : 'driver';
  const colour = vehicle && translateColour(vehicle.colour, language);
  const route = isRide
    ? { from: pickup.label, to: booking.dropoff.label, start: when(booking.startedAt) }
    : { station: pickup.label, start: when(booking.scheduledFor) };

  return rowsOf(
    {
      service: serviceName(booking.serviceCode, language),
      ...route,
      [booking.state === 'completed' ? 'end' : 'cancelledAt']: when(booking.endedAt),
      [isRide ? crew : 'host']: driver?.name,
      [isOnWater(tariff.code) ? 'vessel' : 'vehicle']:
        vehicle && [vehicle.plateOrName, vehicle.model, colour].filter(Boolean).join(', '),
    },
    language,
  );
}

function fareRows({ lines, totalOre, vatOre, vatPercent }: Receipt, language: Language): Row[] {
  const { money, number } = formats[language];
  const words = WORDS[language];
  const percent = number(vatPercent, Number.isInteger(vatPercent) ? 0 : 2);
  return [
    ...lines.map(line => ({ label: fareLineLabel(line, language), value: money(line.amountOre) })),
    { label: words.total, value: money(totalOre), strong: true },
    { label: `${words.vat} ${percent}%`, value: money(vatOre) },
  ];
}

function explanation(booking: Booking, language: Language): string | null {
  if (booking.kind === 'ride') return fareChangeText(booking, language);
  return booking.depositKept && `${WORDS[language].depositKept}: ${booking.depositKept.reason}`;
}

export function receiptLetter(
  receipt: Receipt,
  booking: Booking,
  language: Language,
): EmailContent {
  const words = WORDS[language];
  const heading = `${words.receipt} ${receipt.number}`;
  const issued = formats[language].date(receipt.issuedAt);
  const { name: seller, address, organisationNumber } = receipt.seller;
  return {
    language,
    subject: `${heading}: ${serviceName(booking.serviceCode, language)}, ${issued}`,
    heading,
    blocks: [
      booking.state === 'completed' ? words.thanks : words.cancelled,
      tripRows(booking, language),
      fareRows(receipt, language),
      explanation(booking, language),
      rowsOf(
        { issued, customer: booking.rider.name, seller, address, organisationNumber },
        language,
      ),
    ].filter(block => block !== null),
  };
}

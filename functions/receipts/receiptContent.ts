import { formatCard } from '@domain/account/card';
import type { Receipt } from '@domain/account/receipt';
import type { Booking } from '@domain/booking/booking';
import { fareChangeText, fareLineLabel, serviceName } from '@domain/booking/wording';
import { calculateReleasedDepositOre } from '@domain/rental/deposit';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';
import type { EmailContent, Row } from '../mail/compose';
import { buildTripRows } from './tripRows';

/** Where a booking's money stands when its receipt is mailed. A null card is no longer known. */
export interface PaymentSummary {
  payments: { card: Booking['card']; amountOre: number }[];
  unpaidOre: number;
  /** The card that has not paid `unpaidOre`. */
  bookingCard: Booking['card'];
  waivedOre: number;
  isDepositHeld: boolean;
}

const en = {
  receipt: 'Receipt',
  thanks: 'Thank you for travelling with Fjordvei.',
  cancelled: 'This booking was cancelled, and a fee applies.',
  replacement: 'This ride replaced one that its driver cancelled, which cost you nothing.',
  total: 'Total',
  vat: 'Of which VAT',
  paidWith: 'Paid with',
  anyCard: 'card',
  card: 'Card',
  unpaid: 'Unpaid',
  waived: 'Waived',
  retrying:
    'We have not been able to charge your card yet, and are trying again. You get this receipt again once it is paid.',
  due: 'Settle the unpaid amount under Trips in the app. You get this receipt again once it is paid.',
  depositReleased: 'Deposit released',
  depositReleasing: 'Deposit being released',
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
    replacement: 'Denne turen erstattet en som sjåføren avlyste, og som ikke kostet deg noe.',
    total: 'Totalt',
    vat: 'Herav mva.',
    paidWith: 'Betalt med',
    anyCard: 'kort',
    card: 'Kort',
    unpaid: 'Ikke betalt',
    waived: 'Ettergitt',
    retrying:
      'Vi har ikke fått trukket kortet ennå, og prøver igjen. Du får kvitteringen på nytt når den er betalt.',
    due: 'Gjør opp det som gjenstår, under Turer i appen. Du får kvitteringen på nytt når den er betalt.',
    depositReleased: 'Frigitt depositum',
    depositReleasing: 'Depositum som frigis',
    depositKept: 'Vertens grunn til å holde igjen av depositumet',
    issued: 'Utstedt',
    customer: 'Kunde',
    seller: 'Selger',
    address: 'Adresse',
    organisationNumber: 'Org.nr.',
  },
};

function buildFareRows(
  { lines, totalOre, vatOre, vatPercent }: Receipt,
  language: Language,
): Row[] {
  const { money, number } = formats[language];
  const words = WORDS[language];
  const percent = number(vatPercent, Number.isInteger(vatPercent) ? 0 : 2);
  return [
    ...lines.map(line => ({ label: fareLineLabel(line, language), value: money(line.amountOre) })),
    { label: words.total, value: money(totalOre), strong: true },
    { label: `${words.vat} ${percent}%`, value: money(vatOre) },
  ];
}

function buildPaymentRows(booking: Booking, payment: PaymentSummary, language: Language): Row[] {
  const { money } = formats[language];
  const words = WORDS[language];
  const { unpaidOre, bookingCard, waivedOre, isDepositHeld } = payment;
  const rows = payment.payments.map(({ card, amountOre }): Row => ({
    label: `${words.paidWith} ${card ? formatCard(card) : words.anyCard}`,
    value: money(amountOre),
  }));
  if (unpaidOre > 0) {
    rows.push({ label: words.unpaid, value: money(unpaidOre), strong: true });
    if (bookingCard) rows.push({ label: words.card, value: formatCard(bookingCard) });
  }
  if (waivedOre > 0) rows.push({ label: words.waived, value: money(waivedOre) });

  const releasedOre = booking.kind === 'rental' ? calculateReleasedDepositOre(booking) : 0;
  if (releasedOre > 0) {
    const label = isDepositHeld ? words.depositReleasing : words.depositReleased;
    rows.push({ label, value: money(releasedOre) });
  }
  return rows;
}

function listExplanations(booking: Booking, language: Language): (string | null)[] {
  const words = WORDS[language];
  if (booking.kind === 'rental') {
    return [booking.depositKept && `${words.depositKept}: ${booking.depositKept.reason}`];
  }
  return [fareChangeText(booking, language), booking.replacesBookingId && words.replacement];
}

export function buildReceiptContent(
  receipt: Receipt,
  booking: Booking,
  payment: PaymentSummary,
  language: Language,
): EmailContent {
  const words = WORDS[language];
  const heading = `${words.receipt} ${receipt.number}`;
  const issued = formats[language].date(receipt.issuedAt);
  const subject = `${heading}: ${serviceName(booking.serviceCode, language)}, ${issued}`;
  const isUnpaid = payment.unpaidOre > 0;
  const nextStep = booking.paymentStatus === 'due' ? words.due : words.retrying;
  return {
    language,
    subject: isUnpaid ? `${subject} (${words.unpaid.toLowerCase()})` : subject,
    heading,
    blocks: [
      booking.state === 'completed' ? words.thanks : words.cancelled,
      buildTripRows(booking, language),
      buildFareRows(receipt, language),
      ...listExplanations(booking, language),
      buildPaymentRows(booking, payment, language),
      isUnpaid ? nextStep : null,
      [
        { label: words.issued, value: issued },
        { label: words.customer, value: booking.rider.name },
        { label: words.seller, value: receipt.seller.name },
        { label: words.address, value: receipt.seller.address },
        { label: words.organisationNumber, value: receipt.seller.organisationNumber },
      ],
    ].filter(block => block !== null),
  };
}

import type { Receipt } from '@domain/account/receipt';
import { paymentMethodSchema, type User } from '@domain/account/user';
import type { Booking } from '@domain/booking/booking';
import type { Services } from '../core/services';
import { composeMail } from '../mail/compose';
import { holdsIn, listCardPayments, type Bill } from '../payments/ledger';
import { getUnpaidOre } from '../payments/settlement';
import { buildReceiptContent, type PaymentSummary } from './receiptContent';

export type ReceiptRecipient = Pick<User, 'name' | 'receiptEmail' | 'language'>;

/** Format version 1 stored only the card's id. */
async function findCard(
  { db }: Services,
  { card, paymentMethodId }: Pick<Booking, 'card' | 'paymentMethodId'>,
): Promise<Booking['card']> {
  if (card) return card;
  const document = await db.doc(`paymentMethods/${paymentMethodId}`).get();
  return document.exists ? paymentMethodSchema.parse(document.data()) : null;
}

async function summarizePayment(services: Services, bill: Bill): Promise<PaymentSummary> {
  const { booking, ledger } = bill;
  const payments = await Promise.all(
    listCardPayments(ledger).map(async payment => ({
      card: await findCard(services, payment),
      amountOre: payment.amountOre,
    })),
  );
  const paidOre = payments.reduce((sum, { amountOre }) => sum + amountOre, 0);
  return {
    payments,
    unpaidOre: getUnpaidOre(bill),
    bookingCard: await findCard(services, booking),
    waivedOre: ledger.waived ? (booking.finalOre ?? 0) - paidOre : 0,
    isDepositHeld: holdsIn(ledger, 'held').some(({ purpose }) => purpose === 'deposit'),
  };
}

/** Mails the receipt, with its payment as `bill` has it. */
export async function sendReceipt(
  services: Services,
  receipt: Receipt,
  bill: Bill,
  { name, receiptEmail, language }: ReceiptRecipient,
): Promise<void> {
  const payment = await summarizePayment(services, bill);
  const content = buildReceiptContent(receipt, bill.booking, payment, language);
  await services.mailer.send(composeMail({ name, address: receiptEmail }, content));
}

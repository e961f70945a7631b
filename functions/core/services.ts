import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Seller } from '@domain/account/receipt';
import type { Geo } from '@geo/types';
import type { Mailer } from '../mail/mailer';
import type { PushSender } from '../notifications/pushSender';
import type { PaymentService } from '../payments/paymentService';
import type { Subject } from './subject';

export interface Clock {
  now(): number;
}

export interface JobWaker {
  /** Has the job run at its due time. A wake-up may be lost, early or repeated. */
  wake(jobId: string, dueAt: number): Promise<void>;
}

export interface Log {
  warn(message: string, ...details: unknown[]): void;
  error(message: string, ...details: unknown[]): void;
}

/** What an entry point hands in. */
export interface Providers {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  payments: PaymentService | null;
  mailer: Mailer;
  push: PushSender | null;
  waker: JobWaker;
  /** Loads the geodata on first use. */
  geo(): Geo;
  seller: Seller;
  log: Log;
}

/** What every handler is given. */
export interface Services extends Providers {
  /** Lets shared code reach each subject's jobs and hooks without importing them. */
  subjects: readonly Subject[];
}

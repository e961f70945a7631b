import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Seller } from '@domain/account/receipt';
import type { Geo } from '@geo/types';
import type { Mailer } from './mailer';
import type { PushSender } from './pushSender';
import type { PaymentService } from './paymentService';
import type { Registry } from './module';

export interface Clock {
  now(): number;
}

export interface JobScheduler {
  /** Has the job run at its due time. A wake-up may be lost, early or repeated. */
  wake(jobId: string, dueAt: number): Promise<void>;
}

export interface Log {
  info(message: string, ...details: unknown[]): void;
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
  scheduler: JobScheduler;
  /** Loads the geodata on first use. */
  geo(): Geo;
  seller: Seller;
  /** Where reports and alerts go. Null when the operator has named no address. */
  operatorEmail: string | null;
  log: Log;
}

/** What every handler is given. */
export interface Services extends Providers {
  /** Lets shared code reach each feature's handlers and effects without importing them. */
  registry: Registry;
  /** Set for a command with `checkRevoked`. `transact` commits only once it has resolved. */
  sessionCheck?: Promise<void>;
}

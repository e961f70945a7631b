import type { Booking } from '@domain/booking/booking';
import type { CommandName, CommandRequest, CommandResult } from '@domain/commands';
import type { Job, JobKind } from '@domain/jobs';
import type { Services } from './services';
import type { WriteContext } from './transact';

export interface Caller {
  uid: string;
  email: string | null;
  emailVerified: boolean;
  /** When the user last gave their credentials, by Firebase Authentication's clock. */
  signedInAt: number;
}

/** All that is known of someone who is not signed in. */
export interface Visitor {
  ip: string;
}

type Run<Name extends CommandName, Who> = (
  services: Services,
  who: Who,
  request: CommandRequest<Name>,
) => Promise<CommandResult<Name>>;

interface CommandOptions {
  /** Calls a minute from one user, when that is not the default of 60. */
  perMinute?: number;
  /** A step of signing up, which runs before the email is verified. */
  allowUnverified?: boolean;
  /**
   * Refuses a session revoked since its token was issued. For commands that add or charge a card.
   * The check runs concurrently with the handler, whose first side effect must be a `transact`.
   */
  checkRevoked?: boolean;
}

export type CommandHandler<Name extends CommandName> = CommandOptions &
  ({ public?: false; run: Run<Name, Caller> } | { public: true; run: Run<Name, Visitor> });

/**
 * May run twice, early or late, so it acts on what it reads. It resolves to the time of its next
 * run, if any, and rejects to be retried. `tries` is 1 on the first try.
 */
export type JobHandler<Kind extends JobKind> = (
  services: Services,
  job: Job<Kind> & { tries: number },
) => Promise<number | void>;

export interface JobDefinition<Kind extends JobKind> {
  run: JobHandler<Kind>;
  /** How long a crashed run delays the next, when that is not `DEFAULT_LEASE_MS`. */
  leaseMs?: number;
}

/** Runs after any write to a document. Events repeat and come out of order: read it afresh. */
export interface Trigger {
  collection: string;
  run(services: Services, id: string): Promise<void>;
}

/** Runs in the transaction that changes a booking. */
export type BookingEffect = (context: WriteContext, before: Booking, after: Booking) => void;

/** Frees what was reserved for card holds that were not obtained. */
export type BookingRollback = (context: WriteContext, booking: Booking) => void;

/** What one feature contributes to the server. */
export interface ServerModule {
  commands?: { [Name in CommandName]?: CommandHandler<Name> };
  jobs?: { [Kind in JobKind]?: JobDefinition<Kind> };
  /** By the name of the function to deploy. */
  triggers?: Record<string, Trigger>;
  /** Run before each sweep, so about once a minute. They enqueue work that no command causes. */
  periodicTasks?: readonly ((services: Services) => Promise<void>)[];
  rollbacks?: readonly BookingRollback[];
}

/** Every module's contributions together. */
export interface Registry extends Required<ServerModule> {
  effects: readonly BookingEffect[];
}

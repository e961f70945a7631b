import type { Booking } from '@domain/booking/booking';
import type { CommandName, CommandRequest, CommandResult } from '@domain/commands';
import type { JobHandler } from '../jobs/job';
import type { Services } from './services';
import type { Work } from './transact';

export interface Caller {
  uid: string;
  email: string | null;
  emailVerified: boolean;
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

interface Needs {
  /** It loads the geodata, and gets the memory for that. */
  geo?: boolean;
  /** Calls a minute from one user, when that is not the default of 60. */
  perMinute?: number;
}

export type CommandHandler<Name extends CommandName> = Needs &
  ({ public?: false; run: Run<Name, Caller> } | { public: true; run: Run<Name, Visitor> });

export type CommandHandlers<Names extends CommandName> = { [Name in Names]: CommandHandler<Name> };

/** Runs after any write to a document. Events repeat and come out of order: read it afresh. */
export interface Trigger {
  collection: string;
  run(services: Services, id: string): Promise<void>;
}

/** One part of the server. Its hooks run inside a transaction, and may write but not read. */
export interface Subject<Names extends CommandName = never> {
  commands: CommandHandlers<Names>;
  jobs: Record<string, JobHandler>;
  /** By the name of the function to deploy. */
  triggers?: Record<string, Trigger>;
  /** Follows every change to a booking. */
  afterChange?(work: Work, before: Booking, after: Booking): void;
  /** Undoes what was reserved for holds that were not obtained. A `requested` booking then goes. */
  afterAbandon?(work: Work, booking: Booking): void;
}

import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { SAMPLE_SELLER } from '../../../dev/functions/standIns';
import type { Booking } from '@domain/booking/booking';
import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import { errorCodeOf, CommandError } from '@domain/errors';
import { findBooking } from '../../../functions/bookings/store';
import { createCommandRouter } from '../../../functions/core/commandRouter';
import { isSessionRevoked } from '../../../functions/core/logins';
import type { Providers, Services } from '../../../functions/core/services';
import type { Caller } from '../../../functions/core/module';
import { getJobCollection } from '../../../functions/jobs/job';
import { runJob } from '../../../functions/jobs/runner';
import type { Mail } from '../../../functions/core/mailer';
import type { Push } from '../../../functions/core/pushSender';
import { registry } from '../../../functions/registry';
import { Bank } from './bank';
import { flatGeo } from './flatGeo';

/** Monday 1 February 2027, 10:00 in Norway. */
export const START = Date.UTC(2027, 1, 1, 9);

/** The real handlers in this process, on an empty project of the emulator, with a clock that stands still. */
export class TestServer {
  readonly projectId = `demo-${randomUUID().slice(0, 8)}`;
  private readonly app = initializeApp({ projectId: this.projectId }, this.projectId);
  readonly db = getFirestore(this.app);
  readonly auth = getAuth(this.app);
  /** Set it to move the clock without running any job. */
  now = START;
  geo = flatGeo();
  readonly bank = new Bank();
  readonly mails: Mail[] = [];
  readonly pushes: (Push & { tokens: string[] })[] = [];
  /** Wake-ups are only noted. Jobs run in `runJobs` and `advance`. */
  readonly wakeUps: { jobId: string; dueAt: number }[] = [];
  readonly logged: string[] = [];
  private readonly routeCommand = createCommandRouter();

  constructor(readonly overrides: Partial<Providers> = {}) {}

  /** One run of a function. If the bank has it crash, this rejects with `unreachable`. */
  run<Result>(work: (services: Services) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const die = () => new Promise<never>(() => reject(new CommandError('unreachable')));
      work(this.services(die)).then(resolve, reject);
    });
  }

  /** `who` is a uid, a caller in full, or null for someone signed out. A uid needs no login. */
  async call<Name extends CommandName>(
    who: string | Caller | null,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>> {
    const caller =
      typeof who === 'string'
        ? { uid: who, email: `${who}@example.com`, emailVerified: true, signedInAt: Date.now() }
        : who;
    const body = JSON.stringify({ name, input });
    const { result } = await this.run(services =>
      this.routeCommand(services, {
        caller,
        isSessionRevoked: async () =>
          typeof who !== 'string' && isSessionRevoked(services, caller!),
        ip: '127.0.0.1',
        data: JSON.parse(body),
        bytes: body.length,
      }),
    );
    return result as CommandResult<Name>;
  }

  /** Writes a document as the operator would in the console (null deletes), and runs its triggers. */
  async operatorWrites(path: string, data: object | null): Promise<void> {
    const ref = this.db.doc(path);
    await (data ? ref.set(data, { merge: true }) : ref.delete());
    for (const { collection, run } of Object.values(registry.triggers)) {
      if (collection === ref.parent.path) await this.run(services => run(services, ref.id));
    }
  }

  /** Runs jobs one by one until none is due. */
  runJobs(): Promise<void> {
    return this.advance(0);
  }

  /** Lets time pass, running each job at its due time. */
  async advance(ms: number): Promise<void> {
    const until = this.now + ms;
    for (;;) {
      const due = getJobCollection(this.db).where('dueAt', '<=', until).orderBy('dueAt');
      const jobs = (await due.get()).docs
        .map(job => ({
          id: job.id,
          runAt: Math.max(job.get('dueAt'), job.get('leasedUntil') ?? 0),
        }))
        .filter(({ runAt }) => runAt <= until);
      if (!jobs[0]) break;
      this.now = Math.max(this.now, jobs[0].runAt);
      for (const { id } of jobs.filter(({ runAt }) => runAt <= this.now)) {
        await this.run(services => runJob(services, id)).catch(error => {
          if (errorCodeOf(error) !== 'unreachable') throw error;
        });
      }
    }
    this.now = until;
  }

  async booking<Kind extends Booking['kind']>(
    id: string,
    kind?: Kind,
  ): Promise<Extract<Booking, { kind: Kind }>> {
    const booking = await findBooking(this, id, kind);
    if (!booking) throw new Error(`There is no booking ${id}.`);
    return booking;
  }

  /** Every document of a collection. */
  async all<Data = Record<string, unknown>>(path: string): Promise<Data[]> {
    return (await this.db.collection(path).get()).docs.map(document => document.data() as Data);
  }

  async close(): Promise<void> {
    await this.db.terminate();
    await deleteApp(this.app);
  }

  private services(die: () => Promise<never>): Services {
    return {
      registry,
      operatorEmail: 'operator@example.com',
      db: this.db,
      auth: this.auth,
      seller: SAMPLE_SELLER,
      clock: { now: () => this.now },
      geo: () => this.geo,
      payments: this.bank.service(die),
      mailer: { send: async mail => void this.mails.push(mail) },
      scheduler: { wake: async (jobId, dueAt) => void this.wakeUps.push({ jobId, dueAt }) },
      push: {
        send: async (tokens, push) => {
          this.pushes.push({ ...push, tokens });
          return { expiredTokens: [] };
        },
      },
      log: {
        info: () => {},
        warn: (...parts) => void this.logged.push(parts.join(' ')),
        error: (message, ...causes) => {
          this.logged.push(message);
          if (causes.length > 0) console.error(message, ...causes);
        },
      },
      ...this.overrides,
    };
  }
}

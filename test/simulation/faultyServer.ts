import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { PaymentOutcome } from '../../dev/functions/documents';
import type { Booking } from '@domain/booking/booking';
import { errorCodeOf, CommandError } from '@domain/errors';
import { overlaps, type Span } from '@domain/rental/period';
import { MINUTE, SECOND } from '@domain/shared/time';
import type { Services } from '../../functions/core/services';
import type { BookingEffect } from '../../functions/core/module';
import { getJobCollection } from '../../functions/jobs/job';
import { runJob, sweep } from '../../functions/jobs/runner';
import { cardVendor, type PaymentService } from '../../functions/core/paymentService';
import { TestServer } from '../server/harness/server';
import { chance, pick, roll, weighted } from './dice';
import { ReadLocks } from './readLocks';
import { createStreetGeo } from './streetGeo';
import { Timeline } from './timeline';

/** On each side of every commit and outside call. */
const CRASH_SHARE = 0.008;
const TIME_OUTS = ['timeout_before', 'timeout_after'] as const;

/** Carries out a commit or an outside call, unless the function dies just before or just after. */
type Step = <Result>(name: string, effect: () => Promise<Result>) => Promise<Result>;

/**
 * In the emulator, a query can lose its lock on a whole collection. The SDK retries a transaction
 * that production has ended, but does not know the emulator's wording.
 */
function rethrowAsInProduction(error: Error): never {
  const isClosed = error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** The test server in a world where functions die, queues lose work and vendors fail. */
export class FaultyServer extends TestServer {
  override geo = createStreetGeo();
  readonly timeline = new Timeline(this);
  /** How often each fault, and each turn of a story, came about. */
  readonly tally = new Map<string, number>();
  /** Every committed version of each booking, as a listener would have seen them. */
  readonly history = new Map<string, Booking[]>();
  /** What the server logged as an error. No fault of the simulation is a reason for one. */
  readonly errors: string[] = [];
  /** No job is woken or swept in this time. */
  outage: Span = { from: 0, until: 0 };

  private readonly uncommitted = new WeakMap<object, Booking[]>();
  private readonly readLocks = new ReadLocks();
  private readonly badSpells = new Map<string, PaymentOutcome[]>();
  private readonly bounces = new Map<string, number>();
  private readonly sweeps = new Set<number>();

  count(event: string): void {
    this.tally.set(event, (this.tally.get(event) ?? 0) + 1);
  }

  override run<Result>(work: (services: Services) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const step = this.mortalSteps(() => reject(new CommandError('unreachable')));
      super.run(sound => work(this.withFaults(sound, step))).then(resolve, reject);
    });
  }

  private mortalSteps(onDeath: () => void): Step {
    const begun: Promise<unknown>[] = [];
    let dead = false;
    const survive = async (moment: string): Promise<void> => {
      if (!dead && chance(CRASH_SHARE)) {
        dead = true;
        this.count(`fault: crash ${moment}`);
        this.sweepAfter(this.now);
        void Promise.allSettled(begun).then(onDeath);
      }
      // A dead function runs no `catch` or `finally`, so it must hang and not throw.
      if (dead) await new Promise(() => {});
    };
    return async (name, effect) => {
      await survive(`before ${name}`);
      const outcome = effect();
      begun.push(outcome);
      return outcome.finally(() => survive(`after ${name}`));
    };
  }

  private withFaults(sound: Services, step: Step): Services {
    const recordVersion: BookingEffect = ({ tx }, _before, after) =>
      this.uncommitted.get(tx)?.push(after);
    const runTransaction: Firestore['runTransaction'] = change =>
      step('a commit', async () => {
        if (chance(0.02)) await this.tryInVain(change);
        return this.commit(change);
      });

    return {
      ...sound,
      registry: { ...sound.registry, effects: [...sound.registry.effects, recordVersion] },
      db: new Proxy(this.db, {
        get: (db, key) => (key === 'runTransaction' ? runTransaction : Reflect.get(db, key)),
      }),
      payments: this.moodyBank(cardVendor(sound), step),
      scheduler: {
        wake: (id, dueAt) => step('a wake-up', async () => this.queueWakeUp(id, dueAt)),
      },
      mailer: {
        send: mail =>
          step('a mail', async () => {
            if (this.isBounced(mail.to.address + mail.subject)) throw new Error('Mail failed.');
            await sound.mailer.send(mail);
          }),
      },
      log: {
        info: () => {},
        warn: () => {},
        error: (...parts) => void this.errors.push(parts.join(' ')),
      },
    };
  }

  private async commit<Result>(change: (tx: Transaction) => Promise<Result>): Promise<Result> {
    let versions: Booking[] = [];
    let unlock = () => {};
    const result = await this.db
      .runTransaction(tx => {
        unlock();
        unlock = this.readLocks.guard(tx);
        this.uncommitted.set(tx, (versions = []));
        return change(tx).catch(rethrowAsInProduction);
      })
      .finally(() => unlock());
    for (const booking of versions) {
      this.history.set(booking.id, [...(this.history.get(booking.id) ?? []), booking]);
    }
    return result;
  }

  /** A try that loses to another transaction, and must leave no trace in the next. */
  private async tryInVain(change: (tx: Transaction) => Promise<unknown>): Promise<void> {
    this.count('fault: transaction retried');
    const lose = () => Promise.reject(new Error('Aborted.'));
    await Promise.allSettled([this.commit(tx => change(tx).then(lose))]);
  }

  private moodyBank(bank: PaymentService, step: Step): PaymentService {
    const ask = (action, call, outcome: PaymentOutcome) =>
      step('a card call', () => {
        if (outcome !== 'approve') this.count(`fault: ${action} ${outcome}`);
        this.bank.plan(action, outcome);
        return bank[action](call);
      });
    const usual = (decline: number) =>
      weighted({ approve: 88, timeout_before: 3, timeout_after: 3, decline });
    return {
      ...bank,
      authorise: call => {
        // The job that watches an attempt gets no wake-up.
        this.sweepAfter(this.now + MINUTE);
        return ask('authorise', call, usual(8));
      },
      capture: call => ask('capture', call, this.badSpellOf(call.holdId).shift() ?? usual(3)),
      release: call => ask('release', call, usual(0)),
    };
  }

  /** Some holds fail to be captured so many times in a row that the payment falls due. */
  private badSpellOf(holdId: string): PaymentOutcome[] {
    const spell =
      this.badSpells.get(holdId) ??
      {
        none: [],
        refusing: Array<PaymentOutcome>(6).fill('decline'),
        silent: Array.from({ length: 6 }, () => pick(TIME_OUTS)),
      }[weighted({ none: 88, refusing: 6, silent: 6 })];
    this.badSpells.set(holdId, spell);
    return spell;
  }

  private isBounced(mail: string): boolean {
    const left = this.bounces.get(mail) ?? (chance(0.25) ? roll(1, 5) : 0);
    this.bounces.set(mail, left - 1);
    if (left > 0) this.count('fault: mail failed');
    return left > 0;
  }

  private queueWakeUp(id: string, dueAt: number): void {
    const fate = weighted({ prompt: 80, lost: 6, late: 6, early: 2, repeated: 6 });
    const delays = {
      prompt: [0],
      lost: [],
      late: [roll(15, 300) * SECOND],
      early: [-20 * SECOND],
      repeated: [0, roll(0, 9) * 15 * SECOND],
    }[fate];
    if (fate !== 'prompt') this.count(`fault: wake-up ${fate}`);
    if (!delays.includes(0)) this.sweepAfter(dueAt);
    for (const delay of delays) this.runAt(dueAt + delay, services => runJob(services, id));
  }

  /** The sweep runs every minute. Only the runs that can find something are played. */
  private sweepAfter(instant: number): void {
    const minute = Math.ceil(Math.max(instant, this.now) / MINUTE) * MINUTE + 45 * SECOND;
    if (this.sweeps.has(minute)) return;
    this.sweeps.add(minute);
    this.runAt(minute, async services => {
      await sweep(services);
      const [next] = (await getJobCollection(this.db).orderBy('dueAt').limit(1).get()).docs;
      if (next) this.sweepAfter(next.get('dueAt'));
    });
  }

  private runAt(instant: number, work: (services: Services) => Promise<unknown>): void {
    this.timeline.spawn(instant, async () => {
      if (overlaps(this.outage, { from: this.now, until: this.now + 1 })) {
        this.count('fault: job held up by an outage');
        return this.sweepAfter(this.outage.until);
      }
      await this.run(work).catch(error => {
        if (errorCodeOf(error) !== 'unreachable')
          this.errors.push(`A job's runner failed. ${error}`);
      });
    });
  }
}

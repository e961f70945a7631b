import FlatQueue from 'flatqueue';
import { SECOND } from '@domain/shared/time';
import { random, withDice } from './dice';

const TICK_MS = 15 * SECOND;

/**
 * Simulated time. Actors that wake in the same tick run side by side and truly race. The clock moves
 * on when all of them are asleep again.
 */
export class Timeline {
  private readonly sleepers = new FlatQueue<() => void>();
  private awake = 0;
  private tick?: { resolve(): void; reject(error: unknown): void };

  constructor(private readonly clock: { now: number }) {}

  /** Starts an actor, with dice seeded by those of the actor that starts it. */
  spawn(at: number, act: () => Promise<unknown>): void {
    this.awake += 1;
    withDice(String(random()), () => this.until(at).then(act)).then(
      () => this.rest(),
      error => this.tick?.reject(error),
    );
  }

  until(instant: number): Promise<void> {
    if (instant <= this.clock.now) return Promise.resolve();
    return new Promise(wake => {
      this.sleepers.push(wake, Math.ceil(instant / TICK_MS) * TICK_MS);
      this.rest();
    });
  }

  sleep(ms = TICK_MS): Promise<void> {
    return this.until(this.clock.now + ms);
  }

  /** Runs until every actor has finished, or sleeps beyond the horizon. */
  async run(horizon: number): Promise<void> {
    for (;;) {
      if (this.awake > 0)
        await new Promise<void>((resolve, reject) => (this.tick = { resolve, reject }));
      const next = this.sleepers.peekValue();
      if (next === undefined || next > horizon) return;
      this.clock.now = next;
      for (; this.sleepers.peekValue() === next; this.awake++) this.sleepers.pop()?.();
    }
  }

  private rest(): void {
    this.awake -= 1;
    if (this.awake === 0) this.tick?.resolve();
  }
}

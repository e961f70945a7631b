import type { TrackPoint } from '@domain/ride/track';
import { between, distanceM, shifted, type Point } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import { Random } from './random';

const FIX_INTERVAL_S = 2;
/** GPS error is a first-order Gauss-Markov process with this time constant. */
const NOISE_CORRELATION_S = 30;
const DEFAULT_SPEED_M_PER_S = 10;
const SWING_PERIOD_S = 70;
const DRIFT_PERIOD_S = 130;

export interface RecorderOptions {
  seed: number;
  start: Point;
  /** The time of the first fix. */
  startAt?: number;
  /** The standard deviation of the GPS error on each axis. By default, seeded from 5 to 15 m. */
  noiseM?: number;
}

/** The ranges from which each stretch of driving and the halt after it are drawn. */
interface Traffic {
  speedMPerS: [number, number];
  stretchM: [number, number];
  haltS: [number, number];
}

const CITY_TRAFFIC: Traffic = { speedMPerS: [6, 13], stretchM: [200, 1200], haltS: [5, 60] };
const JAM: Traffic = { speedMPerS: [1, 4], stretchM: [10, 80], haltS: [5, 40] };

/** Moves a simulated vehicle, and records what a phone's GPS would report every two seconds. */
export class TrackRecorder {
  readonly track: TrackPoint[] = [];
  /** The vehicle's true position. */
  position: Point;
  /** The distance that the vehicle has really covered. */
  trueDistanceM = 0;
  now: number;

  private readonly random: Random;
  private readonly noiseM: number;
  private errorM: [north: number, east: number];
  private hasSignal = true;

  constructor({ seed, start, startAt = 0, noiseM }: RecorderOptions) {
    this.random = new Random(seed);
    this.noiseM = noiseM ?? this.random.nextUniform(5, 15);
    this.errorM = [this.drawErrorM(), this.drawErrorM()];
    this.position = start;
    this.now = startAt;
    this.recordFix();
  }

  /** Drives or sails through `path` at a constant speed. */
  drive(path: readonly Point[], speedMPerS = DEFAULT_SPEED_M_PER_S): this {
    const remaining = [...path].reverse();
    while (remaining.length > 0) this.moveOneInterval(remaining, speedMPerS);
    return this;
  }

  /** Drives at changing speeds, and halts at traffic lights. */
  driveInTraffic(path: readonly Point[]): this {
    return this.driveAndHalt(path, CITY_TRAFFIC);
  }

  /** Stops and goes at about walking pace. */
  driveInJam(path: readonly Point[]): this {
    return this.driveAndHalt(path, JAM);
  }

  /** Drives with no fixes. */
  driveInTunnel(path: readonly Point[], speedMPerS = DEFAULT_SPEED_M_PER_S): this {
    this.hasSignal = false;
    this.drive(path, speedMPerS);
    this.hasSignal = true;
    return this;
  }

  /** Stands still. On top of the noise, the reported position wanders up to `driftM` away. */
  halt(durationMs: number, driftM = 0): this {
    let direction = this.random.nextUniform(0, 2 * Math.PI);
    return this.standStill(durationMs, elapsedS => {
      direction += 0.1 * this.random.nextGaussian();
      const radiusM = driftM * Math.sin((2 * Math.PI * elapsedS) / DRIFT_PERIOD_S);
      return [radiusM * Math.cos(direction), radiusM * Math.sin(direction)];
    });
  }

  /** Lies at a mooring, and swings `swingM` to each side. */
  moor(durationMs: number, swingM: number): this {
    return this.standStill(durationMs, elapsedS => {
      const phase = (2 * Math.PI * elapsedS) / SWING_PERIOD_S;
      return [(swingM / 4) * Math.sin(2 * phase), swingM * Math.sin(phase)];
    });
  }

  private standStill(durationMs: number, getOffsetM: (elapsedS: number) => [number, number]): this {
    for (let elapsedS = 0; elapsedS * SECOND < durationMs; elapsedS += FIX_INTERVAL_S) {
      this.advanceClock();
      this.recordFix(...getOffsetM(elapsedS));
    }
    return this;
  }

  private driveAndHalt(path: readonly Point[], traffic: Traffic): this {
    const remaining = [...path].reverse();
    while (remaining.length > 0) {
      const speedMPerS = this.random.nextUniform(...traffic.speedMPerS);
      const haltAtM = this.trueDistanceM + this.random.nextUniform(...traffic.stretchM);
      while (remaining.length > 0 && this.trueDistanceM < haltAtM) {
        this.moveOneInterval(remaining, speedMPerS);
      }
      if (remaining.length > 0) this.halt(this.random.nextUniform(...traffic.haltS) * SECOND);
    }
    return this;
  }

  /** `remaining` holds the points ahead, the next one last. Those that are reached are removed. */
  private moveOneInterval(remaining: Point[], speedMPerS: number): void {
    let budgetM = speedMPerS * FIX_INTERVAL_S;
    for (let next = remaining.at(-1); next && budgetM > 0; next = remaining.at(-1)) {
      const toNextM = distanceM(this.position, next);
      const stepM = Math.min(toNextM, budgetM);
      this.position =
        stepM < toNextM ? between(this.position, next, stepM / toNextM) : remaining.pop()!;
      this.trueDistanceM += stepM;
      budgetM -= stepM;
    }
    this.advanceClock();
    this.recordFix();
  }

  private drawErrorM(): number {
    return this.noiseM * this.random.nextGaussian();
  }

  private advanceClock(): void {
    const retained = Math.exp(-FIX_INTERVAL_S / NOISE_CORRELATION_S);
    const updateError = (errorM: number): number =>
      retained * errorM + Math.sqrt(1 - retained ** 2) * this.drawErrorM();
    this.errorM = [updateError(this.errorM[0]), updateError(this.errorM[1])];
    this.now += FIX_INTERVAL_S * SECOND;
  }

  private recordFix(northM = 0, eastM = 0): void {
    if (!this.hasSignal) return;
    const reported = shifted(this.position, this.errorM[0] + northM, this.errorM[1] + eastM);
    this.track.push({ ...reported, at: this.now });
  }
}

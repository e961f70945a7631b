import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded source of random numbers. */
export class Random {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** From `min` up to, but not including, `max`. */
  nextUniform(min = 0, max = 1): number {
    return min + (max - min) * uniformFloat64(this.generator);
  }

  /** Standard normal, by the Box-Muller transform. */
  nextGaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextUniform()));
    return radius * Math.cos(this.nextUniform(0, 2 * Math.PI));
  }
}

import { DRIVEN_PATH_RETENTION_MS } from '@domain/ride/redaction';
import { DAY, MINUTE, SECOND } from '@domain/shared/time';
import { START } from '../server/harness/server';
import { chance, pick, roll, withDice } from './dice';
import { gatherEvidence, type Evidence } from './invariants';
import { rentalStory } from './rentalStory';
import { rideStory } from './rideStory';
import { TARIFFS, Town } from './town';

/** Bookings come in rushes, which makes them contend and spares the run many near-empty ticks. */
const RUSH = { bookings: 50, everyMs: 30 * MINUTE };
/** Whatever has not come to rest by then never will. */
const HORIZON_MS = 8 * DAY + DRIVEN_PATH_RETENTION_MS;

export interface Day {
  evidence: Evidence;
  tally: Map<string, number>;
}

function raisePrice({ server }: Town): Promise<unknown> {
  const { code, kind, ...prices } = pick(Object.values(TARIFFS));
  const field = kind === 'ride' ? 'baseOre' : 'perHourOre';
  return server.db
    .doc(`serviceTypes/${code}`)
    .update({ [field]: prices[field] + roll(1, 20) * 100 });
}

/** Starts every actor, and says when the last rush begins. */
function planDay(town: Town, bookings: number): number {
  let rushAt = START;
  const duringRush = () => rushAt + roll(0, 7) * 15 * SECOND;
  for (let index = 0; index < bookings; index++) {
    rushAt = START + Math.floor(index / RUSH.bookings) * RUSH.everyMs;
    if (index % RUSH.bookings === 0) town.time.spawn(duringRush(), () => raisePrice(town));
    const [kind, story] = chance(0.6)
      ? (['ride', rideStory] as const)
      : (['rental', rentalStory] as const);
    town.time.spawn(duringRush(), () => story(town, `${kind}-${index}`));
  }
  const from = roll(START, rushAt) + 8 * MINUTE;
  town.server.outage = { from, until: from + 40 * MINUTE };
  return rushAt;
}

/** Plays that many bookings to their end, on an empty project of the running emulator. */
export async function simulateDay(seed: number, bookings: number): Promise<Day> {
  const town = new Town(bookings);
  try {
    await withDice(`seed ${seed}`, async () => {
      await town.build();
      await town.time.run(planDay(town, bookings) + HORIZON_MS);
    });
    return { evidence: await gatherEvidence(town), tally: town.server.tally };
  } finally {
    await town.server.close();
  }
}

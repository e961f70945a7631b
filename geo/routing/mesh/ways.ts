export const OVERLAND = ['road', 'trunk', 'motorway'] as const;
/** `open` is travel off the known roads: over water, or on local roads that the base lacks. */
export const WAY_KINDS = ['open', ...OVERLAND, 'bridge', 'tunnel', 'ferry'] as const;
export type WayKind = (typeof WAY_KINDS)[number];

export const isOverland = (kind: WayKind): boolean => OVERLAND.some(known => known === kind);

interface Driving {
  /** Metres driven for each metre of the line, which leaves out the bends. */
  winding: number;
  countryKmh: number;
  townKmh: number;
  /**
   * What a metre counts for when choosing the route. Open ground is dear beyond its low speed,
   * since there may be no road across it at all.
   */
  cost: number;
}

export const DRIVING: Record<WayKind, Driving> = {
  open: { winding: 1.25, countryKmh: 50, townKmh: 27, cost: 1 },
  road: { winding: 1.2, countryKmh: 64, townKmh: 42, cost: 0.45 },
  trunk: { winding: 1.1, countryKmh: 70, townKmh: 48, cost: 0.38 },
  motorway: { winding: 1.05, countryKmh: 95, townKmh: 62, cost: 0.3 },
  bridge: { winding: 1.1, countryKmh: 60, townKmh: 42, cost: 0.4 },
  tunnel: { winding: 1.1, countryKmh: 72, townKmh: 65, cost: 0.38 },
  ferry: { winding: 1, countryKmh: 22, townKmh: 22, cost: 1.1 },
};

/** Queueing, boarding and landing. Long crossings sail seldom, and no timetable is known. */
export const FERRY_WAIT_S = 15 * 60;
/** The wait, as the cost of the trunk road that could be driven meanwhile. */
export const FERRY_WAIT_COST = FERRY_WAIT_S * (DRIVING.trunk.countryKmh / 3.6) * DRIVING.trunk.cost;

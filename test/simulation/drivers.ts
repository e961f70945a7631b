import { MAXI_TAXI } from '../../dev/sample/vehicles';
import type { RideCode } from '@domain/booking/fleet';
import { shifted, type Point } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import { AKER_BRYGGE } from '../server/harness/flatGeo';
import { addDriver, onlineAt, put } from '../server/harness/people';
import { roll } from './dice';
import type { FaultyServer } from './faultyServer';

const CREW: RideCode[] = ['taxi', 'taxi', 'taxi', 'taxi', 'taxi', 'taxi', 'limo', 'boat', 'yacht'];
const MAX_CREWS = 4;
/** As seldom as still counts as a live app. */
const REPORT_EVERY_MS = 45 * SECOND;

export function somewhereInTown(): Point {
  return shifted(AKER_BRYGGE, roll(0, 5000), roll(-2500, 2500));
}

/** The drivers' apps, which report their positions for as long as any ride needs them. */
export class Drivers {
  private readonly online = new Map<string, { at: Point; serviceCode: RideCode }>();
  private hired = 0;
  private liveRides = 0;
  private reporting?: Promise<void>;

  constructor(private readonly server: FaultyServer) {}

  /** Too few for the rush, so that rides contend for them. */
  async hireFor(bookings: number): Promise<void> {
    const crews = Array<RideCode[]>(Math.min(Math.ceil(bookings / 25), MAX_CREWS)).fill(CREW);
    await Promise.all(crews.flat().map(serviceCode => this.hire(serviceCode)));
  }

  /** The driver's phone dies for good, and another driver takes the shift. */
  async silence(driverId: string, serviceCode: RideCode): Promise<void> {
    this.online.delete(driverId);
    await this.hire(serviceCode);
  }

  listOnlineIds(serviceCode: RideCode): string[] {
    return [...this.online].flatMap(([id, driver]) =>
      driver.serviceCode === serviceCode ? id : [],
    );
  }

  async during<Result>(ride: () => Promise<Result>): Promise<Result> {
    this.liveRides += 1;
    await (this.reporting ??= this.report());
    return ride().finally(() => (this.liveRides -= 1));
  }

  private async hire(serviceCode: RideCode): Promise<void> {
    const [id, at] = [`driver-${this.hired++}`, somewhereInTown()];
    const isMaxiTaxi = serviceCode === 'taxi' && this.hired % 3 === 0;
    await addDriver(this.server, id, at, serviceCode);
    if (isMaxiTaxi) await this.server.db.doc(`vehicles/${id}-vehicle`).update(MAXI_TAXI);
    this.online.set(id, { at, serviceCode });
  }

  private report(): Promise<void> {
    const { now, timeline } = this.server;
    timeline.spawn(now + REPORT_EVERY_MS, async () => {
      this.reporting = this.liveRides > 0 ? this.report() : undefined;
      await this.reporting;
    });
    const positions = [...this.online].map(([id, { at, serviceCode }]) => [
      `driverStatus/${id}`,
      onlineAt(id, at, serviceCode, now),
    ]);
    return put(this.server, Object.fromEntries(positions));
  }
}

import { RENTAL_TARIFFS } from '../../dev/sample/rentals';
import { RIDE_TARIFFS } from '../../dev/sample/tariffs';
import type { Booking } from '@domain/booking/booking';
import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import { CommandError, type ErrorCode } from '@domain/errors';
import { RENTAL_CODES } from '@domain/booking/fleet';
import { addCard, addDriver, addRider, put } from '../server/harness/people';
import { QUAY, SKIFF } from '../server/harness/rentals';
import { chance, weighted } from './dice';
import { Drivers } from './drivers';
import { FaultyServer } from './faultyServer';
import type { PlacedBlock } from './rentalInvariants';

/** What the rider was shown or has done, by which the charge is judged afterwards. */
export interface Agreement {
  /** The least and the most that the booking may cost if it is completed. */
  priceOre: [number, number];
  /** The most that it may cost if it ends as the rider's cancellation. */
  feeOre: number;
}

export interface Answer<Name extends CommandName> {
  result?: CommandResult<Name>;
  refusal?: ErrorCode;
  amountOre?: number;
}

export const TARIFFS = { ...RIDE_TARIFFS, ...RENTAL_TARIFFS };

function named(prefix: string, count: number): string[] {
  return Array.from({ length: Math.ceil(count) }, (_, index) => `${prefix}-${index}`);
}

/** The people and vehicles of the day, and their apps' way to the server. */
export class Town {
  readonly server = new FaultyServer();
  readonly time = this.server.timeline;
  readonly drivers = new Drivers(this.server);
  readonly agreements = new Map<string, Agreement>();
  /** Each price of a ride that its rider saw and accepted, at Confirm or for a change. */
  readonly agreedQuotes: { bookingId: string; priceOre: number }[] = [];
  readonly blocks: PlacedBlock[] = [];
  readonly riderIds: string[];
  readonly stationIds: string[];

  constructor(private readonly bookings: number) {
    this.riderIds = named('rider', bookings / 2);
    this.stationIds = named('station', bookings / 40);
  }

  async build(): Promise<void> {
    const { server } = this;
    await put(
      server,
      Object.fromEntries(
        Object.values(TARIFFS).map(tariff => [`serviceTypes/${tariff.code}`, tariff]),
      ),
    );
    await Promise.all([
      ...this.riderIds.flatMap(id => [addRider(server, id), addCard(server, id, `${id}-spare`)]),
      ...this.stationIds.map(id => this.addStation(id)),
      this.drivers.hireFor(this.bookings),
    ]);
  }

  /** The booking as its listeners last saw it. */
  seen<B extends Booking>(id: string): B {
    return this.server.history.get(id)?.at(-1) as B;
  }

  /** Sends a command as an app on a poor line does: now and then twice, and again if it gets no answer. */
  async send<Name extends CommandName>(
    uid: string,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<Answer<Name>> {
    const once = () => this.sendOnce(uid, name, input);
    const way = weighted({ once: 94, 'twice in a row': 5, 'twice at once': 1 });
    if (way !== 'once') this.server.count(`fault: command sent ${way}`);
    if (way === 'twice in a row') await once();
    const [answer] = await Promise.all([once(), way === 'twice at once' && once()]);
    if (answer.refusal !== 'unreachable' || chance(0.25)) return answer;
    await this.time.sleep();
    return this.send(uid, name, input);
  }

  /** For someone who does not give up until the server has answered. */
  async insist<Name extends CommandName>(
    uid: string,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<Answer<Name>> {
    const answer = await this.send(uid, name, input);
    return answer.refusal === 'unreachable' ? this.insist(uid, name, input) : answer;
  }

  /** Firebase delivers a trigger again until it has run to its end. */
  async askOperator(action: 'close' | 'waive', bookingId: string): Promise<void> {
    const path = `operatorRequests/${action}-${bookingId}-${this.server.now}`;
    await this.server.operatorWrites(path, { action, bookingId }).catch(error => {
      if (!(error instanceof CommandError) || error.code !== 'unreachable') throw error;
      return this.askOperator(action, bookingId);
    });
  }

  private async sendOnce<Name extends CommandName>(
    uid: string,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<Answer<Name>> {
    try {
      return { result: await this.server.call(uid, name, input) };
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      if (error.code !== 'unreachable') this.server.count(`refused: ${error.code}`);
      return { refusal: error.code, amountOre: error.amountOre };
    }
  }

  /** Two vehicles of each kind, so that the next renter of an overdue one has a choice. */
  private async addStation(stationId: string): Promise<void> {
    const driverId = `${stationId}-host`;
    const vehicles = RENTAL_CODES.flatMap(serviceCode => {
      const lengthM = serviceCode === 'yacht_rental' ? 12 : SKIFF.lengthM;
      const vehicleCount = serviceCode === 'bike_rental' ? 6 : 2;
      const vehicle = { ...SKIFF, serviceCode, stationId, driverId, lengthM };
      return named(`vehicles/${stationId}-${serviceCode}`, vehicleCount).map(path => [
        path,
        vehicle,
      ]);
    });
    await addDriver(this.server, driverId);
    await put(this.server, {
      [`rentalStations/${stationId}`]: { ...QUAY, serviceCodes: RENTAL_CODES },
      ...Object.fromEntries(vehicles),
    });
  }
}

import { hasEnded, type Ride } from '@domain/booking/booking';
import { RIDE_CODES, type RideCode, type Vehicle } from '@domain/booking/fleet';

export type RideVehicle = Vehicle & { serviceCode: RideCode };

function isForRides(vehicle: Vehicle): vehicle is RideVehicle {
  return RIDE_CODES.some(code => code === vehicle.serviceCode);
}

export function rideVehicles(vehicles: readonly Vehicle[]): RideVehicle[] {
  return vehicles.filter(isForRides).filter(vehicle => vehicle.active);
}

export function isHost({ vehicles }: { vehicles: Vehicle[] | null }): boolean {
  return vehicles !== null && !vehicles.every(isForRides);
}

/** Offline, the first vehicle stands in for a missing choice. Online, nothing does. */
export function chosenVehicle(driver: {
  online: boolean;
  vehicleId: string | null;
  vehicles: Vehicle[] | null;
}): RideVehicle | undefined {
  const usable = rideVehicles(driver.vehicles ?? []);
  return (
    usable.find(({ id }) => id === driver.vehicleId) ?? (driver.online ? undefined : usable[0])
  );
}

/** The live ride. Failing that, the one that was showing, so that the driver learns how it ended. */
export function jobToShow(rides: readonly Ride[], shownId: string | undefined): Ride | null {
  return rides.find(ride => !hasEnded(ride)) ?? rides.find(ride => ride.id === shownId) ?? null;
}

export function liveJob({ job }: { job: Ride | null }): Ride | null {
  return job && !hasEnded(job) ? job : null;
}

/** A host with no ride vehicle has no use for the ride tabs, unless a last job is still shown. */
export function isHostOnly(driver: { vehicles: Vehicle[] | null; job: Ride | null }): boolean {
  return isHost(driver) && rideVehicles(driver.vehicles ?? []).length === 0 && !driver.job;
}

export function hasUnseenChange(driver: { job: Ride | null; seenChangeCount: number }): boolean {
  return (liveJob(driver)?.changeCount ?? 0) > driver.seenChangeCount;
}

import { describe, expect, it } from 'vitest';
import { chosenVehicle, isHost, isHostOnly, jobToShow } from './choices';

const bike = { id: 'bike', serviceCode: 'bike_rental', active: true };
const retired = { id: 'retired', serviceCode: 'taxi', active: false };
const taxi = { id: 'taxi', serviceCode: 'taxi', active: true };
const boat = { id: 'boat', serviceCode: 'boat', active: true };
const vehicles = [bike, retired, taxi, boat];

describe('the vehicle', () => {
  it('is the chosen one, or else the first that can take rides', () => {
    expect(chosenVehicle({ online: false, vehicleId: 'boat', vehicles })).toBe(boat);
    expect(chosenVehicle({ online: false, vehicleId: 'retired', vehicles })).toBe(taxi);
  });

  it('is never swapped for another while the driver is online', () => {
    expect(chosenVehicle({ online: true, vehicleId: 'retired', vehicles })).toBeUndefined();
  });

  it('makes a host of whoever has one for rent, even if it is withdrawn', () => {
    expect(isHost({ vehicles: [taxi, { ...bike, active: false }] })).toBe(true);
    expect(isHost({ vehicles: [taxi, retired] })).toBe(false);
  });
});

describe('a host', () => {
  it('loses the ride tabs only without an active ride vehicle', () => {
    expect(isHostOnly({ vehicles: [bike, retired], job: null })).toBe(true);
    expect(isHostOnly({ vehicles: [bike, taxi], job: null })).toBe(false);
  });

  it('keeps the ride tabs during a job whose vehicle is withdrawn', () => {
    expect(isHostOnly({ vehicles: [bike, retired], job: { state: 'arrived' } })).toBe(false);
  });
});

describe('the job to show', () => {
  const cancelled = { id: 'a', state: 'cancelled_by_rider' };
  const live = { id: 'b', state: 'arrived' };

  it('is the live one, whatever was showing', () => {
    expect(jobToShow([cancelled, live], 'a')).toBe(live);
  });

  it('stays after it ends, until it is dismissed or can no longer be read', () => {
    expect(jobToShow([cancelled], 'a')).toBe(cancelled);
    expect(jobToShow([cancelled], undefined)).toBeNull();
    expect(jobToShow([], 'a')).toBeNull();
  });
});

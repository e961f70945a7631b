import { describe, expect, it } from 'vitest';
import type { Ride } from '@domain/booking/booking';
import { shifted } from '@domain/shared/geometry';
import { MINUTE } from '@domain/shared/time';
import {
  createDraft,
  createDraftFromRide,
  createTourDraft,
  followRider,
  replaceRoute,
} from './draft';

const POSITION = { lat: 59.91, lng: 10.73 };
const QUAY = { label: 'Flåm kai', lat: 60.863, lng: 7.114 };
const AIRPORT = { label: 'Gardermoen', lat: 60.19, lng: 11.1 };
const FROM_POSITION = { pickup: { ...POSITION, followsRider: true }, stops: [], dropoff: AIRPORT };

describe('followRider', () => {
  it('moves the pickup with a rider who has moved 1.5 km, and says so', () => {
    const position = shifted(POSITION, 1500, 0);
    expect(followRider(createDraft(FROM_POSITION), position)).toMatchObject({
      route: { pickup: position, dropoff: AIRPORT },
      adjustment: 'rider_moved',
    });
  });

  it.each([
    ['GPS drifts 60 m', shifted(POSITION, 60, 0)],
    ['the position is lost', null],
  ])('keeps the draft when %s', (_case, position) => {
    const draft = createDraft(FROM_POSITION);
    expect(followRider(draft, position)).toBe(draft);
  });

  it('leaves a pin where the rider put it', () => {
    const draft = createDraft({ ...FROM_POSITION, pickup: { ...POSITION, followsRider: false } });
    expect(followRider(draft, shifted(POSITION, 1500, 0))).toBe(draft);
  });

  it('moves both ends of a return trip', () => {
    const { pickup } = FROM_POSITION;
    const position = shifted(POSITION, 500, 0);
    const { route } = followRider(
      createDraft({ pickup, stops: [AIRPORT], dropoff: pickup }),
      position,
    );
    expect(route).toMatchObject({ pickup: position, stops: [AIRPORT], dropoff: position });
  });
});

describe('replaceRoute', () => {
  it('keeps the note, party and time', () => {
    const choices = { note: 'Skis', passengers: 3, scheduledFor: 1000 };
    expect(
      replaceRoute({ ...createDraft(FROM_POSITION), ...choices }, FROM_POSITION),
    ).toMatchObject(choices);
  });

  it('drops the tour and the accepted quays, which belonged to the old route', () => {
    const tour = createTourDraft(QUAY, { pickup: QUAY, stops: [AIRPORT], dropoff: QUAY });
    expect(replaceRoute({ ...tour, usesQuays: true }, FROM_POSITION)).toMatchObject({
      tour: null,
      usesQuays: false,
    });
  });
});

describe('createDraftFromRide', () => {
  const scheduledFor = Date.parse('2027-01-12T15:30+01:00');
  const choices = {
    serviceCode: 'limo',
    passengers: 5,
    needs: ['pet'],
    note: 'Skis',
    scheduledFor,
  };
  const route = { pickup: AIRPORT, stops: [QUAY], dropoff: AIRPORT };
  const ride = { ...choices, ...route, state: 'no_driver' } as Ride;

  it('keeps every choice of a ride for 15:30 that is tried again at 15:18', () => {
    expect(createDraftFromRide(ride, scheduledFor - 12 * MINUTE)).toMatchObject({
      ...choices,
      route,
    });
  });

  it('says so when a time that has passed becomes now', () => {
    expect(createDraftFromRide(ride, scheduledFor + MINUTE)).toMatchObject({
      scheduledFor: null,
      adjustment: 'time_passed',
    });
  });

  it('takes neither note nor time from a completed ride', () => {
    expect(createDraftFromRide({ ...ride, state: 'completed' }, 0)).toMatchObject({
      route,
      note: '',
      scheduledFor: null,
      adjustment: null,
    });
  });
});

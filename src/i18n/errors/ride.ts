import type { RideErrorCode } from '@domain/errors/ride';
import { ABSENT_WAIT_MS } from '@domain/ride/cancellation';
import { AT_PICKUP_M } from '@domain/ride/dispatch';
import { MAX_RESERVATIONS, ONLINE_LEAD_MS } from '@domain/ride/reservation';
import { MAX_AHEAD_MS, MIN_AHEAD_MS } from '@domain/ride/schedule';
import { MAX_STOPS } from '@domain/ride/stops';
import { DAY, MINUTE } from '@domain/shared/time';
import type { Wording } from './wording';

export const rideErrors: Wording<RideErrorCode> = {
  outside_service_area: { en: 'Outside service area', nb: 'Utenfor området vårt' },
  same_place: {
    en: 'Pickup and destination are the same place. Change one of them.',
    nb: 'Hentested og reisemål er samme sted. Endre ett av dem.',
  },
  not_by_water: { en: 'Not reachable by water', nb: 'Kan ikke nås med båt' },
  not_by_road: { en: 'Not reachable by road', nb: 'Kan ikke nås med bil' },
  too_soon: {
    en: `A scheduled ride must be at least ${MIN_AHEAD_MS / MINUTE} minutes ahead.`,
    nb: `En planlagt tur må være minst ${MIN_AHEAD_MS / MINUTE} minutter fram i tid.`,
  },
  too_far_ahead: {
    en: `You can book at most ${MAX_AHEAD_MS / DAY} days ahead.`,
    nb: `Du kan bestille høyst ${MAX_AHEAD_MS / DAY} dager fram i tid.`,
  },
  ride_in_progress: {
    en: 'You already have a ride under way.',
    nb: 'Du har allerede en tur i gang.',
  },
  offer_gone: { en: 'That offer is no longer open.', nb: 'Tilbudet gjelder ikke lenger.' },
  far_from_pickup: {
    en: `You are more than ${AT_PICKUP_M} m from the pickup.`,
    nb: `Du er mer enn ${AT_PICKUP_M} m fra hentestedet.`,
  },
  not_at_pickup: {
    en: 'You can report the rider absent only while you wait at the pickup.',
    nb: 'Du kan bare melde at passasjeren ikke møtte mens du venter på hentestedet.',
  },
  wait_not_over: {
    en: `Wait ${ABSENT_WAIT_MS / MINUTE} minutes past both your arrival and the booked time.`,
    nb: `Vent til det har gått ${ABSENT_WAIT_MS / MINUTE} minutter fra både ankomst og bestilt tid.`,
  },
  duplicate_ride: {
    en: 'You have already booked this ride for that time.',
    nb: 'Du har allerede bestilt denne turen til samme tid.',
  },
  too_many_passengers: {
    en: 'No vehicle has that many seats',
    nb: 'Ingen har plass til så mange',
  },
  needs_unmet: {
    en: 'No vehicle has all that you asked for',
    nb: 'Ingen har alt du har bedt om',
  },
  too_many_stops: {
    en: `A ride can have at most ${MAX_STOPS} stops, counting those already passed.`,
    nb: `En tur kan ha høyst ${MAX_STOPS} stopp, medregnet dem som er passert.`,
  },
  too_many_changes: {
    en: 'This ride cannot be changed any more times.',
    nb: 'Denne turen kan ikke endres flere ganger.',
  },
  already_reserved: {
    en: 'Another driver has reserved this ride.',
    nb: 'En annen sjåfør har reservert turen.',
  },
  reservation_overlap: {
    en: 'This ride is too close to another that you have reserved.',
    nb: 'Turen er for tett på en annen du har reservert.',
  },
  too_many_reservations: {
    en: `You can have at most ${MAX_RESERVATIONS} reservations.`,
    nb: `Du kan ha høyst ${MAX_RESERVATIONS} reservasjoner.`,
  },
  vehicle_unsuitable: {
    en: 'That vehicle cannot take this ride.',
    nb: 'Det kjøretøyet kan ikke ta denne turen.',
  },
  driver_offline: {
    en: `Go online to reserve a ride that is under ${ONLINE_LEAD_MS / MINUTE} minutes away.`,
    nb: `Logg på for å reservere en tur som går om under ${ONLINE_LEAD_MS / MINUTE} minutter.`,
  },
};

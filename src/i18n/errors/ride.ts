import type { RideErrorCode } from '@domain/errors/ride';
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
    en: 'A scheduled ride must be at least 30 minutes ahead.',
    nb: 'En planlagt tur må være minst 30 minutter fram i tid.',
  },
  too_far_ahead: {
    en: 'You can book at most 30 days ahead.',
    nb: 'Du kan bestille høyst 30 dager fram i tid.',
  },
  ride_in_progress: {
    en: 'You already have a ride under way.',
    nb: 'Du har allerede en tur i gang.',
  },
  offer_gone: { en: 'That offer is no longer open.', nb: 'Tilbudet gjelder ikke lenger.' },
  far_from_pickup: {
    en: 'You are more than 300 m from the pickup.',
    nb: 'Du er mer enn 300 m fra hentestedet.',
  },
};

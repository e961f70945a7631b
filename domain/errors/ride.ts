export type RideErrorCode =
  | 'outside_service_area'
  | 'same_place'
  | 'not_by_water'
  | 'not_by_road'
  | 'too_soon'
  | 'too_far_ahead'
  | 'ride_in_progress'
  | 'offer_gone'
  | 'far_from_pickup';

import { nanoid } from 'nanoid/non-secure';
import type { Ride } from '@domain/booking/booking';
import type { RideCode } from '@domain/booking/fleet';
import type { TravelParty } from '@domain/ride/party';
import { distanceM, type Point } from '@domain/shared/geometry';
import type { Tour } from '@domain/shared/places';
import { flattenRoute, followsRider, mapRoute, type ChosenPlace, type Route } from './waypoint';

/** A shorter move leaves the pickup alone, so that the price stands while the rider walks about. */
export const FOLLOW_THRESHOLD_M = 100;

/** One trip on its way to Confirm. Nothing in it carries over to the next trip. */
export interface Draft extends TravelParty {
  id: string;
  route: Route;
  /** The listed tour that `route` is, for its name. */
  tour: ChosenPlace | null;
  /** Null until the rider chooses, which selects the first bookable row. */
  serviceCode: RideCode | null;
  /** The rider has accepted the nearby quays, for the water rows only. */
  usesQuays: boolean;
  scheduledFor: number | null;
  note: string;
  /** What the app has changed by itself, and must tell the rider. */
  adjustment: 'rider_moved' | 'time_passed' | null;
}

export function createDraft(route: Route): Draft {
  return {
    id: nanoid(),
    route,
    tour: null,
    serviceCode: null,
    usesQuays: false,
    scheduledFor: null,
    passengers: 1,
    needs: [],
    note: '',
    adjustment: null,
  };
}

export function createTourDraft(tour: ChosenPlace, route: Tour): Draft {
  return { ...createDraft(route), tour, serviceCode: 'boat' };
}

/** A ride that did not take place keeps its note, and its time unless that has passed. */
export function createDraftFromRide(ride: Ride, now: number): Draft {
  const { pickup, stops, dropoff, serviceCode, passengers, needs, note, scheduledFor } = ride;
  const draft = { ...createDraft({ pickup, stops, dropoff }), serviceCode, passengers, needs };
  if (ride.state === 'completed') return draft;
  if (scheduledFor !== null && scheduledFor <= now)
    return { ...draft, note, adjustment: 'time_passed' };
  return { ...draft, note, scheduledFor };
}

export function replaceRoute(draft: Draft, route: Route): Draft {
  return { ...draft, route, tour: null, usesQuays: false, adjustment: null };
}

/** Moves the waypoints that stand for the rider's position. Returns `draft` itself if none moves. */
export function followRider(draft: Draft, position: Point | null): Draft {
  const held = flattenRoute(draft.route).find(followsRider);
  if (!held || !position || distanceM(held, position) <= FOLLOW_THRESHOLD_M) return draft;
  const route = mapRoute(draft.route, waypoint =>
    followsRider(waypoint) ? { ...position, followsRider: true } : waypoint,
  );
  return { ...draft, route, adjustment: 'rider_moved' };
}

import { nanoid } from 'nanoid/non-secure';
import type { Ride } from '@domain/booking/booking';
import { isSameWaypoint, MAX_STOPS } from '@domain/ride/stops';
import type { Point } from '@domain/shared/geometry';
import { flattenRoute, followsRider, type Route, type Waypoint } from './waypoint';

/** `position` is wherever the rider is when the form is submitted. */
export type FieldValue = Waypoint | 'position' | null;
export type FieldRole = 'pickup' | 'stop' | 'dropoff';

export interface RouteField {
  id: string;
  value: FieldValue;
  /** Typed text for which no place is chosen yet. While there is any, `value` does not count. */
  text: string | null;
}

/** What Place Search edits. It is a copy, so going back changes nothing. */
export interface RouteForm {
  target: 'new_trip' | 'draft' | { bookingId: string };
  /** The pickup, the stops and the dropoff. */
  fields: RouteField[];
  /** The first fields that cannot change: a booked ride's pickup, and the stops that it has passed. */
  lockedCount: number;
  activeIndex: number;
}

function createField(value: FieldValue): RouteField {
  return { id: nanoid(), value, text: null };
}

function createForm(target: RouteForm['target'], values: FieldValue[], lockedCount = 0): RouteForm {
  return { target, fields: values.map(createField), lockedCount, activeIndex: values.length - 1 };
}

export function createNewTripForm(pickup: Waypoint | null): RouteForm {
  return createForm('new_trip', [pickup ?? 'position', null]);
}

export function createDraftForm(route: Route): RouteForm {
  const values = flattenRoute(route).map(waypoint =>
    followsRider(waypoint) ? 'position' : waypoint,
  );
  return createForm('draft', values);
}

export function createChangeForm(
  ride: Pick<Ride, 'id' | 'pickup' | 'stops' | 'dropoff' | 'passedStopCount'>,
): RouteForm {
  return createForm({ bookingId: ride.id }, flattenRoute(ride), 1 + ride.passedStopCount);
}

export function getFieldRole({ fields, activeIndex }: RouteForm, index = activeIndex): FieldRole {
  if (index === 0) return 'pickup';
  return index === fields.length - 1 ? 'dropoff' : 'stop';
}

function updateActiveField(form: RouteForm, change: Partial<RouteField>): RouteForm {
  const fields = form.fields.map((field, index) =>
    index === form.activeIndex ? { ...field, ...change } : field,
  );
  return { ...form, fields };
}

export function typeText(form: RouteForm, text: string): RouteForm {
  return updateActiveField(form, { text });
}

export function chooseValue(form: RouteForm, value: FieldValue): RouteForm {
  return updateActiveField(form, { value, text: null });
}

/** The field that is left keeps its typed text. If it was only cleared, it shows its place again. */
export function activateField(form: RouteForm, activeIndex: number): RouteForm {
  const fields = form.fields.map(field => (field.text?.trim() ? field : { ...field, text: null }));
  return { ...form, fields, activeIndex };
}

export function canAddStop({ fields }: RouteForm): boolean {
  return fields.length - 2 < MAX_STOPS;
}

export function addStop(form: RouteForm): RouteForm {
  if (!canAddStop(form)) return form;
  const fields = [...form.fields.slice(0, -1), createField(null), ...form.fields.slice(-1)];
  return activateField({ ...form, fields }, fields.length - 2);
}

export function removeStop(form: RouteForm, stopIndex: number): RouteForm {
  const fields = form.fields.filter((_field, index) => index !== stopIndex);
  return activateField({ ...form, fields }, fields.length - 1);
}

export function canAddReturn(form: RouteForm, route: Route): boolean {
  return canAddStop(form) && !isSameWaypoint(route.pickup, route.dropoff);
}

/** The dropoff becomes the last stop, and the trip ends where it began. */
export function addReturn(form: RouteForm): RouteForm {
  const fields = [...form.fields, createField(form.fields[0]?.value ?? null)];
  return activateField({ ...form, fields }, fields.length - 1);
}

export function reverseFields(form: RouteForm): RouteForm {
  return activateField({ ...form, fields: [...form.fields].reverse() }, form.activeIndex);
}

function resolveField({ value, text }: RouteField, position: Point | null): Waypoint | null {
  if (text !== null) return null;
  return value === 'position' ? position && { ...position, followsRider: true } : value;
}

/** The first field that still needs a place, or -1. A stop that was left blank needs none. */
export function findIncompleteIndex(form: RouteForm, position: Point | null): number {
  return form.fields.findIndex((field, index) => {
    const isBlankStop = getFieldRole(form, index) === 'stop' && !field.text?.trim();
    return !resolveField(field, position) && !isBlankStop;
  });
}

/** Null while a field is incomplete. */
export function resolveRoute(form: RouteForm, position: Point | null): Route | null {
  if (findIncompleteIndex(form, position) !== -1) return null;
  const [pickup, ...stops] = form.fields.flatMap(field => resolveField(field, position) ?? []);
  const dropoff = stops.pop();
  return pickup && dropoff ? { pickup, stops, dropoff } : null;
}

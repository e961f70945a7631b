import {
  countAvailable,
  groupIdentical,
  type Calendar,
  type Group,
  type Listing,
} from '@domain/rental/availability';
import { listingName } from '@domain/rental/names';
import { spanOf, validatePeriod, type Period, type PeriodProblem } from '@domain/rental/period';
import type { Selection } from '../../selection';

/** What Confirm would book. */
export interface Choice {
  calendar: Calendar;
  period: Period;
  groups: Group[];
  /** Those that have the quantity available. */
  freeGroups: Group[];
  group: Group;
  vehicle: Listing;
  availableCount: number;
  /** What the rider selected, if the station does not have it and `group` stands in for it. */
  replaced: Selection | null;
  problem: PeriodProblem | 'time_taken' | null;
}

/** The same model, or else the closest in seats, preferring enough of them. It does not vary with time. */
function findClosestGroup(groups: readonly Group[], selection: Selection): Group | undefined {
  const getSeatGap = ({ vehicles }: Group): number => vehicles[0].seats - selection.seats;
  const byGap = [...groups].sort((a, b) => Math.abs(getSeatGap(a)) - Math.abs(getSeatGap(b)));
  return (
    byGap.find(({ vehicles }) => vehicles[0].model === selection.model) ??
    byGap.find(group => getSeatGap(group) >= 0) ??
    byGap[0]
  );
}

/** Keeps to the rider's selection, free or not. Null at a station with no vehicle of the kind. */
export function resolveChoice(
  calendar: Calendar,
  period: Period,
  selection: Selection,
): Choice | null {
  const groups = groupIdentical(calendar.vehicles);
  const group =
    groups.find(({ key }) => key === selection.groupKey) ?? findClosestGroup(groups, selection);
  if (!group) return null;

  const [vehicle] = group.vehicles;
  const countFree = ({ vehicles }: Group): number => countAvailable(vehicles, spanOf(period));
  const freeGroups = groups.filter(each => countFree(each) >= calendar.quantity);
  const isSameBike =
    vehicle.serviceCode === 'bike_rental' && listingName(vehicle) === selection.name;
  return {
    calendar,
    period,
    groups,
    freeGroups,
    group,
    vehicle,
    availableCount: countFree(group),
    replaced: group.key === selection.groupKey || isSameBike ? null : selection,
    problem:
      validatePeriod(period, calendar.station, calendar.now) ??
      (freeGroups.includes(group) ? null : 'time_taken'),
  };
}

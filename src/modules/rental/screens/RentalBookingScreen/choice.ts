import {
  freeDuring,
  groupIdentical,
  type Calendar,
  type Group,
  type Listing,
} from '@domain/rental/availability';
import { periodProblem, spanOf, type Period, type PeriodProblem } from '@domain/rental/period';

/** What Confirm would book. */
export interface Choice {
  calendar: Calendar;
  period: Period;
  groups: Group[];
  freeGroups: Group[];
  group: Group;
  vehicle: Listing;
  problem: PeriodProblem | 'time_taken' | null;
}

/** Keeps to the rider's group, free or not. At a station without it, a free one is preselected. */
export function resolveChoice(calendar: Calendar, period: Period, groupKey: string): Choice | null {
  const free = freeDuring(calendar.vehicles, spanOf(period));
  const firstFree = ({ vehicles }: Group): Listing | undefined =>
    vehicles.find(each => free.includes(each));
  const groups = groupIdentical(calendar.vehicles);
  const freeGroups = groups.filter(firstFree);
  const group = groups.find(({ key }) => key === groupKey) ?? freeGroups[0] ?? groups[0];
  if (!group) return null;

  const vehicle = firstFree(group);
  const problem =
    periodProblem(period, calendar.openingHours, calendar.now) ?? (vehicle ? null : 'time_taken');
  return {
    calendar,
    period,
    groups,
    freeGroups,
    group,
    vehicle: vehicle ?? group.vehicles[0],
    problem,
  };
}

import type { Point } from '@domain/shared/geometry';

export interface AgedPosition {
  point: Point;
  ageMs: number;
}

type ChosenPosition = AgedPosition & { source: 'phone' | 'vehicle' };

/** The fresher of the two positions, or null if there is neither. */
export function choosePosition(
  phone: AgedPosition | null,
  vehicle: AgedPosition | null,
): ChosenPosition | null {
  if (vehicle && (!phone || vehicle.ageMs < phone.ageMs)) return { ...vehicle, source: 'vehicle' };
  return phone && { ...phone, source: 'phone' };
}

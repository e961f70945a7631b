import { z } from 'zod';
import type { Vehicle } from '../booking/fleet';

export const LICENCE_ABOVE_M = 8;
export const LICENCE_ABOVE_HP = 25;
export const CERTIFICATE_FROM_M = 15;

export type LicenceRequirement = 'none' | 'boating_licence' | 'skipper_certificate';

export const declarationSchema = z.enum([
  'boating_licence',
  'born_before_1980',
  'skipper_certificate',
]);
export type Declaration = z.infer<typeof declarationSchema>;

type Craft = Pick<Vehicle, 'serviceCode' | 'lengthM' | 'horsepower'>;

export function licenceFor({ serviceCode, lengthM, horsepower }: Craft): LicenceRequirement {
  if (serviceCode === 'bike_rental') return 'none';
  if (lengthM === null || lengthM >= CERTIFICATE_FROM_M) return 'skipper_certificate';
  const small = lengthM <= LICENCE_ABOVE_M && horsepower !== null && horsepower <= LICENCE_ABOVE_HP;
  return small ? 'none' : 'boating_licence';
}

/** A renter must make one of these. Empty when anyone may take the vehicle. */
export function declarationsFor(craft: Craft): readonly Declaration[] {
  const requirement = licenceFor(craft);
  if (requirement === 'none') return [];
  return requirement === 'boating_licence' ? declarationSchema.options : ['skipper_certificate'];
}

export function mayOperate(craft: Craft, declaration: Declaration | null): boolean {
  const accepted = declarationsFor(craft);
  return accepted.length === 0 || (declaration !== null && accepted.includes(declaration));
}

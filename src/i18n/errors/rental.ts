import type { RentalErrorCode } from '../../../domain/errors/rental';
import type { Wording } from './wording';

export const rentalErrors: Wording<RentalErrorCode> = {};

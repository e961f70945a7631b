import type { AccountErrorCode } from './account';
import type { CommonErrorCode } from './common';
import type { RentalErrorCode } from './rental';
import type { RideErrorCode } from './ride';

export type ErrorCode = CommonErrorCode | RideErrorCode | RentalErrorCode | AccountErrorCode;

/** How a refusal travels: as the `details` of the callable's error. */
export interface CommandErrorDetails {
  code: ErrorCode;
  /** The true amount, with `price_changed`, `fee_changed` and `request_conflict`. */
  amountOre?: number;
  /** The booking that the request conflicts with. */
  bookingId?: string;
}

/** A request turned down for a reason that the app can put in words. */
export class CommandError extends Error implements CommandErrorDetails {
  constructor(
    readonly code: ErrorCode,
    readonly amountOre?: number,
    readonly bookingId?: string,
  ) {
    super(code);
  }
}

export function errorCodeOf(error: unknown): ErrorCode {
  return error instanceof CommandError ? error.code : 'unexpected';
}

const TRANSIENT_CODES: readonly ErrorCode[] = [
  'unreachable',
  'unexpected',
  'rate_limited',
  'signed_out',
];

/** True if the code says nothing against the request, which may succeed when it is sent again. */
export function isTransientError(code: ErrorCode): boolean {
  return TRANSIENT_CODES.includes(code);
}

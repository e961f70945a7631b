import { errorCodeOf, type ErrorCode } from '@domain/errors';
import { i18n } from '..';
import { accountErrors } from './account';
import { commonErrors } from './common';
import { rentalErrors } from './rental';
import { rideErrors } from './ride';
import type { Wording } from './wording';

const wording: Wording<ErrorCode> = {
  ...commonErrors,
  ...rideErrors,
  ...rentalErrors,
  ...accountErrors,
};

export function refusalText(code: ErrorCode): string {
  // A newer server may send a code that this version of the app has no words for.
  return (wording[code] ?? wording.unexpected)[i18n.language === 'nb' ? 'nb' : 'en'];
}

/** Anything thrown, in the user's words. */
export function errorText(error: unknown): string {
  return refusalText(errorCodeOf(error));
}

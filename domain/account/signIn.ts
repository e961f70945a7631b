import { MINUTE } from '../shared/time';

/** Firebase Authentication throttles verification links that are made sooner than this. */
export const VERIFICATION_COOLDOWN_MS = MINUTE;
/** How lately a user must have given their credentials to delete the account. */
export const RECENT_SIGN_IN_MS = 5 * MINUTE;

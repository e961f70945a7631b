import { FREE_AFTER_ACCEPT_MS, LATE_MS } from '@domain/ride/cancellation';
import { SEARCH_MS } from '@domain/ride/dispatch';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { MINUTE } from '@domain/shared/time';

export const FREE_MINUTES = FREE_AFTER_ACCEPT_MS / MINUTE;
export const LATE_MINUTES = LATE_MS / MINUTE;
export const SEARCH_MINUTES = SEARCH_MS / MINUTE;
export const LEAD_MINUTES = SEARCH_LEAD_MS / MINUTE;

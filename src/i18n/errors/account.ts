import type { AccountErrorCode } from '../../../domain/errors/account';
import type { Wording } from './wording';

export const accountErrors: Wording<AccountErrorCode> = {};

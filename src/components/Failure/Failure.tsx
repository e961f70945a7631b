import type { ReactElement } from 'react';
import { Banner } from '../Banner/Banner';
import { errorText } from '@/i18n/errors';

/** Why the last try failed, if it did. */
export function Failure({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner status="danger" title={errorText(error)} />;
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { RideCode } from '@domain/booking/fleet';
import type { CommandError } from '@domain/errors';
import type { PricedOption, RideOption } from '@domain/ride/quote';
import type { Point } from '@domain/shared/geometry';
import { isInputLocked } from '@/services/inputLock';
import { useServices } from '@/services/services';
import type { QuoteStatus } from '../../planning/confirmBlocker';
import type { Draft } from '../../planning/draft';
import {
  findOfferedQuays,
  listServiceRows,
  moveToQuays,
  selectOption,
  type Quays,
} from '../../planning/serviceRows';
import type { Route } from '../../planning/waypoint';
import { buildDraftQuoteQuery, QUOTE_REFRESH_MS } from '../../queries';

export interface ServiceChoice {
  status: QuoteStatus;
  rows: RideOption[];
  /** The selected row. */
  option: PricedOption | undefined;
  /** The service that was selected before it stopped being bookable and `option` took over. */
  replacedServiceCode: RideCode | null;
  /** The quays that the rider has accepted for the water rows. */
  quays: Quays | null;
  error: CommandError | null;
  isFetching: boolean;
  refetch(): void;
}

function useQuote(
  draft: Draft,
  route: Route<Point> | null,
): UseQueryResult<RideOption[], CommandError> {
  const { firebase } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...buildDraftQuoteQuery(firebase, draft, route),
    enabled: isFocused,
    refetchInterval: ({ state }) =>
      state.data !== undefined && !isInputLocked() && QUOTE_REFRESH_MS,
  });
}

/** Prices `draft` for each service, and selects one. */
export function useServiceChoice(draft: Draft): ServiceChoice {
  const direct = useQuote(draft, draft.route);
  const quays = draft.usesQuays ? findOfferedQuays(direct.data) : null;
  const viaQuays = useQuote(draft, quays && moveToQuays(draft.route, quays));
  const quotes = quays ? [direct, viaQuays] : [direct];
  const isPricing = quotes.some(quote => quote.isPending);
  const error = quotes.find(quote => quote.error)?.error ?? null;
  const rows = isPricing ? [] : listServiceRows(direct.data ?? [], viaQuays.data);

  // The row that was selected for the rider counts as their choice, so that it changes only in view.
  const [defaultServiceCode, setDefaultServiceCode] = useState<RideCode | null>(null);
  const serviceCode = draft.serviceCode ?? defaultServiceCode;
  const option = selectOption(rows, serviceCode);
  if (option && serviceCode === null) setDefaultServiceCode(option.serviceCode);

  function getStatus(): QuoteStatus {
    if (error) return 'no_price';
    if (isPricing) return 'pricing';
    return option ? 'priced' : 'no_service';
  }

  return {
    status: getStatus(),
    rows,
    option,
    replacedServiceCode: option && option.serviceCode !== serviceCode ? serviceCode : null,
    quays,
    error,
    isFetching: quotes.some(quote => quote.isFetching),
    refetch: () => quotes.forEach(quote => void quote.refetch()),
  };
}

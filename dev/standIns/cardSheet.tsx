import type { ReactElement } from 'react';
import { create } from 'zustand';
import { ListGroup, ListRow, Sheet, Text } from '@/components';
import type { CardSheet } from '@/services/ports';
import { DECLINED_LAST4, devCardToken } from '../functions/documents';

const CARDS = [
  { brand: 'Visa', last4: '4242' },
  { brand: 'Mastercard', last4: '4444' },
  { brand: 'Visa', last4: DECLINED_LAST4 },
];

const useRequest = create<{ answer: ((token: string | null) => void) | null }>(() => ({
  answer: null,
}));

export const cardSheet: CardSheet = {
  present: () => new Promise(answer => useRequest.setState({ answer })),
};

function close(token: string | null): void {
  useRequest.getState().answer?.(token);
  useRequest.setState({ answer: null });
}

/** Where a card vendor would show its own form. */
export function CardSheetHost(): ReactElement | null {
  // Mounted only when asked for, so that it opens over any sheet of the app's.
  if (!useRequest(request => request.answer)) return null;

  return (
    <Sheet visible title="Add a test card" onClose={() => close(null)}>
      <Text tone="muted">For development. No money moves.</Text>
      <ListGroup>
        {CARDS.map(({ brand, last4 }) => (
          <ListRow
            key={last4}
            icon="card-outline"
            title={`${brand} ${last4}`}
            detail={last4 === DECLINED_LAST4 ? 'Always declined' : 'Approved'}
            onPress={() => close(devCardToken(brand, last4))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

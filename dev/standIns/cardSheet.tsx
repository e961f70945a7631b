import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { ListGroup, ListRow, Screen, Sheet, Text } from '@/components';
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

/** iOS refuses to present a Modal beside one that is open, so there it covers the whole window. */
function TopmostSheet({ children }: { children: ReactNode }): ReactElement {
  const title = 'Add a test card';
  const cancel = (): void => close(null);
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <Screen title={title} onBack={cancel}>
        {children}
      </Screen>
    </FullWindowOverlay>
  ) : (
    <Sheet visible title={title} onClose={cancel}>
      {children}
    </Sheet>
  );
}

/** Where a card vendor would show its own form. */
export function CardSheetHost(): ReactElement | null {
  // Mounted only when asked for, so that it opens over any sheet of the app's.
  if (!useRequest(request => request.answer)) return null;

  return (
    <TopmostSheet>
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
    </TopmostSheet>
  );
}

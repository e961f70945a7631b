import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ListStates/ListStates';
import { Screen } from '../Screen/Screen';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces children that throw with a way on. Bookings and jobs are in stores, and are not affected. */
export function ScreenBoundary({ onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen onBack={onBack}>
          <EmptyState
            icon="alert-circle-outline"
            status="danger"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('retry'), onPress: resetErrorBoundary }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

interface ScreenLayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactNode;
}

/** A navigator's `screenLayout`, which confines an error to the screen that threw it. */
export function renderScreenBoundary({ navigation, children }: ScreenLayoutProps): ReactElement {
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;
  return <ScreenBoundary onBack={onBack}>{children}</ScreenBoundary>;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useBooking } from '@/modules/booking';
import type { ScreenProps } from '@/navigation/stack';
import { ChangeForm } from './ChangeForm';

/** Changes a rental's start, hours and number of bikes, until hand-over. */
export function RentalChangeScreen({
  navigation,
  route,
}: ScreenProps<'RentalChange'>): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const { bookingId } = route.params;
  const rental = useBooking(bookingId);
  const showRental = (): void => navigation.popTo('Rental', { bookingId });

  if (rental?.kind === 'rental' && rental.state === 'confirmed') {
    return <ChangeForm rental={rental} onBack={navigation.goBack} onChanged={showRental} />;
  }
  return (
    <Screen title={t('change.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="key-outline"
        title={refusalText('wrong_state')}
        action={{ label: t('change.show'), onPress: showRental }}
      />
    </Screen>
  );
}

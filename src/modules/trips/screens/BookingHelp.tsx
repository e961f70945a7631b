import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBookingReference } from '@domain/account/reference';
import type { Booking } from '@domain/booking/booking';
import { LabelValue, ListGroup, ListRow, Section } from '@/components';
import { ReportSheet } from './ReportSheet';

/** The reference that the operator knows a booking by, and the way to report a problem with it. */
export function BookingHelp({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('trips');
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Section divided title={t('help.title')}>
      <LabelValue label={t('help.reference')} value={getBookingReference(booking)} />
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={t('report.title')}
          onPress={() => setIsReporting(true)}
        />
      </ListGroup>
      {isReporting && <ReportSheet bookingId={booking.id} onClose={() => setIsReporting(false)} />}
    </Section>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { Group } from '@domain/rental/availability';
import { findReturnDarkness } from '@domain/rental/darkness';
import { calculateDepositOre } from '@domain/rental/deposit';
import { mayOperate, type Declaration } from '@domain/rental/licence';
import { formatRentalName, listingName } from '@domain/rental/names';
import { endOf, getHeldSpan, overlaps, spanOf } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { calculateRentalFare } from '@domain/rental/terms';
import { Button, Screen, Section } from '@/components';
import { useFormat } from '@/i18n/format';
import type { useConfirmBooking } from '@/modules/booking';
import { CardRow, type CardChoice } from '@/modules/payment';
import type { RentalTariff } from '../../queries';
import { ConfirmBar } from '../../components/ConfirmBar/ConfirmBar';
import { DarknessWarning } from '../../components/DarknessWarning/DarknessWarning';
import { HostRow } from '../../components/HostRow/HostRow';
import { StationCard } from '../../components/StationCard/StationCard';
import { useOpenRentals } from '../../hooks/useOpenRentals';
import { useRentalWords } from '../../hooks/useRentalWords';
import { AboutSection } from './AboutSection';
import type { Choice } from './choice';
import { ChoiceNotices } from './ChoiceNotices';
import { LicenceSection } from './LicenceSection';
import { PriceSection } from './PriceSection';
import { RefusalSheet } from './RefusalSheet';
import { VehicleSection } from './VehicleSection';
import { WhenSection } from './WhenSection';

interface Props {
  tariff: RentalTariff;
  station: Station;
  choice: Choice;
  payment: CardChoice;
  booking: ReturnType<typeof useConfirmBooking<'confirmRental'>>;
  declaration: Declaration | null;
  onDeclare: (declaration: Declaration) => void;
  onBack: () => void;
  onChooseGroup: (group: Group) => void;
  onChangeQuantity: (quantity: number) => void;
  onChangeStation: () => void;
  onChangeTime: () => void;
  onChangeRental: (bookingId: string) => void;
}

export function BookingForm({
  tariff,
  station,
  choice,
  payment,
  booking,
  declaration,
  onDeclare,
  onBack,
  onChooseGroup,
  onChangeQuantity,
  onChangeStation,
  onChangeTime,
  onChangeRental,
}: Props): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const words = useRentalWords();
  const [missing, setMissing] = useState<'licence_needed' | 'card_missing' | null>(null);
  const page = useRef<ScrollView>(null);
  const licenceTop = useRef(0);

  const { vehicle, period, problem, replaced, availableCount } = choice;
  const { quantity, now } = choice.calendar;
  const fare = calculateRentalFare(tariff, { hours: period.hours, quantity });
  const depositOre = calculateDepositOre({ tariff, quantity });
  const darkness = findReturnDarkness(tariff.code, station, endOf(period));
  const overlapping = useOpenRentals().filter(own => overlaps(getHeldSpan(own), spanOf(period)));

  function confirm(): void {
    if (!mayOperate(vehicle, declaration)) {
      booking.reset();
      page.current?.scrollTo({ y: licenceTop.current });
      return setMissing('licence_needed');
    }
    if (!payment.card) return setMissing('card_missing');
    setMissing(null);
    booking.confirm({
      ...period,
      quantity,
      stationId: station.id,
      vehicleId: vehicle.id,
      declaration,
      paymentMethodId: payment.card.id,
      seenPriceOre: fare.totalOre,
      seenDepositOre: depositOre,
    });
  }

  function getWarning(): string | undefined {
    if (replaced) return t('replaced.short', { name: replaced.name });
    if (overlapping.length > 0) return t('own.short');
    if (darkness) return t('dark.title');
  }

  const footer = (
    <ConfirmBar
      summary={[
        formatRentalName({ vehicle, quantity }),
        station.name,
        format.dayTime(period.start, now),
      ].join(' · ')}
      returnAt={endOf(period)}
      totalOre={fare.totalOre}
      depositOre={depositOre}
      obstacle={problem && words.problem(problem, listingName(vehicle), availableCount)}
      warning={getWarning()}
      actionLabel={t('common:confirm')}
      isBusy={booking.isBusy}
      onPress={confirm}
    />
  );

  return (
    <Screen
      title={t(`booking.title.${tariff.code}`)}
      onBack={onBack}
      footer={footer}
      scrollRef={page}
    >
      <ChoiceNotices
        // The rider's own new booking takes the time, and a refusal has its sheet.
        choice={booking.isBusy || booking.error ? { ...choice, problem: null } : choice}
        overlapping={overlapping}
        onChooseGroup={onChooseGroup}
        onChangeRental={onChangeRental}
      />
      <VehicleSection
        choice={choice}
        onChooseGroup={onChooseGroup}
        onChangeQuantity={onChangeQuantity}
      />
      <WhenSection choice={choice} onChangeTime={onChangeTime} />
      <DarknessWarning darkness={darkness} />
      <AboutSection vehicle={vehicle} />
      {!mayOperate(vehicle, null) && (
        <View onLayout={event => (licenceTop.current = event.nativeEvent.layout.y)}>
          <LicenceSection
            vehicle={vehicle}
            value={declaration}
            onChange={onDeclare}
            insist={missing === 'licence_needed'}
          />
        </View>
      )}
      <PriceSection tariff={tariff} quantity={quantity} fare={fare}>
        <CardRow {...payment} />
      </PriceSection>
      <Section divided title={t('booked.pickUp')}>
        <StationCard stop={{ ...station, label: station.name }} station={station}>
          <Button label={t('station.change')} variant="outlined" onPress={onChangeStation} />
        </StationCard>
      </Section>
      <Section divided title={t('host.title')}>
        <HostRow host={vehicle.host} />
      </Section>
      <RefusalSheet
        refusal={missing === 'card_missing' ? missing : (booking.error?.code ?? null)}
        choice={choice}
        payment={payment}
        onChooseGroup={onChooseGroup}
        onConfirm={confirm}
        onRetry={() => booking.lastRequest && booking.confirm(booking.lastRequest)}
        onClose={() => {
          setMissing(null);
          booking.reset();
        }}
      />
    </Screen>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { mayOperate, type Declaration } from '@domain/rental/licence';
import { endOf } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { rentalFare } from '@domain/rental/terms';
import { BottomBar, Button, Screen, Section, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { CardRow, type CardChoice } from '@/modules/payment';
import type { RentalTariff } from '../../queries';
import { useOnline } from '@/services/connectionStore';
import { useStacked } from '@/theme';
import { HostRow } from '../../components/HostRow/HostRow';
import { StationCard } from '../../components/StationCard/StationCard';
import { useRentalWords } from '../../hooks/useRentalWords';
import type { Choice } from './choice';
import { LicenceSection } from './LicenceSection';
import { PriceSection } from './PriceSection';
import { RefusalSheet } from './RefusalSheet';
import { useConfirmRental } from './useConfirmRental';
import { VehicleSection } from './VehicleSection';
import { WhenSection } from './WhenSection';

interface Props {
  tariff: RentalTariff;
  station: Station;
  choice: Choice;
  payment: CardChoice;
  declaration: Declaration | null;
  onDeclare: (declaration: Declaration) => void;
  onBack: () => void;
  onChooseGroup: (key: string) => void;
  onChangeStation: () => void;
  onChangeTime: () => void;
  onBooked: (bookingId: string) => void;
}

export function BookingForm({
  tariff,
  station,
  choice,
  payment,
  declaration,
  onDeclare,
  onBack,
  onChooseGroup,
  onChangeStation,
  onChangeTime,
  onBooked,
}: Props): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const words = useRentalWords();
  const online = useOnline();
  const stacked = useStacked();
  const confirming = useConfirmRental(choice, onBooked);
  const [missing, setMissing] = useState<'licence_needed' | 'card_missing' | null>(null);
  const page = useRef<ScrollView>(null);
  const licenceTop = useRef(0);

  const { vehicle, period, problem } = choice;
  const fare = rentalFare(tariff, period.hours);

  function confirm(): void {
    if (!mayOperate(vehicle, declaration)) {
      page.current?.scrollTo({ y: licenceTop.current });
      return setMissing('licence_needed');
    }
    if (!payment.card) return setMissing('card_missing');
    setMissing(null);
    confirming.confirm({
      ...period,
      stationId: station.id,
      vehicleId: vehicle.id,
      declaration,
      paymentMethodId: payment.card.id,
      seenPriceOre: fare.totalOre,
      seenDepositOre: tariff.depositOre,
    });
  }

  const summary = t('booking.summary', {
    time: format.time(endOf(period)),
    deposit: format.money(tariff.depositOre),
  });
  const footer = (
    <>
      {!online && (
        <Text variant="strong" tone="warning" role="status">
          {t('common:list.offlineTitle')}
        </Text>
      )}
      {online && !stacked && <Text tone="muted">{summary}</Text>}
      <BottomBar label={t('common:total')} value={format.money(fare.totalOre)}>
        <Button
          label={t('common:confirm')}
          busy={confirming.busy}
          disabled={!confirming.busy && (!online || problem !== null)}
          onPress={confirm}
        />
      </BottomBar>
    </>
  );

  return (
    <Screen
      title={t(`booking.title.${tariff.code}`)}
      onBack={onBack}
      footer={footer}
      scrollRef={page}
    >
      <VehicleSection
        choice={choice}
        showProblem={!confirming.busy && !confirming.refusal}
        onChooseGroup={onChooseGroup}
      />
      <WhenSection choice={choice} onChangeTime={onChangeTime} />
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
      <PriceSection tariff={tariff} fare={fare}>
        <CardRow {...payment} />
      </PriceSection>
      <Section divided title={t('booked.pickUp')}>
        <StationCard
          stop={{ ...station, label: station.name }}
          details={[words.whereabouts(station), words.openingHours(station)]}
        >
          <Button label={t('station.change')} variant="outlined" onPress={onChangeStation} />
        </StationCard>
      </Section>
      <Section divided title={t('host.title')}>
        <HostRow host={vehicle.host} />
      </Section>
      <RefusalSheet
        refusal={missing === 'card_missing' ? missing : confirming.refusal}
        choice={choice}
        payment={payment}
        onChooseGroup={onChooseGroup}
        onConfirm={confirm}
        onRetry={confirming.retry}
        onClose={() => {
          setMissing(null);
          confirming.dismiss();
        }}
      />
    </Screen>
  );
}

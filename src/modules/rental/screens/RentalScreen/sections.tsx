import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Rental } from '@domain/booking/booking';
import { findReturnDarkness } from '@domain/rental/darkness';
import { calculateDepositOre } from '@domain/rental/deposit';
import { MINUTE } from '@domain/shared/time';
import {
  Button,
  Column,
  IconDisc,
  LabelValue,
  Row,
  Section,
  Text,
  type IconName,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { callNumber, openDirections } from '@/components/links';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { FareBreakdown } from '@/modules/booking';
import { BookingCard } from '@/modules/payment';
import { useNow } from '@/services/useNow';
import type { Status } from '@/theme';
import { DarknessWarning } from '../../components/DarknessWarning/DarknessWarning';
import { HostRow } from '../../components/HostRow/HostRow';
import { StationCard } from '../../components/StationCard/StationCard';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useRentalWords } from '../../hooks/useRentalWords';
import { styles } from './styles';

interface Props {
  rental: Rental;
}

export function Headline({
  rental,
  title,
  ...disc
}: Props & { title: string; icon: IconName; status: Status }): ReactElement {
  const words = useRentalWords();
  const now = useNow(MINUTE);
  useAnnouncement(title);
  return (
    <Column gap="sm">
      <View style={styles.centred}>
        <IconDisc large {...disc} />
      </View>
      <View>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="muted" align="center">
          {words.period({ start: rental.scheduledFor, hours: rental.rentalHours }, now)}
        </Text>
      </View>
    </Column>
  );
}

/** The station, the host and what is held on the card. */
export function OpenSections({ rental }: Props): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const { pickup, driver, state } = rental;
  const { phone } = driver;
  const station = useCatalogue().data?.stations.find(({ id }) => id === rental.stationId);
  return (
    <>
      <DarknessWarning darkness={findReturnDarkness(rental.serviceCode, pickup, rental.endsAt)} />
      <Section divided title={t(state === 'active' ? 'booked.returnTo' : 'booked.pickUp')}>
        <StationCard stop={pickup} station={station}>
          <Row wrap>
            <Button
              label={t('station.directions')}
              icon="navigate-outline"
              variant="outlined"
              style={styles.grows}
              onPress={() => openDirections(pickup)}
            />
            {!!phone && (
              <Button
                label={t('common:call')}
                icon="call-outline"
                variant="outlined"
                style={styles.grows}
                onPress={() => callNumber(phone)}
              />
            )}
          </Row>
        </StationCard>
      </Section>
      <Section divided title={t('host.title')}>
        <HostRow host={driver} />
      </Section>
      <Section divided title={t('booked.payment')}>
        <FareBreakdown lines={rental.fareLines} />
        <LabelValue
          label={t('booked.depositHeld')}
          value={format.money(calculateDepositOre(rental))}
        />
        <BookingCard booking={rental} />
        <Text tone="muted">{t('booked.chargedAtReturn')}</Text>
      </Section>
    </>
  );
}

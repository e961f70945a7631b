import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preorder } from '@domain/ride/reservation';
import { Badge, Card, Row, StopsTimeline, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { TravelFacts } from '../TravelFacts/TravelFacts';

interface Props {
  preorder: Preorder;
  now: number;
  children?: ReactNode;
}

export function PreorderCard({ preorder, now, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading">{format.dayTime(preorder.scheduledFor, now)}</Text>
        <Text variant="heading" tone="primary">
          {format.money(preorder.fareOre)}
        </Text>
      </Row>
      <StopsTimeline
        pickup={preorder.pickupDistrict}
        destination={preorder.dropoffDistrict}
        destinationDetail={`${format.distance(preorder.distanceM)} · ${format.duration(preorder.durationS)}`}
      />
      <TravelFacts party={preorder} stopCount={preorder.stopCount}>
        <Badge status="success" label={t(`service.${preorder.serviceCode}`)} />
      </TravelFacts>
      {children}
    </Card>
  );
}

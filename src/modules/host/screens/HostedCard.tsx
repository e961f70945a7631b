import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { bookedName } from '@domain/rental/names';
import { noShowFrom } from '@domain/rental/terms';
import { SECOND } from '@domain/shared/time';
import { Badge, Button, Card, Column, Divider, Fill, IconButton, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { callNumber } from '@/components/links';
import { useStacked } from '@/theme';
import { Thumbnail, useRentalWords } from '@/modules/rental';
import type { AgendaPart } from './agenda';
import { useStyles } from './styles';

export type Task = 'handOver' | 'takeBack' | 'cancel' | 'noShow';

interface StatusProps {
  rental: Rental;
  part: AgendaPart;
  now: number;
}

export function HostedCard({
  rental,
  part,
  now,
  onTask,
}: StatusProps & { onTask: (task: Task) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('host');
  const words = useRentalWords();
  const stacked = useStacked();
  const { name, phone } = rental.rider;
  const title = bookedName(rental.vehicle);

  return (
    <Card style={part === 'overdue' && styles.overdue}>
      <Column gap="sm" role="group" aria-label={`${title}, ${name}`}>
        <Status rental={rental} part={part} now={now} />
        <Row>
          <Fill>
            <Text variant="heading">{title}</Text>

            <Text tone="muted">{rental.pickup.label}</Text>
          </Fill>
          {!stacked && <Thumbnail vehicle={rental.vehicle} />}
        </Row>
        <Text variant="strong">
          {words.period({ start: rental.scheduledFor, hours: rental.rentalHours }, now)}
        </Text>
        <Divider />
        <Row wrap spread>
          <Text variant="strong">{name}</Text>
          {!!phone && (
            <IconButton
              icon="call-outline"
              variant="tinted"
              label={t('call', { name })}
              onPress={() => callNumber(phone)}
            />
          )}
        </Row>
        {part === 'ready' && (
          <Button
            label={t('handOver.action')}
            icon="key-outline"
            onPress={() => onTask('handOver')}
          />
        )}
        {rental.state === 'active' && (
          <Button
            label={t('takeBack.action')}
            icon="return-down-back"
            onPress={() => onTask('takeBack')}
          />
        )}
        {rental.state === 'confirmed' && (
          <Row stacks>
            {now >= noShowFrom(rental) && (
              <Fill>
                <Button
                  label={t('noShow.action')}
                  variant="plain"
                  onPress={() => onTask('noShow')}
                />
              </Fill>
            )}
            <Fill>
              <Button label={t('cancel.action')} variant="plain" onPress={() => onTask('cancel')} />
            </Fill>
          </Row>
        )}
      </Column>
    </Card>
  );
}

function Status({ rental, part, now }: StatusProps): ReactElement | null {
  const { t } = useTranslation('host');
  const format = useFormat();
  const away = (at: number): { time: string } => ({
    time: format.duration(Math.abs(at - now) / SECOND),
  });

  if (part === 'coming') return null;
  if (part === 'overdue')
    return (
      <Badge status="danger" icon="alert-circle" label={t('status.overdue', away(rental.endsAt))} />
    );
  if (part === 'out')
    return (
      <Badge status="success" icon="time-outline" label={t('status.out', away(rental.endsAt))} />
    );
  if (rental.state === 'completed')
    return <Badge status="success" icon="checkmark" label={t('status.returned')} />;
  if (part === 'ended') return <Badge status="danger" icon="close" label={t('status.cancelled')} />;
  if (rental.delay === 'waiting')
    return <Badge status="warning" icon="warning-outline" label={t('status.delayed')} />;
  if (now >= rental.scheduledFor)
    return <Badge status="warning" icon="time-outline" label={t('status.waiting')} />;
  return <Badge icon="time-outline" label={t('status.startsIn', away(rental.scheduledFor))} />;
}

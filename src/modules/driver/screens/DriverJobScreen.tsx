import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingState, Ride } from '@domain/booking/booking';
import {
  Avatar,
  Banner,
  Button,
  Divider,
  Fill,
  LabelValue,
  MapSheet,
  MapTop,
  Row,
  StopsTimeline,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { callNumber, openDirections } from '@/components/links';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useMapRoom } from '@/map/useMapRoom';
import { useTrack } from '../store';
import { useStacked } from '@/theme';
import { CancelJob } from '../components/CancelJob/CancelJob';
import { JobMap } from '../components/JobMap/JobMap';
import { JobStep, type Leg } from '../components/JobStep/JobStep';
import { TroubleBanner } from '../components/TroubleBanner/TroubleBanner';
import { styles } from './styles';

const LEGS: Partial<Record<BookingState, Leg>> = { arrived: 'atPickup', in_progress: 'onTrip' };

export function DriverJobScreen({ job }: { job: Ride }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const tight = useStacked();
  const room = useMapRoom();
  const finished = useTrack(track => track.finished);

  const leg = LEGS[job.state] ?? 'toPickup';
  const target = leg === 'onTrip' ? job.dropoff : job.pickup;
  const { name, phone } = job.rider;
  const showsNote = job.note !== '' && leg !== 'onTrip';
  const dueAt = job.scheduledFor ?? job.approach?.etaAt;
  useAnnouncement(t(`job.${leg}`));

  return (
    <View style={styles.screen}>
      <JobMap {...room.map} job={job} approaching={leg === 'toPickup'} />
      <MapTop {...room.top}>
        {finished ? (
          <Banner
            floating
            status="success"
            icon="cloud-upload-outline"
            title={t('job.queued')}
            message={tight ? undefined : t('job.queuedHelp')}
          />
        ) : (
          <TroubleBanner floating />
        )}
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={showsNote ? 228 : 142}
        title={
          <>
            <Text variant="heading" role="heading">
              {t(`job.${leg}`)}
            </Text>
            {!tight && <Text tone="muted">{target.label}</Text>}
          </>
        }
        footer={<JobStep job={job} leg={leg} />}
      >
        <Row gap="md">
          {!tight && <Avatar name={name} />}
          <Fill>
            <Text variant="strong">{name}</Text>
            {leg === 'toPickup' && dueAt !== undefined && (
              <Text tone="muted">
                {t(job.scheduledFor === null ? 'job.expectedAt' : 'job.bookedFor', {
                  time: format.time(dueAt),
                })}
              </Text>
            )}
            {leg === 'atPickup' && <Text tone="muted">{t('job.riderTold')}</Text>}
          </Fill>
        </Row>
        {showsNote && <Banner icon="chatbubble-outline" title={t('job.note')} message={job.note} />}
        <Row wrap>
          {phone !== null && (
            <Button
              variant="outlined"
              icon="call-outline"
              label={t('common:call')}
              onPress={() => callNumber(phone)}
              style={styles.action}
            />
          )}
          <Button
            variant="outlined"
            icon="navigate-outline"
            label={t('job.directions')}
            onPress={() => openDirections(target)}
            style={styles.action}
          />
        </Row>
        <Divider />
        <StopsTimeline
          pickup={job.pickup.label}
          destination={job.dropoff.label}
          destinationDetail={`${format.distance(job.estDistanceM)} · ${format.duration(job.estDurationS)}`}
        />
        <LabelValue label={t('job.fare')} value={format.money(job.quoteOre)} />
        {leg !== 'onTrip' && <CancelJob bookingId={job.id} />}
      </MapSheet>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatStopLabel } from '@domain/shared/places';
import { Banner, Button, Divider, LabelValue, MapSheet, MapTop, Row, Text } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { callNumber, openDirections } from '@/components/links';
import { useFormat } from '@/i18n/format';
import { useMapRoom } from '@/map/useMapRoom';
import { useStacked } from '@/theme';
import { CancelJob } from '../components/CancelJob/CancelJob';
import { Itinerary } from '../components/Itinerary/Itinerary';
import { JobBanner } from '../components/JobBanner/JobBanner';
import { JobMap } from '../components/JobMap/JobMap';
import { CompleteStep } from '../components/JobStep/CompleteStep';
import { JobStep } from '../components/JobStep/JobStep';
import { RefusedSteps } from '../components/RefusedSteps/RefusedSteps';
import { RiderDetails } from '../components/RiderDetails/RiderDetails';
import { TravelFacts } from '../components/TravelFacts/TravelFacts';
import { getNextStepName, getNextWaypoint, type LiveJob } from '../job/steps';
import { styles } from './styles';

/** The heights of what the collapsed sheet shows, in points. */
const PEEK = { riderAndActions: 150, note: 90, placedByHand: 160 };

export function DriverJobScreen({ job }: { job: LiveJob }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const isStacked = useStacked();
  const room = useMapRoom();

  const stepName = getNextStepName(job);
  const waypoint = getNextWaypoint(job);
  const isOnTrip = job.state === 'in_progress';
  const { phone } = job.rider;
  const showsNote = job.note !== '' && !isOnTrip;
  const heading = t(`job.heading.${stepName}`, {
    number: job.passedStopCount + 1,
    total: job.stops.length,
  });
  useAnnouncement(`${heading}: ${waypoint.label}`);

  return (
    <View style={styles.screen}>
      <JobMap {...room.map} job={job} />
      <MapTop {...room.top}>
        <JobBanner job={job} compact={room.tight} />
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={
          PEEK.riderAndActions +
          (showsNote ? PEEK.note : 0) +
          (waypoint.placedByHand ? PEEK.placedByHand : 0)
        }
        title={
          <>
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            {!isStacked && <Text tone="muted">{formatStopLabel(waypoint, job.pickup)}</Text>}
          </>
        }
        footer={<JobStep job={job} />}
      >
        <RefusedSteps />
        {isStacked && <Text variant="strong">{formatStopLabel(waypoint, job.pickup)}</Text>}
        <RiderDetails job={job} />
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
            onPress={() => openDirections(waypoint)}
            style={styles.action}
          />
        </Row>
        {waypoint.placedByHand && (
          <Banner
            icon="pin-outline"
            title={t('job.placedByHand')}
            message={t('job.placedByHandHelp')}
            action={{
              label: t('job.searchAddress'),
              onPress: () => openDirections(formatStopLabel(waypoint, null)),
            }}
          />
        )}
        <Divider />
        <TravelFacts party={job} />
        <Itinerary
          trip={job}
          passedStopCount={job.passedStopCount}
          destinationDetail={`${format.distance(job.estDistanceM)} · ${format.duration(job.estDurationS)}`}
        />
        <LabelValue label={t('job.fare')} value={format.money(job.quoteOre)} />
        {!isOnTrip && <CancelJob job={job} />}
        {stepName === 'passStop' && !job.isCompleting && <CompleteStep job={job} />}
      </MapSheet>
    </View>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { Vibration } from 'react-native';
import { useDriver } from '../store';
import type { DriverTabParams } from '../navigation/routes';
import { liveJob } from '../shift/choices';
import { useOpenOffer } from '../shift/useOpenOffer';
import { DriverHomeScreen } from './DriverHomeScreen';
import { DriverJobScreen } from './DriverJobScreen';
import { OfferScreen } from './OfferScreen';

const BUZZ = [0, 400, 200, 400];

/** What shows follows from the driver's work, so a restart lands in the right place. */
export function DriveScreen({
  navigation,
}: BottomTabScreenProps<DriverTabParams, 'Drive'>): ReactElement {
  const job = useDriver(liveJob);
  const offer = useOpenOffer();
  const cancelledId = useDriver(driver =>
    driver.job?.state === 'cancelled_by_rider' ? driver.job.id : undefined,
  );
  const [jobId, offerId] = [job?.id, offer?.id];

  useEffect(() => {
    if (jobId ?? offerId) navigation.navigate('Drive');
  }, [navigation, jobId, offerId]);
  useBuzzFor(offerId);
  useBuzzFor(cancelledId);

  if (job) return <DriverJobScreen key={job.id} job={job} />;
  if (offer) return <OfferScreen key={offer.id} offer={offer} />;
  return <DriverHomeScreen />;
}

/** For news that a driver with eyes on the road must not miss. */
function useBuzzFor(newsId: string | undefined): void {
  useEffect(() => {
    if (newsId) Vibration.vibrate(BUZZ);
  }, [newsId]);
}

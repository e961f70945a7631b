import { useEffect, type ReactElement } from 'react';
import type { Offer } from '@domain/ride/offer';
import { useLiveJob } from '../job/liveJob';
import type { DriverTabProps } from '../navigation/routes';
import { DriverHomeScreen } from './DriverHomeScreen';
import { DriverJobScreen } from './DriverJobScreen';
import { OfferScreen } from './OfferScreen';

interface Props extends DriverTabProps<'Drive'> {
  offer: Offer | undefined;
}

/** What shows follows from the driver's work, so a restart lands in the right place. */
export function DriveScreen({ navigation, offer }: Props): ReactElement {
  const job = useLiveJob();
  const workId = job?.id ?? offer?.id;

  useEffect(() => {
    if (workId) navigation.navigate('Drive');
  }, [navigation, workId]);

  if (job) return <DriverJobScreen key={job.id} job={job} />;
  if (offer) return <OfferScreen key={offer.id} offer={offer} />;
  return <DriverHomeScreen navigation={navigation} />;
}

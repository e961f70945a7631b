import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE, SECOND } from '@domain/shared/time';
import { i18n } from '@/i18n';
import { useSession } from '@/modules/auth';
import { useServices, type AppServices } from '@/services/services';
import { call } from '@/services/commands';
import { writeDriverOffline, writeOfflineAtSignOut } from '../queries';
import { useDriver, useDriverSignals } from '../store';
import { chosenVehicle, liveJob } from './choices';
import { sharePosition } from './sharePosition';
import { subscribeToGps } from './subscribeToGps';
import { subscribeToWork } from './subscribeToWork';

/** Holds the GPS, the screen and the background task until the returned function is called. */
function stayOnDuty({ firebase, location, keepAwake }: AppServices, driverId: string): () => void {
  const releases = [
    subscribeToGps(location),
    keepAwake(),
    writeOfflineAtSignOut(firebase, driverId),
    location.keepRunningInBackground(i18n.t('notice', { ns: 'driver', returnObjects: true })),
  ];
  return () => {
    releases.forEach(release => release());
    // Android also unmounts the app when it recreates the activity, which must not end the shift.
    if (useSession.getState().mode !== 'driver') useDriver.setState({ online: false });
    if (!useDriver.getState().online) void writeDriverOffline(firebase, driverId);
  };
}

/** True once the server's time is known, without which a position cannot be dated. */
function useClockIsSet(enabled: boolean): boolean {
  const { firebase } = useServices();
  const { data = false } = useQuery({
    queryKey: ['driverClock'],
    queryFn: () => call(firebase, 'ping', {}).then(() => true),
    enabled,
    // Positions wait on this, so it must not depend on the phone noticing its signal.
    networkMode: 'always',
    refetchInterval: ({ state }) => (state.data ? 5 * MINUTE : 3 * SECOND),
    refetchIntervalInBackground: true,
  });
  return data;
}

/** Everything that runs behind the driver's screens. Leaving driver mode ends the shift. */
export function useShift(driverId: string): void {
  const services = useServices();
  const { firebase } = services;
  const online = useDriver(driver => driver.online);
  const vehicle = useDriver(chosenVehicle);
  const job = useDriver(liveJob);
  const denied = useDriverSignals(signals => signals.gps === 'denied');
  const clockIsSet = useClockIsSet(online);

  const jobId = job?.id;
  const vehicleId = job?.vehicleId ?? vehicle?.id;
  const serviceCode = job?.serviceCode ?? vehicle?.serviceCode;
  const mustStop = online && !job && (denied || !vehicle);

  useEffect(() => subscribeToWork(firebase, driverId), [firebase, driverId]);

  useEffect(() => {
    if (mustStop) useDriver.setState({ online: false });
  }, [mustStop]);

  useEffect(
    () => (online ? stayOnDuty(services, driverId) : undefined),
    [services, driverId, online],
  );

  useEffect(() => {
    if (!online || !clockIsSet || !vehicleId || !serviceCode) return;
    return sharePosition(firebase, { driverId, vehicleId, serviceCode }, jobId ? 'onJob' : 'idle');
  }, [firebase, driverId, online, clockIsSet, vehicleId, serviceCode, jobId]);
}

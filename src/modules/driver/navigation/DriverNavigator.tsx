import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderScreenBoundary, TabBar } from '@/components';
import { useWorkQueryRefresh } from '../hooks/workQueries';
import { DriveScreen } from '../screens/DriveScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { PreordersScreen } from '../screens/PreordersScreen';
import { isHost, isHostOnly, liveJob } from '../shift/choices';
import { useAlerts } from '../shift/useAlerts';
import { useOpenOffer } from '../shift/useOpenOffer';
import { useShift } from '../shift/useShift';
import { useDriver } from '../store';
import type { DriverTabParams } from './routes';

const Tabs = createBottomTabNavigator<DriverTabParams>();
const ICONS = {
  Drive: 'speedometer',
  Preorders: 'calendar',
  Hosting: 'key',
  History: 'receipt',
  Profile: 'person',
} as const;

interface Props {
  driverId: string;
  /** The tabs that other areas of the app own. */
  Hosting: ComponentType;
  Profile: ComponentType;
}

export function DriverNavigator({ driverId, Hosting, Profile }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const hostsRentals = useDriver(isHost);
  const takesRides = !useDriver(isHostOnly);
  const offer = useOpenOffer();
  // Without the tabs, a driver cannot sign out or leave driver mode in the middle of a job.
  const onJob = useDriver(driver => liveJob(driver) !== null);
  useShift(driverId);
  useAlerts(offer?.id);
  useWorkQueryRefresh();

  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      tabBar={props => <TabBar {...props} icons={ICONS} hidden={onJob || offer !== undefined} />}
    >
      {takesRides && (
        <>
          <Tabs.Screen name="Drive">
            {props => <DriveScreen {...props} offer={offer} />}
          </Tabs.Screen>
          <Tabs.Screen name="Preorders" component={PreordersScreen} />
        </>
      )}
      {hostsRentals && <Tabs.Screen name="Hosting" component={Hosting} />}
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Profile" component={Profile} />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderScreenBoundary, TabBar } from '@/components';
import { useDriver } from '../store';
import { DriveScreen } from '../screens/DriveScreen';
import { isHost, liveJob } from '../shift/choices';
import { useShift } from '../shift/useShift';
import type { DriverTabParams } from './routes';

const Tabs = createBottomTabNavigator<DriverTabParams>();
const ICONS = { Drive: 'speedometer', Hosting: 'key', Profile: 'person' } as const;

interface Props {
  driverId: string;
  /** The tabs that other areas of the app own. */
  Hosting: ComponentType;
  Profile: ComponentType;
}

export function DriverNavigator({ driverId, Hosting, Profile }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const host = useDriver(isHost);
  // Without the tabs, a driver cannot sign out or leave driver mode in the middle of a job.
  const onJob = useDriver(driver => liveJob(driver) !== null);
  useShift(driverId);

  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} icons={ICONS} hidden={onJob} />}
    >
      <Tabs.Screen name="Drive" component={DriveScreen} options={{ title: t('tabs.drive') }} />
      {host && (
        <Tabs.Screen name="Hosting" component={Hosting} options={{ title: t('tabs.rentals') }} />
      )}
      <Tabs.Screen name="Profile" component={Profile} options={{ title: t('tabs.profile') }} />
    </Tabs.Navigator>
  );
}

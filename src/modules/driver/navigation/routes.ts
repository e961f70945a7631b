import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export type DriverTabParams = Record<
  'Drive' | 'Preorders' | 'Hosting' | 'History' | 'Profile',
  undefined
>;

export type DriverTabProps<Name extends keyof DriverTabParams> = BottomTabScreenProps<
  DriverTabParams,
  Name
>;

import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RidesParams = Record<'Home' | 'ServicePicker', undefined>;

export type TabParams = Record<'Rentals' | 'Trips' | 'Profile', undefined> & {
  Rides: NavigatorScreenParams<RidesParams> | undefined;
};

/** The root stack's routes. Each area adds its own beside the list of its screens. */
export interface RootRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Driver: undefined;
}

export type RootParams = { [Name in keyof RootRoutes]: RootRoutes[Name] };
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export const Stack = createNativeStackNavigator<RootParams>();

/** For asking which screen is in front. Only screens navigate. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}

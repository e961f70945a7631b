import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import type { Permission } from '@/services/ports';

// Android grants precise location only when it is asked for together with approximate.
const WANTED =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function verdict(statuses: Record<string, string>): Permission {
  return Object.values(statuses).includes('granted') ? 'granted' : 'denied';
}

export const checkPermission = (): Promise<Permission> => checkMultiple(WANTED).then(verdict);
export const requestPermission = (): Promise<Permission> => requestMultiple(WANTED).then(verdict);

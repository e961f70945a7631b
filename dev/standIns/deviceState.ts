import type { Point } from '@domain/shared/geometry';
import type { Permission } from '@/services/ports';

/** What a phone's sensors and settings would say. */
export interface DeviceState {
  /** Null when there is no GPS signal. */
  position: Point | null;
  locationPermission: Permission;
  pushPermission: Permission;
  fontScale: number;
  /** If false, the browser's map renders only its markers, since software WebGL is slow. */
  mapTiles: boolean;
  /** Whom Google or Apple vouch for. Null is backing out of their sheet. */
  socialAccount: { email: string; name: string } | null;
}

/** Calls that leave no trace on the screen, counted since the page loaded. */
export interface DeviceCalls {
  offerSoundCount: number;
  appleRevocationCount: number;
}

/** `window.fjordveiDev` in the browser. */
export interface DeviceRemote {
  set(change: Partial<DeviceState>): void;
  /** What the app is asking of the phone right now. */
  holds(): { screenAwake: boolean; background: boolean };
  getCalls(): DeviceCalls;
}

/** Holds any part of a DeviceState as JSON in the browser's localStorage. */
export const DEVICE_STORAGE_KEY = 'fjordvei-dev/device';

export const AKER_BRYGGE: Point = { lat: 59.9106, lng: 10.7277 };

export const DEFAULT_DEVICE: DeviceState = {
  position: AKER_BRYGGE,
  locationPermission: 'granted',
  pushPermission: 'granted',
  fontScale: 1,
  mapTiles: true,
  socialAccount: { email: 'social@fjordvei.test', name: 'Sample Social' },
};

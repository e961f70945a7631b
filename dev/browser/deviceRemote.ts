import { deviceCalls, useDevice, useHolds } from '../standIns/device';
import { DEVICE_STORAGE_KEY, type DeviceRemote } from '../standIns/deviceState';

/** Keeps the stand-in device's settings over a reload, and lets tests change them. */
export function connectDeviceToPage(): void {
  useDevice.setState(JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'));
  useDevice.subscribe(state => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));

  const fjordveiDev: DeviceRemote = {
    set: change => useDevice.setState(change),
    getCalls: () => deviceCalls,
    holds() {
      const { screenAwake, background } = useHolds.getState();
      return { screenAwake: screenAwake > 0, background: background > 0 };
    },
  };
  Object.assign(window, { fjordveiDev });
}

import { DeviceEventEmitter } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

export function setLocationPermission(status) {
  const answer = async names => Object.fromEntries(names.map(name => [name, status]));
  checkMultiple.mockImplementation(answer);
  requestMultiple.mockImplementation(answer);
}

export function emitPosition({ lat, lng, heading = -1, speed = 0, timestamp = Date.now() }) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng, accuracy: 5, heading, speed },
    timestamp,
  });
}

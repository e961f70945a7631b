export { Random } from './random';
export { createStreetPath } from './streetPath';
export { TrackRecorder } from './TrackRecorder';

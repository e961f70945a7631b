import { startForTests } from '../emulator/forTests';
import { startEmulators } from '../../dev/emulator/launcher';

export default () =>
  startForTests(() => startEmulators({ only: ['firestore'], withoutRules: true }));

import { startForTests } from '../emulator/forTests';
import { startEmulators } from '../emulator/launcher';

export default () => startForTests(() => startEmulators({ only: ['firestore'] }));

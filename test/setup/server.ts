import { emulatorsForTests } from '../emulator/forTests';

export default () => emulatorsForTests(['auth', 'firestore']);

import { runCommand } from '../../scripts/command';
import { startEmulators } from './launcher';

runCommand(async () => {
  const emulators = await startEmulators({ only: ['auth', 'firestore'] });
  console.log('Auth and Firestore are up. Run tests with FJORDVEI_REUSE=1, and stop with Ctrl-C.');
  await emulators.ended;
});

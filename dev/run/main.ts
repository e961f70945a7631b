import { parseArgs, styleText } from 'node:util';
import { setLogLevel } from 'firebase/firestore';
import { runCommand, SetupError } from '../../scripts/command';
import { fromRoot } from '../../scripts/root';
import { PORTS } from '../emulator/ports';
import accounts from '../accounts.json';
import { APP_URL } from './app';
import { startStack } from './stack';

function welcome({ fleet, temporary }: { fleet: boolean; temporary: boolean }): string {
  return [
    '',
    `  ${styleText('bold', 'Fjordvei')}  ${APP_URL}`,
    `  Mail      http://localhost:${PORTS.inbox}`,
    '',
    '  Test logins',
    ...accounts.map(
      ({ role, email, password }) => `    ${role.padEnd(8)}${email.padEnd(22)}${password}`,
    ),
    '',
    fleet
      ? '  Simulated drivers take your rides. To drive yourself: npm run dev -- --no-fleet'
      : '  Nobody is driving. Sign in as the driver in a private window to take rides.',
    temporary
      ? '  Ctrl-C stops everything. Nothing is kept.'
      : '  Ctrl-C stops everything and keeps your data. Delete .dev-data to start afresh.',
    '',
  ].join('\n');
}

/** The listeners stay, since npm and tsx pass on a Ctrl-C that has already reached us. */
function askedToStop(): Promise<void> {
  return new Promise(resolve => process.on('SIGINT', () => resolve()));
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'no-fleet': { type: 'boolean' },
      temporary: { type: 'boolean' },
      inspect: { type: 'boolean' },
    },
  });
  const choices = { fleet: !values['no-fleet'], temporary: values.temporary ?? false };
  const stack = await startStack({
    app: 'live',
    watch: true,
    inspect: values.inspect,
    fleet: choices.fleet,
    dataDir: choices.temporary ? undefined : fromRoot('.dev-data'),
    onProgress: console.log,
    onOutput: console.log,
  });
  console.log(welcome(choices));

  const crashed = await Promise.race([askedToStop(), stack.ended.then(() => true)]);
  if (crashed) throw new SetupError('The Firebase emulators stopped. Run `npm run dev` again.');
  console.log('\nStopping…');
  // Firestore's client would report the emulator's going as an error.
  setLogLevel('silent');
  await stack.stop();
});

import { ensurePack } from '@geo/build/ensurePack';
import { runCommand, SetupError } from '../command';
import { buildFunctions } from '../functions/release';
import { proveStandalone } from '../functions/standalone';
import { megabytes, phoneFaults, toolingFaults } from './checks';
import { bundleForPhone } from './phone';

function refuse(bundle: string, faults: string[]): void {
  if (faults.length === 0) return;
  throw new SetupError(faults.map(fault => `The ${bundle} bundle ${fault}.`).join('\n'));
}

runCommand(async () => {
  await ensurePack({ report: console.log });

  for (const platform of ['android', 'ios'] as const) {
    console.log(`Bundling for ${platform}…`);
    const bundle = bundleForPhone(platform);
    refuse(platform, phoneFaults(bundle));
    console.log(`dist/${platform}: ${megabytes(bundle.hermesBytes)} of Hermes bytecode`);
  }

  console.log('Building the functions…');
  const { outDir, inputs } = await buildFunctions();
  refuse('functions', toolingFaults(inputs));
  const names = await proveStandalone(outDir);
  console.log(`dist/functions: ${names.length} functions, which install and load by themselves`);
});

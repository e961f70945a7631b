import path from 'node:path';
import { ensurePack } from '@geo/build/ensurePack';
import { runCommand } from '../command';
import { buildFunctions } from './release';

runCommand(async () => {
  await ensurePack({ report: console.log });
  const { outDir } = await buildFunctions();
  console.log(`Built ${path.relative(process.cwd(), outDir)}.`);
});

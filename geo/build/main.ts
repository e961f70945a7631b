import { parseArgs } from 'node:util';
import { run } from '../cli/run';
import { ensurePack } from './ensurePack';

run(async () => {
  const { values } = parseArgs({
    options: {
      areas: { type: 'string' },
      data: { type: 'string' },
      out: { type: 'string' },
      'if-stale': { type: 'boolean' },
    },
  });
  const packDir = await ensurePack({
    areasDir: values.areas,
    dataDir: values.data,
    outDir: values.out,
    force: !values['if-stale'],
    report: console.log,
  });
  console.log(`The pack in ${packDir} is up to date.`);
});

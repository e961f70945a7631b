import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { ensurePack } from '../build/ensurePack';
import { readStamp } from '../build/fingerprint';
import { DEFAULT_DIRECTORIES } from '../build/directories';
import { InputError } from '../inputError';
import { openGeo } from '../open';
import { answer, REQUESTS } from './answer';
import { run } from './run';

const USAGE = [
  'npm run geo -- [--pack DIR] [request]',
  'Without a request, one is read from each line of standard input.',
  ...REQUESTS.map(request => `  ${request}`),
].join('\n');

run(async () => {
  const { values, positionals } = parseArgs({
    // A space keeps a point south of the equator from being taken for an option.
    args: process.argv.slice(2).map(arg => arg.replace(/^-\d/, ' $&')),
    options: { pack: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);

  const packDir = values.pack ?? DEFAULT_DIRECTORIES.outDir;
  if (!readStamp(packDir)) {
    if (values.pack) throw new InputError(`There is no pack in ${packDir}. Run npm run geo:build.`);
    await ensurePack({ report: console.error });
  }
  const geo = openGeo(packDir);

  const hasRequest = positionals.length > 0;
  if (!hasRequest && process.stdin.isTTY) console.error(USAGE);
  const requests = hasRequest ? [positionals.join(' ')] : createInterface({ input: process.stdin });
  for await (const request of requests) {
    if (request.trim()) console.log(JSON.stringify(answer(geo, request)));
  }
});

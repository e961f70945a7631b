// Runs the Firebase CLI for as long as the launcher stays connected. However the launcher ends,
// by Ctrl-C, a crash or a kill, the emulators' data is saved and none of them is left running.
const { execFile, spawn } = require('node:child_process');
const { rmSync } = require('node:fs');

const PATIENCE_MS = 30_000;

const [workDir, ...startArguments] = process.argv.slice(2);
const cli = spawn('firebase', startArguments, { cwd: workDir, detached: true });

// Sent once the emulators are ready. Saving before then would replace the data with a part of it.
let ready = { processIds: [], saveArguments: undefined };
process.once('message', message => (ready = message));

for (const stream of [cli.stdout, cli.stderr]) {
  stream.on('data', chunk => process.stdout.write(chunk));
}
// Once the launcher is gone there is nobody to read the output.
process.stdout.on('error', () => {});

function stop(saveError) {
  if (saveError) console.log(`Error: The data was not saved. ${saveError.message}`);
  cli.kill('SIGTERM');
  // Until Java's process is known, only the CLI can end it.
  if (ready.processIds.length > 0) setTimeout(() => cli.kill('SIGKILL'), PATIENCE_MS);
}

process.once('disconnect', () => {
  if (ready.saveArguments) execFile('firebase', ready.saveArguments, { cwd: workDir }, stop);
  else stop();
});

cli.once('exit', () => {
  // The CLI's process group holds the functions' workers. Java leads a group of its own.
  for (const group of [cli.pid, ...ready.processIds]) {
    try {
      process.kill(-group, 'SIGKILL');
    } catch {
      // It has already ended, as it should have.
    }
  }
  rmSync(workDir, { recursive: true, force: true, maxRetries: 3 });
});
cli.once('close', () => process.stdout.write('', () => process.exit()));

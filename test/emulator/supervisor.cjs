// Runs the Firebase CLI for as long as the launcher stays connected. However the launcher ends,
// by Ctrl-C, a crash or a kill, the CLI gets the single signal that makes it save and stop cleanly.
const { spawn } = require('node:child_process');
const { rmSync } = require('node:fs');

const PATIENCE_MS = 30_000;

const [workDir, command, ...args] = process.argv.slice(2);
const cli = spawn(command, args, { cwd: workDir, detached: true });

for (const stream of [cli.stdout, cli.stderr]) {
  stream.on('data', chunk => process.stdout.write(chunk));
}
// Once the launcher is gone there is nobody to read the output.
process.stdout.on('error', () => {});

process.once('disconnect', () => {
  cli.kill('SIGTERM');
  // On a second signal the CLI kills its emulators without waiting for them.
  setInterval(() => cli.kill('SIGTERM'), PATIENCE_MS);
});

// The CLI's process group holds the functions' workers. Java leads a group of its own.
const groups = [cli.pid];
process.on('message', pids => groups.push(...pids));

cli.once('exit', code => {
  for (const group of groups) {
    try {
      process.kill(-group, 'SIGKILL');
    } catch {
      // It has already ended, as it should have.
    }
  }
  rmSync(workDir, { recursive: true, force: true, maxRetries: 3 });
  process.exitCode = code ?? 1;
});
cli.once('close', () => process.stdout.write('', () => process.exit()));

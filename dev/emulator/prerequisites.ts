import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { SetupError } from '../../scripts/command';
import { HOST, PORTS, type PortName } from './ports';

/** The full path of the first of these programs that is on PATH. */
export function findProgram(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

export function requireProgram(name: string, advice: string): void {
  if (!findProgram(name)) throw new SetupError(`\`${name}\` is not on PATH. ${advice}`);
}

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, HOST, () => probe.close(() => resolve(true)));
  });
}

export async function requireFreePorts(names: readonly PortName[]): Promise<void> {
  for (const name of names) {
    if (await isFree(PORTS[name])) continue;
    throw new SetupError(
      `Port ${PORTS[name]} (${name}) is in use. Stop what is using it, or move every port by setting FJORDVEI_PORT_OFFSET to another multiple of 100.`,
    );
  }
}

export async function requireListening(name: PortName, advice: string): Promise<void> {
  if (await isFree(PORTS[name]))
    throw new SetupError(`Nothing is on port ${PORTS[name]}. ${advice}`);
}

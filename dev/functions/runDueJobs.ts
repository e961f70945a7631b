import { PROJECT_ID, REGION, urlOf } from '../emulator/ports';

async function post(name: string, body: object = {}): Promise<void> {
  const url = `${urlOf('functions')}/${PROJECT_ID}/${REGION}/${name}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${name} answered ${response.status}.`);
}

/** Runs the jobs that are due now. */
export function sweepJobs(): Promise<void> {
  return post('sweepJobs');
}

/** Resolves once no job is due or running. */
export function runDueJobs(): Promise<void> {
  return post('runDueJobs');
}

export interface ConsoleChanges {
  collection: string;
  ids: string[];
}

export function runConsoleTriggers(changes: ConsoleChanges): Promise<void> {
  return post('runConsoleTriggers', changes);
}

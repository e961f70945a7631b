import { PROJECT_ID, REGION, urlOf } from '../../test/emulator/ports';

/** Resolves once no job is due or running. */
export async function runDueJobs(): Promise<void> {
  const url = `${urlOf('functions')}/${PROJECT_ID}/${REGION}/runDueJobs`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`runDueJobs answered ${response.status}.`);
}

import { writeDocuments } from '../../../dev/admin';
import { inbox } from '../../../dev/mail/inbox';
import { sampleDocuments } from '../../../dev/sample';
import { PROJECT_ID, urlOf } from '../../../dev/emulator/ports';

/** Back to the sample data, the real time and an empty inbox. */
export async function resetStack(): Promise<void> {
  const documents = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${urlOf('firestore')}/${documents}`, { method: 'DELETE' });
  if (!response.ok) throw new Error(`The database was not emptied: ${await response.text()}`);
  await writeDocuments(sampleDocuments());
  await inbox.clear();
}

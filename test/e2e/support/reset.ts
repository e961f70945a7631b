import { writeDocuments } from '../../../dev/admin';
import { inbox } from '../../../dev/mail/inbox';
import { sampleDocuments } from '../../../dev/sample';
import { PROJECT_ID, urlOf } from '../../../dev/emulator/ports';

const MAX_CLEAR_ATTEMPTS = 5;
const HTTP_CONFLICT = 409;

/** The emulator answers with a conflict while a job of the previous test is in a transaction. */
async function clearDatabase(): Promise<void> {
  const documents = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  for (let attempt = 1; ; attempt++) {
    const response = await fetch(`${urlOf('firestore')}/${documents}`, { method: 'DELETE' });
    if (response.ok) return;
    if (response.status !== HTTP_CONFLICT || attempt === MAX_CLEAR_ATTEMPTS) {
      throw new Error(`The database was not emptied: ${await response.text()}`);
    }
  }
}

/** Back to the sample data, the real time and an empty inbox. */
export async function resetStack(): Promise<void> {
  await clearDatabase();
  await writeDocuments(sampleDocuments());
  await inbox.clear();
}

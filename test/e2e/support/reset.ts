import { readFileSync } from 'node:fs';
import { writeDocuments } from '../../../dev/admin';
import { inbox } from '../../../dev/mail/inbox';
import { sampleDocuments } from '../../../dev/sample';
import { PROJECT_ID, urlOf } from '../../../dev/emulator/ports';
import { fromRoot } from '../../../scripts/root';

const PROJECT_URL = `${urlOf('firestore')}/emulator/v1/projects/${PROJECT_ID}`;
const DENY_ALL_RULES =
  "rules_version = '2'; service cloud.firestore { match /{path=**} { allow read: if false; } }";
const MAX_CLEAR_ATTEMPTS = 5;
const HTTP_CONFLICT = 409;

/** The emulator answers with a conflict while a job of the previous test is in a transaction. */
async function clearDatabase(): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    const response = await fetch(`${PROJECT_URL}/databases/(default)/documents`, {
      method: 'DELETE',
    });
    if (response.ok) return;
    if (response.status !== HTTP_CONFLICT || attempt === MAX_CLEAR_ATTEMPTS) {
      throw new Error(`The database was not emptied: ${await response.text()}`);
    }
  }
}

async function loadRules(content: string): Promise<void> {
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  const response = await fetch(`${PROJECT_URL}:securityRules`, { method: 'PUT', body });
  if (!response.ok) throw new Error(`The rules were not loaded: ${await response.text()}`);
}

/** Back to the sample data, the real time and an empty inbox. */
export async function resetStack(): Promise<void> {
  // The emulator keeps the listeners of closed pages, and each adds up to 10 ms to every write in its
  // collection. It removes a listener when the rules deny it an update.
  await loadRules(DENY_ALL_RULES);
  try {
    await writeDocuments({ 'bookings/temporary': {}, 'offers/temporary': {} });
    await clearDatabase();
    await writeDocuments(sampleDocuments());
  } finally {
    await loadRules(readFileSync(fromRoot('firestore.rules'), 'utf8'));
  }
  await inbox.clear();
}

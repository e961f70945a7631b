import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startEmulators } from '../../dev/emulator/launcher';
import { PROJECT_ID, urlOf } from '../../dev/emulator/ports';

/** Creates documents until one is not acknowledged, and adds the ids of the others to `ids`. */
async function writeUntilRefused(ids: string[]): Promise<void> {
  const documentsUrl = `${urlOf('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  for (;;) {
    const id = `booking-${ids.length}-id`;
    const response = await fetch(`${documentsUrl}/bookings?documentId=${id}`, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: '{}',
    }).catch(() => null);
    if (!response?.ok) return;
    ids.push(id);
    await sleep(20);
  }
}

/** An export holds each document's id as plain text. */
function readExport(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join();
}

test('saves every write that it acknowledges, also during the shutdown', async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'fjordvei-data-'));
  onTestFinished(() => rmSync(temporaryDirectory, { recursive: true }));
  const dataDir = path.join(temporaryDirectory, 'data');
  const emulators = await startEmulators({ only: ['firestore'], dataDir });

  const acknowledgedIds: string[] = [];
  const writing = writeUntilRefused(acknowledgedIds);
  await vi.waitUntil(() => acknowledgedIds.length >= 3, { timeout: 30_000 });
  await emulators.stop();
  await writing;

  const savedData = readExport(dataDir);
  expect(acknowledgedIds.filter(id => !savedData.includes(id))).toEqual([]);
});

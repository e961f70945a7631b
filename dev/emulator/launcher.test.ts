import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startEmulators } from './launcher';
import { HOST, PORTS } from './ports';
import { requireFreePorts } from './prerequisites';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test('sets of ports that are whole hundreds apart never collide', () => {
  const endings = Object.values(PORTS).map(port => port % 100);
  expect(new Set(endings).size).toBe(endings.length);
});

test('a missing Firebase CLI gets one line that says how to install it', async () => {
  vi.stubEnv('PATH', '');
  await expect(startEmulators({ only: ['firestore'] })).rejects.toThrow(
    '`firebase` is not on PATH. Install it with `npm install -g firebase-tools@14`.',
  );
});

test('a busy port gets one line that names it and the way round', async () => {
  const other = createServer().listen(0, HOST);
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const { port } = other.address();
  vi.spyOn(PORTS, 'app', 'get').mockReturnValue(port);
  await expect(requireFreePorts(['app'])).rejects.toThrow(
    new RegExp(`^Port ${port} \\(app\\) is in use\\..*FJORDVEI_PORT_OFFSET.*$`),
  );
});

import { expect, test, vi } from 'vitest';

test('the production entry checks its settings before the first call', async () => {
  vi.stubEnv('SMTP_URL', '');
  const { ping } = await import('.');
  await expect(ping.run({ data: {} })).rejects.toThrow('SMTP_URL is missing');
});

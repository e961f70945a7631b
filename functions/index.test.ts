import { expect, test, vi } from 'vitest';

test('the production entry checks its settings before the first call', async () => {
  vi.stubEnv('SMTP_URL', '');
  const { api } = await import('.');
  await expect(api.run({ data: {} })).rejects.toThrow('SMTP_URL is missing');
});

import { QueryClient } from '@tanstack/react-query';

/** Screens offer their own retry, and a command sent offline must fail now, not run later. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
});

import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Kept for good: the saved copy decides how long data lasts.
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: Infinity,
      refetchOnReconnect: 'always',
    },
    // Never paused to be sent later, and forgotten at once: a mutation may hold a password.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

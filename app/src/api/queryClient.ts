import { QueryClient } from '@tanstack/react-query';
import { onAccountChange } from '../auth/session';
import { ApiError } from './ApiError';

const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) =>
        failures < MAX_RETRIES && error instanceof ApiError && error.isTemporary,
    },
    // An action fails at once when offline, rather than happening later unannounced.
    mutations: { networkMode: 'always' },
  },
});

onAccountChange(() => queryClient.clear());

import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../ui/toast';

export const queryClient = new QueryClient({
  // A request is tried even when the system reports no network, so that it fails at once and is never left paused.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
  // No failure is silent: a mutation that does not show its own gets a toast.
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.showsOwnError) showToast(error.message, 'failed');
    },
  }),
});

import { ApiError, unwrap } from '@skingrade/contract';
import { createAdminClient, type CuratorSession } from '@skingrade/contract/admin';
import { MutationCache, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';

/** The server's refusal, if that is what the error is. */
export const refusalOf = (error: unknown) =>
  error instanceof ApiError && error.failure.kind === 'refused' ? error.failure : null;

/** A 401 or 403 may mean that the session ended or was replaced in another tab, so it is asked for again. */
function recheckSession(error: Error) {
  const status = refusalOf(error)?.status;
  if (status === 401 || status === 403)
    void queryClient.invalidateQueries(sessionQuery, { cancelRefetch: false });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckSession }),
  mutationCache: new MutationCache({ onError: recheckSession }),
  defaultOptions: {
    // Without a connection a call fails and says so, and does not wait in silence.
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && !refusalOf(error) },
    mutations: { networkMode: 'always' },
  },
});

export const api = createAdminClient({
  baseUrl: '',
  csrfToken: (): string | undefined => queryClient.getQueryData(sessionQuery.queryKey)?.csrfToken,
});

/** Null while nobody is signed in. */
export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: (): Promise<CuratorSession | null> =>
    unwrap(api.getCuratorSession()).catch((error: unknown) => {
      const status = refusalOf(error)?.status;
      if (status === 401 || status === 403) return null;
      throw error;
    }),
});

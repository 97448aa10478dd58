import { unwrap } from '@skingrade/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';

/** Asks again while products wait to be re-graded. */
export const useCatalogStatus = () =>
  useQuery({
    queryKey: ['catalog'],
    queryFn: () => unwrap(api.getCatalogStatus()),
    refetchInterval: ({ state }) => !!state.data?.outdated && 1500,
  });

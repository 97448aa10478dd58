import { keepPreviousData, useQuery, type Query } from '@tanstack/react-query';
import { queryClient } from '../query-client';
import type { Table } from './table';

/**
 * Reads from the database, and again whenever one of `tables` changes. The result is undefined only
 * until the first read ends, so `read` gives null for "nothing there".
 */
export function useStored<Result>(
  key: readonly unknown[],
  tables: readonly Table[],
  read: () => Promise<Result>,
): Result | undefined {
  return useQuery({
    queryKey: ['stored', ...key],
    queryFn: read,
    meta: { tables },
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

export async function refreshStored(changed: readonly Table[]): Promise<void> {
  const predicate = ({ meta }: Query) =>
    (meta?.tables as Table[] | undefined)?.some((table) => changed.includes(table)) ?? false;
  // Invalidation alone would join a first read that is under way, which may have missed the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

import { keepPreviousData, useQuery, type Query } from '@tanstack/react-query';
import { queryClient } from '../query-client';
import type { Table } from './table';

type Reading<Result> = [key: readonly unknown[], tables: readonly Table[], read: () => Promise<Result>];

const queryOf = <Result>(...[key, tables, read]: Reading<Result>) => ({
  queryKey: ['stored', ...key],
  queryFn: read,
  meta: { tables },
  staleTime: Infinity,
  gcTime: 0,
});

/**
 * Reads from the database, and again whenever one of `tables` changes. The result is undefined only
 * until the first read ends, so `read` gives null for "nothing there".
 */
export function useStored<Result>(...reading: Reading<Result>): Result | undefined {
  return useQuery({ ...queryOf(...reading), placeholderData: keepPreviousData, throwOnError: true }).data;
}

/** Lets a screen that opens straight afterwards have its `useStored` value in its first frame. */
export const readAhead = <Result>(...reading: Reading<Result>) => queryClient.query(queryOf(...reading));

export async function refreshStored(changed: readonly Table[]): Promise<void> {
  const predicate = ({ meta }: Query) =>
    (meta?.tables as Table[] | undefined)?.some((table) => changed.includes(table)) ?? false;
  // Invalidation alone would join a first read that is under way, which may have missed the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

import { unwrap } from '@skingrade/contract';
import { applyChanges, type Change, type Draft } from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, queryClient } from './api';

export interface OpenDraft extends Draft {
  /** The published reference with the changes made. */
  reference: Reference;
}

const open = (draft: Draft): OpenDraft => ({
  ...draft,
  reference: applyChanges(draft.published, draft.changes),
});

const draftQuery = queryOptions({
  queryKey: ['draft'],
  queryFn: async () => open(await unwrap(api.getDraft())),
});

export const useDraft = () => useQuery(draftQuery);

export const freshDraft = () => queryClient.query(draftQuery);

/** Runs a call that replies with the draft. If it is refused, the draft is read again, as it may have moved on. */
async function changeDraft(call: Promise<Draft>): Promise<void> {
  try {
    const draft = open(await call);
    await queryClient.cancelQueries(draftQuery);
    queryClient.setQueryData(draftQuery.queryKey, draft);
  } catch (error) {
    void queryClient.invalidateQueries(draftQuery);
    throw error;
  }
}

export const editDraft = (changes: Change[]) => changeDraft(unwrap(api.editDraft({ body: { changes } })));

export const discardDraft = (fingerprint: string) =>
  changeDraft(unwrap(api.discardDraft({ body: { fingerprint } })));

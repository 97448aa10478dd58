import type { referenceEndpoints } from '@skingrade/contract';
import { problemsOf, type curationEndpoints } from '@skingrade/contract/admin';
import { bundledReference } from '@skingrade/core';
import { previewGrades } from '../catalog/regrade';
import type { Feature } from '../feature';
import { listAudit } from './audit';
import { currentReference } from './current';
import { discardDraft, editDraft, refuseProblems, withDraft } from './draft';
import { endPlan, grantMonths, listMembers } from './members';
import { migrations } from './migrations';
import { takeBundle } from './release';
import { getVersion, listVersions, publishDraft, rollBack } from './versions';

export const curation: Feature<typeof referenceEndpoints & typeof curationEndpoints> = {
  migrations,
  prepare: ({ db }) => takeBundle(db, bundledReference),
  handlers: {
    getReference: ({ services }) => currentReference(services.db),

    getDraft: ({ services }) => withDraft(services.db, (draft) => draft),
    editDraft: ({ services, account, body }) => editDraft(services.db, account.email, body.changes),
    discardDraft: ({ services, account, body }) => discardDraft(services.db, account.email, body.fingerprint),
    async previewDraft({ services }) {
      const { reference } = await withDraft(services.db, (draft) => draft);
      refuseProblems(problemsOf(reference));
      return previewGrades(services, reference);
    },
    publishDraft: ({ services, account, body }) => publishDraft(services, account.email, body),

    listVersions: ({ services, query }) => listVersions(services.db, query.page),
    getVersion: ({ services, params }) => getVersion(services.db, params.number),
    rollBack: ({ services, account, params, body }) =>
      rollBack(services, account.email, { ...params, ...body }),

    listMembers: ({ services, query }) => listMembers(services.db, query),
    grantPlan: ({ services, account, params, body }) =>
      grantMonths(services.db, { actor: account.email, accountId: params.id, ...body }),
    revokePlan: ({ services, account, params, body }) =>
      endPlan(services.db, { actor: account.email, accountId: params.id, ...body }),

    listAudit: ({ services, query }) => listAudit(services.db, query),
  },
};

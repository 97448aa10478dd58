import { letterSchema, referenceSchema } from '@skingrade/core';
import * as v from 'valibot';
import { entitlementSchema, productIdSchema } from '../app/billing';
import { defineEndpoints, integerParam } from '../endpoint';
import { changeSchema } from './changes';

export * from './changes';

export const CURATION_PAGE_SIZE = 25;

const typedText = (max: number) =>
  v.pipe(v.string(), v.trim(), v.maxLength(max, `Use at most ${max} characters.`));

const page = v.optional(integerParam(1, 1_000_000), 1);
const listingSchema = v.object({ q: v.optional(typedText(254), ''), page });
const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), total: v.number() });

const draftSchema = v.object({
  published: referenceSchema,
  /** How the draft differs from `published`. A null `editedBy` stands for a release. */
  changes: v.array(
    v.object({ ...changeSchema.entries, editedBy: v.nullable(v.string()), editedAt: v.string() }),
  ),
  /** Changes whenever the draft or the published version does. */
  fingerprint: v.string(),
});
export type Draft = v.InferOutput<typeof draftSchema>;

const fingerprint = typedText(100);

const move = { from: letterSchema, to: letterSchema };
const gradePreviewSchema = v.object({
  total: v.number(),
  /** Fewer than `total` in a large catalog, of which a random sample is graded. */
  checked: v.number(),
  moved: v.number(),
  moves: v.array(v.object({ ...move, count: v.number() })),
  examples: v.array(v.object({ ...move, id: v.string(), brand: v.string(), name: v.string() })),
});
export type GradePreview = v.InferOutput<typeof gradePreviewSchema>;

export const publicationFormSchema = v.object({
  note: v.pipe(typedText(500), v.nonEmpty('Say what changed and why, for the history.')),
});

const versionSchema = v.object({
  number: v.number(),
  version: v.string(),
  kind: v.picklist(['release', 'publication', 'rollback']),
  note: v.string(),
  publishedBy: v.nullable(v.string()),
  publishedAt: v.string(),
});
export type ReferenceVersion = v.InferOutput<typeof versionSchema>;

const versionParams = v.object({ number: integerParam(1, 2 ** 31 - 1) });

const memberSchema = v.object({ id: v.string(), email: v.string(), entitlement: entitlementSchema });
export type Member = v.InferOutput<typeof memberSchema>;

const memberParams = v.object({ id: v.pipe(v.string(), v.uuid()) });

/** The end of the plan that the curator was looking at. If it has changed since, the reply is 409. */
const seenExpiresAt = entitlementSchema.entries.expiresAt;

export const grantFormSchema = v.object({
  plan: productIdSchema,
  months: v.message(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(120)),
    'Enter a whole number of months, from 1 to 120.',
  ),
  reason: typedText(200),
});

const auditEntrySchema = v.object({
  id: v.number(),
  at: v.string(),
  /** A curator's email, or null for the server and its commands. */
  actor: v.nullable(v.string()),
  action: v.string(),
  subject: v.string(),
  detail: v.string(),
});
export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;

export const curationEndpoints = defineEndpoints({
  getDraft: {
    method: 'GET',
    path: '/api/admin/draft',
    access: 'curator',
    summary: 'The published reference, and the changes that wait to be published',
    reply: draftSchema,
  },
  editDraft: {
    method: 'POST',
    path: '/api/admin/draft/changes',
    access: 'curator',
    summary: 'Add, edit or remove entries, all or none. 409 if an entry is no longer as `before` has it',
    body: v.object({ changes: v.pipe(v.array(changeSchema), v.maxLength(500)) }),
    maxBytes: 1024 * 1024,
    reply: draftSchema,
  },
  discardDraft: {
    method: 'POST',
    path: '/api/admin/draft/discard',
    access: 'curator',
    summary: 'Drop every change. 409 if the draft has changed since `fingerprint`',
    body: v.object({ fingerprint }),
    reply: draftSchema,
  },
  previewDraft: {
    method: 'GET',
    path: '/api/admin/draft/preview',
    access: 'curator',
    summary: 'The catalog products whose letter the draft would change',
    timeoutMs: 120_000,
    reply: gradePreviewSchema,
  },
  publishDraft: {
    method: 'POST',
    path: '/api/admin/draft/publish',
    access: 'curator',
    summary: 'Publish the draft and re-grade the catalog. 409 if the draft has changed since `fingerprint`',
    body: v.object({ fingerprint, ...publicationFormSchema.entries }),
    reply: versionSchema,
  },
  listVersions: {
    method: 'GET',
    path: '/api/admin/versions',
    access: 'curator',
    summary: "The reference's versions, newest first",
    query: v.object({ page }),
    reply: pageOf(versionSchema),
  },
  getVersion: {
    method: 'GET',
    path: '/api/admin/versions/:number',
    access: 'curator',
    summary: 'What a version changed, and what rolling back to it would change now',
    params: versionParams,
    reply: v.object({
      ...versionSchema.entries,
      changes: v.array(changeSchema),
      currentVersion: v.string(),
      rollbackChanges: v.array(changeSchema),
    }),
  },
  rollBack: {
    method: 'POST',
    path: '/api/admin/versions/:number/roll-back',
    access: 'curator',
    summary:
      "Publish an earlier version's content as a new version. 409 if `currentVersion` is no longer current",
    params: versionParams,
    body: v.object({ currentVersion: typedText(100) }),
    reply: versionSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/api/admin/accounts',
    access: 'curator',
    summary: 'Accounts whose email holds `q`, or without it those with a plan, running or run out',
    query: listingSchema,
    reply: pageOf(memberSchema),
  },
  grantPlan: {
    method: 'POST',
    path: '/api/admin/accounts/:id/grant',
    access: 'curator',
    summary: 'Give months of premium, after any that the account has left',
    params: memberParams,
    body: v.object({ ...grantFormSchema.entries, seenExpiresAt }),
    reply: memberSchema,
  },
  revokePlan: {
    method: 'POST',
    path: '/api/admin/accounts/:id/revoke',
    access: 'curator',
    summary: "End the account's plan now",
    params: memberParams,
    body: v.object({ seenExpiresAt }),
    reply: memberSchema,
  },
  listAudit: {
    method: 'GET',
    path: '/api/admin/audit',
    access: 'curator',
    summary: 'What curators did, newest first',
    query: listingSchema,
    reply: pageOf(auditEntrySchema),
  },
});

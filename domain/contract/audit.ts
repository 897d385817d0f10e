import * as z from 'zod';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

export const AUDITED_ENTITIES = [
  'product',
  'category',
  'customer',
  'staff',
  'store',
  'settings',
  'refusedItem',
] as const;
export type AuditedEntity = (typeof AUDITED_ENTITIES)[number];

const action = z.enum(['create', 'update', 'archive', 'restore', 'delete', 'invite', 'password']);
export type AuditAction = z.output<typeof action>;

const changeOf = <const Kind extends string, Value extends z.ZodType>(kind: Kind, value: Value) =>
  z.object({ kind: z.literal(kind), field: z.string(), from: value.nullable(), to: value.nullable() });

/** Stores and categories are given by their present names. */
const change = z.discriminatedUnion('kind', [
  changeOf('money', field.money),
  changeOf('quantity', field.quantity),
  changeOf('plain', z.union([z.string(), z.number(), z.boolean(), z.array(z.string())])),
]);
export type AuditChange = z.output<typeof change>;

export const auditEntry = z.object({
  id: z.string(),
  at: field.instant,
  userId: z.string(),
  userName: z.string(),
  entity: z.enum(AUDITED_ENTITIES),
  entityId: z.string(),
  label: z.string(),
  action,
  changes: z.array(change),
});
export type AuditEntry = z.output<typeof auditEntry>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'Who changed what, from what to what, newest first',
    access: 'viewAudit',
    query: z.object({ entity: z.enum(AUDITED_ENTITIES).optional(), ...pageFields }),
    ...pageOf(auditEntry),
  }),
};

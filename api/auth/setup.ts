import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { findBusiness } from '@/api/business/business';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import { DEFAULT_SCALE_PREFIXES } from '@/domain/barcodes';
import type { setupInput } from '@/domain/contract/auth';
import { conflict, Refusal } from '@/domain/refusal';
import { isLoopback } from '@/domain/server-link';
import { digest } from './secrets';

/** A proxy, or a page that rebinds its name to 127.0.0.1, also connects from this machine. */
export function isFromThisMachine(request: FastifyRequest): boolean {
  const relayed = ['forwarded', 'x-forwarded-for', 'x-real-ip'].some((header) => header in request.headers);
  const { origin } = request.headers;
  const names = [
    request.socket.remoteAddress,
    request.hostname,
    ...(origin ? [URL.parse(origin)?.hostname] : []),
  ];
  return !relayed && names.every((name) => isLoopback(name ?? ''));
}

/** The one-time code that lets another device set the server up. There is none once a business exists. */
export async function pendingSetupCode(db: Db): Promise<string | undefined> {
  if (await findBusiness(db)) return undefined;
  return (await db.selectFrom('serverState').select('setupCode').executeTakeFirstOrThrow()).setupCode;
}

export async function requireMaySetUp(db: Db, request: FastifyRequest, typedCode = ''): Promise<void> {
  const code = await pendingSetupCode(db);
  if (!code) throw conflict('already_set_up');
  if (!isFromThisMachine(request) && digest(typedCode.trim().toUpperCase()) !== digest(code)) {
    throw new Refusal('setup_code_needed', {}, { status: 403, field: 'setupCode' });
  }
}

/** Returns the admin's id. */
export async function createBusiness(
  tx: Tx,
  input: Omit<z.output<typeof setupInput>, 'password'>,
  passwordHash: string,
): Promise<string> {
  if (await findBusiness(tx.db)) throw conflict('already_set_up');
  const [storeId, adminId] = [newId(), newId()];
  await insertRows(tx.db, 'business', [
    {
      id: newId(),
      name: input.businessName,
      currency: input.currency ?? 'TRY',
      timeZone: input.timeZone,
      scalePrefixes: JSON.stringify(DEFAULT_SCALE_PREFIXES),
      receiptHeader: '',
      receiptFooter: '',
      createdAt: tx.now,
    },
  ]);
  await insertRows(tx.db, 'stores', [{ id: storeId, name: input.storeName, active: 1 }]);
  await insertRows(tx.db, 'staff', [
    {
      id: adminId,
      displayName: input.displayName,
      email: input.email,
      role: 'admin',
      storeIds: JSON.stringify([storeId]),
      active: 1,
      passwordHash,
    },
  ]);
  return adminId;
}

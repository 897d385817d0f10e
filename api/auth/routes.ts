import { hash, verify } from '@node-rs/argon2';
import { route, type Services } from '@/api/http/route';
import { authApi, type Credentials } from '@/domain/contract/auth';
import { Refusal } from '@/domain/refusal';
import { actorFor } from './actor';
import { acceptInvitation } from './invitations';
import { grantRefreshToken, revokeSignIn, rotateRefreshToken, type Grant } from './refresh-tokens';
import { createBusiness, isFromThisMachine, pendingSetupCode, requireMaySetUp } from './setup';

export async function credentialsFor({ database, tokens }: Services, grant: Grant): Promise<Credentials> {
  return {
    accessToken: await tokens.issue(grant.userId),
    refreshToken: grant.refreshToken,
    user: await database.read((db) => actorFor(db, grant.userId)),
  };
}

async function checkPassword({ database }: Services, email: string, password: string): Promise<string> {
  const user = await database.read((db) =>
    db
      .selectFrom('staff')
      .select(['id', 'passwordHash', 'active'])
      .where('email', '=', email)
      .executeTakeFirst(),
  );
  // An unknown address costs a hash too, so that timing does not tell who works here.
  const matches = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
  if (!user || !matches) throw new Refusal('wrong_credentials', {}, { status: 401 });
  if (!user.active) throw new Refusal('account_deactivated', {}, { status: 401 });
  return user.id;
}

export const authRoutes = [
  route(authApi.status, async ({ database, request }) => {
    const needsSetup = Boolean(await database.read(pendingSetupCode));
    return { needsSetup, needsSetupCode: needsSetup && !isFromThisMachine(request) };
  }),

  route(authApi.setup, async (call) => {
    await call.database.read((db) => requireMaySetUp(db, call.request, call.body.setupCode));
    const passwordHash = await hash(call.body.password);
    const grant = await call.database.write(async (tx) =>
      grantRefreshToken(tx, await createBusiness(tx, call.body, passwordHash)),
    );
    return credentialsFor(call, grant);
  }),

  route(authApi.login, async (call) => {
    const userId = await checkPassword(call, call.body.email, call.body.password);
    return credentialsFor(call, await call.database.write((tx) => grantRefreshToken(tx, userId)));
  }),

  route(authApi.refresh, async (call) =>
    credentialsFor(call, await call.database.write((tx) => rotateRefreshToken(tx, call.body.refreshToken))),
  ),

  route(authApi.logout, async ({ database, body }) => {
    await database.write((tx) => revokeSignIn(tx, body.refreshToken));
    return null;
  }),

  route(authApi.acceptInvite, async (call) => {
    const passwordHash = await hash(call.body.password);
    const grant = await call.database.write(async (tx) =>
      grantRefreshToken(tx, await acceptInvitation(tx, call.body.inviteCode, passwordHash)),
    );
    return credentialsFor(call, grant);
  }),
];

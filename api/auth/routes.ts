import { hash } from '@node-rs/argon2';
import { audit } from '@/api/audit/record';
import { route, type Services } from '@/api/http/route';
import { authApi, type Credentials } from '@/domain/contract/auth';
import { Refusal } from '@/domain/refusal';
import { actorFor } from './actor';
import { acceptInvitation, setPassword } from './invitations';
import { findByPassword } from './passwords';
import { grantRefreshToken, revokeSignIn, rotateRefreshToken, type Grant } from './refresh-tokens';
import { createBusiness, isFromThisMachine, pendingSetupCode, requireMaySetUp } from './setup';

async function credentialsFor({ database, tokens }: Services, grant: Grant): Promise<Credentials> {
  return {
    accessToken: await tokens.issue(grant.userId),
    refreshToken: grant.refreshToken,
    user: await database.read((db) => actorFor(db, grant.userId)),
  };
}

/** A code names no account, so one address's wrong codes hold up nobody else's right one. */
const codeGuesser = ({ ip }: { ip: string }) => ({ address: ip, account: `codes from ${ip}` });

export const authRoutes = [
  route(authApi.status, async ({ database, request }) => {
    const needsSetup = Boolean(await database.read(pendingSetupCode));
    return { needsSetup, needsSetupCode: needsSetup && !isFromThisMachine(request) };
  }),

  route(authApi.setup, async (call) => {
    await call.throttle(codeGuesser(call.request), () =>
      call.database.read((db) => requireMaySetUp(db, call.request, call.body.setupCode)),
    );
    const passwordHash = await hash(call.body.password);
    const grant = await call.database.write(async (tx) =>
      grantRefreshToken(tx, await createBusiness(tx, call.body, passwordHash)),
    );
    return credentialsFor(call, grant);
  }),

  route(authApi.login, async (call) => {
    const { email, password } = call.body;
    const user = await call.throttle({ address: call.request.ip, account: email }, async () => {
      const found = await findByPassword(call.database, email, password);
      if (!found) throw new Refusal('wrong_credentials', {}, { status: 401 });
      return found;
    });
    if (!user.active) throw new Refusal('account_deactivated', {}, { status: 401 });
    return credentialsFor(call, await call.database.write((tx) => grantRefreshToken(tx, user.id)));
  }),

  route(authApi.refresh, async (call) =>
    credentialsFor(call, await call.database.write((tx) => rotateRefreshToken(tx, call.body.refreshToken))),
  ),

  route(authApi.logout, async ({ database, body }) => {
    await database.write((tx) => revokeSignIn(tx, body.refreshToken));
    return null;
  }),

  route(authApi.acceptInvite, async (call) => {
    const grant = await call.throttle(codeGuesser(call.request), async () => {
      const passwordHash = await hash(call.body.password);
      return call.database.write(async (tx) =>
        grantRefreshToken(tx, await acceptInvitation(tx, call.body.inviteCode, passwordHash)),
      );
    });
    return credentialsFor(call, grant);
  }),

  route(authApi.changePassword, async (call) => {
    const { id, email, displayName } = call.actor;
    await call.throttle({ address: call.request.ip, account: email }, async () => {
      if (await findByPassword(call.database, email, call.body.currentPassword)) return;
      throw new Refusal('wrong_password', {}, { field: 'currentPassword' });
    });
    const passwordHash = await hash(call.body.newPassword);
    const grant = await call.database.write(async (tx) => {
      await setPassword(tx, id, passwordHash);
      await audit(tx, id, { entity: 'staff', entityId: id, label: displayName, action: 'password' });
      return grantRefreshToken(tx, id);
    });
    return credentialsFor(call, grant);
  }),
];

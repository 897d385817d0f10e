import { authApi } from '@/domain/contract/auth';
import type { BodyOf, ReplyOf } from '@/domain/contract/endpoint';
import { till } from '@/services/device';

export function fetchSetupStatus(): Promise<ReplyOf<typeof authApi.status>> {
  return till.client.call(authApi.status, {});
}

export async function signIn(body: BodyOf<typeof authApi.login>): Promise<void> {
  await till.signIn(await till.client.call(authApi.login, { body }));
}

export async function setUpBusiness(body: BodyOf<typeof authApi.setup>): Promise<void> {
  await till.signIn(await till.client.call(authApi.setup, { body }));
}

export async function acceptInvite(body: BodyOf<typeof authApi.acceptInvite>): Promise<void> {
  await till.signIn(await till.client.call(authApi.acceptInvite, { body }));
}

export async function changePassword(body: BodyOf<typeof authApi.changePassword>): Promise<void> {
  await till.replaceTokens(await till.client.call(authApi.changePassword, { body }));
}

import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';
import { staffUser } from './staff';

export const credentials = z.object({ accessToken: z.string(), refreshToken: z.string(), user: staffUser });
export type Credentials = z.output<typeof credentials>;

export const setupInput = z.object({
  businessName: field.name,
  storeName: field.name,
  displayName: field.name,
  email: field.email,
  password: field.password,
  timeZone: field.timeZone,
  currency: field.currency.optional(),
  setupCode: z.string().max(100).optional(),
});

export const loginInput = z.object({ email: field.email, password: z.string().min(1).max(200) });

const secret = z.string().min(1).max(200);
export const acceptInviteInput = z.object({ inviteCode: secret, password: field.password });

export const changePasswordInput = z.object({ currentPassword: secret, newPassword: field.password });

export const authApi = {
  status: endpoint({
    method: 'GET',
    path: '/auth/status',
    summary: 'Whether the server still needs set-up, and whether this caller needs the set-up code',
    access: 'public',
    reply: z.object({ needsSetup: z.boolean(), needsSetupCode: z.boolean() }),
  }),
  setup: endpoint({
    method: 'POST',
    path: '/auth/setup',
    summary: 'Create the business, its first store and its admin',
    access: 'public',
    body: setupInput,
    reply: credentials,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginInput,
    reply: credentials,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: secret }),
    reply: credentials,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: "Revoke a sign-in's refresh tokens",
    access: 'public',
    body: z.object({ refreshToken: secret }),
    reply: z.null(),
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/auth/accept-invite',
    summary: 'Choose a password with an invitation, and sign in',
    access: 'public',
    body: acceptInviteInput,
    reply: credentials,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/auth/password',
    summary: "Change the caller's password. Every earlier refresh token ends, and the reply holds a new one",
    access: 'signedIn',
    body: changePasswordInput,
    reply: credentials,
  }),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import InviteRoute from '@/app/invite';
import PickStoreRoute from '@/app/pick-store';
import RootLayout from '@/app/_layout';
import SignInRoute from '@/app/sign-in';
import { till } from '@/services/device';
import { chooseServerAddress } from '@/stores/account';
import { serverCache } from '@/stores/server-cache';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));

const SERVER = 'http://127.0.0.1:3000';
const user = {
  id: 'u1',
  businessId: 'b1',
  authSubject: 'u1',
  displayName: 'Test Cashier',
  email: 'cashier@example.com',
  role: 'cashier',
  storeIds: [],
  active: true,
};
const credentials = { data: { accessToken: 'access', refreshToken: 'refresh', user } };
const REPLIES = {
  [`${SERVER}/api/auth/status`]: { data: { needsSetup: false, needsSetupCode: false } },
  [`${SERVER}/api/auth/login`]: credentials,
  [`${SERVER}/api/auth/accept-invite`]: credentials,
  [`${SERVER}/api/stores`]: { data: [], nextCursor: null },
};

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) =>
  act(async () => void fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

async function chooseServer(address) {
  await type('Server address', address);
  await press('Save');
}

beforeEach(async () => {
  globalThis.fetch = jest.fn(async (url) => {
    const reply = REPLIES[url.split('?')[0]];
    if (!reply) throw new TypeError('Network request failed');
    return { ok: true, status: 200, headers: new Map(), json: async () => reply };
  });
  await till.signOut();
  await chooseServerAddress('');
  serverCache.clear();
  renderRouter(
    { _layout: RootLayout, 'sign-in': SignInRoute, invite: InviteRoute, 'pick-store': PickStoreRoute },
    { initialUrl: '/sign-in' },
  );
  await screen.findByText('Not set yet');
});

test("a phone asks for the server's address, and keeps the tokens in the secure store", async () => {
  await type('Email', user.email);
  await type('Password', 'a long password');
  await press('Sign in');
  await chooseServer('my shop');
  expect(screen.getByText('Enter an address such as 192.168.1.20:3000')).toBeOnTheScreen();
  await chooseServer('127.0.0.1:3001');
  await press('Sign in');
  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();

  await press(/Server address/);
  await chooseServer('127.0.0.1:3000');
  await press('Sign in');
  expect(await screen.findByText('No store assigned, ask your admin')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('server-address')).toBe(SERVER);
  expect(JSON.stringify(SecureStore.setItemAsync.mock.calls)).toContain('refresh');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'refresh',
  );
});

test('a pasted invitation link also gives a new phone its server', async () => {
  await press('I have an invitation');
  await type('Invitation link or code', `${SERVER}/invite?code=secret`);
  await type('Password', 'a long password');
  await press('Accept invitation');
  expect(await screen.findByText('No store assigned, ask your admin')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(
    `${SERVER}/api/auth/accept-invite`,
    expect.objectContaining({ body: JSON.stringify({ inviteCode: 'secret', password: 'a long password' }) }),
  );
});

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Catalogue } from '@/domain/catalogue';
import { till } from '@/services/device';
import { serverCache } from '@/stores/server-cache';
import { SaleScreen } from './SaleScreen';

jest.mock('@/services/scanner/sound', () => ({ playSound: async () => undefined }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('@/services/storage/vault', () => ({
  vault: jest.requireActual('@/tests/support/device').memoryStore(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }) },
}));

const ID = '0b0e7d1c-58a4-4c53-9d55-3f2f1c6a7e01';
const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

afterEach(() => {
  till.stop();
  serverCache.clear();
});

test('an offline phone with no camera access sells a typed code, and queues the sale', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  const catalogue = new Catalogue();
  catalogue.apply([[ID, 'Milk', ['8690000000012'], 'piece', 2500, 10, 0, null, 0, 10_000]]);
  const user = { id: ID, role: 'cashier', displayName: 'Test', storeIds: [ID] };
  await till.signIn({ user, accessToken: 'access', refreshToken: 'refresh' });
  await till.chooseStore(ID);
  till.replica.state.setState({ storeId: ID, ready: true, catalogue, register: { id: ID } });
  renderRouter({ sale: SaleScreen }, { initialUrl: '/sale' });

  await act(async () => undefined);
  expect(screen.getByText('Camera access off')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('scan-input'), '2*8690000000012');
  await act(async () => fireEvent(screen.getByTestId('scan-input'), 'submitEditing'));
  expect(screen.getByTestId('cart-total')).toHaveTextContent('₺50.00');
  await press('pay');
  await act(async () => fireEvent.changeText(screen.getByTestId('amount-cash'), '100'));
  await press('confirm-payment');

  expect(screen.getByTestId('new-sale')).toBeOnTheScreen();
  expect(screen.getByTestId('change')).toHaveTextContent('₺50.00');
  expect(till.queue.state.getState().waiting).toMatchObject([
    {
      body: {
        lines: [{ quantity: '2', unitPrice: '25.00' }],
        payments: [{ method: 'cash', amount: '100.00' }],
      },
    },
  ]);
});

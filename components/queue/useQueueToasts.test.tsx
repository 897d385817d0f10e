import { renderHook } from '@testing-library/react-native';
import { toast } from '@/components/ui/Toast';
import { till } from '@/services/device';
import { useQueueToasts } from './useQueueToasts';

const item = {
  kind: 'sale',
  makerId: 'maker',
  storeId: 'main',
  body: { receiptNo: 'K1-0007' },
  refusal: { message: 'Credit limit exceeded' },
};
const WITH_CAUSE = 'Sale K1-0007 was refused: Credit limit exceeded';
const WITHOUT = '1 item needs attention';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['its maker', { id: 'maker', role: 'cashier', storeIds: ['main'] }, WITH_CAUSE],
  ["the store's manager", { id: 'other', role: 'manager', storeIds: ['main'] }, WITH_CAUSE],
  ['an admin', { id: 'other', role: 'admin', storeIds: [] }, WITH_CAUSE],
  ['the next cashier', { id: 'other', role: 'cashier', storeIds: ['main'] }, WITHOUT],
  ["another store's manager", { id: 'other', role: 'manager', storeIds: ['second'] }, WITHOUT],
])('a refusal tells %s only what they may read', (_, user, text) => {
  const listen = jest.spyOn(till, 'listen');
  const shown = jest.spyOn(toast, 'error').mockImplementation(() => undefined);
  jest.spyOn(till.account, 'getState').mockReturnValue({ user });
  renderHook(useQueueToasts);
  listen.mock.calls[0][0]({ type: 'refused', item });
  expect(shown).toHaveBeenCalledWith(text, expect.anything());
});

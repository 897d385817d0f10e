import { cashApi } from '@/domain/contract/cash';
import { customersApi } from '@/domain/contract/customers';
import { registersApi } from '@/domain/contract/registers';
import { salesApi } from '@/domain/contract/sales';

const placeOf = (till) => ({
  clientRef: till.newId(),
  storeId: till.account.getState().storeId,
  sessionId: till.replica.openRegister()?.id,
});

/** The four kinds of queue item, as the app's repositories make them. Figures are integers. */
export const itemsOf = (till) => ({
  sale(lines, method = 'cash', customerId = undefined) {
    const amount = lines.reduce((total, line) => total + (line.quantity / 1000) * line.unitPrice, 0);
    const body = {
      ...placeOf(till),
      createdAt: till.now(),
      customerId,
      lines,
      payments: [{ method, amount }],
    };
    return till.itemFor('sale', salesApi.create, { body }, amount);
  },
  collection(id, amount, method = 'cash') {
    const body = { ...placeOf(till), createdAt: till.now(), amount, method };
    return till.itemFor('collection', customersApi.collect, { params: { id }, body }, amount);
  },
  cashEntry(type, amount) {
    const body = { ...placeOf(till), at: till.now(), type, category: 'Sundries', amount, method: 'cash' };
    return till.itemFor('cashEntry', cashApi.create, { body }, amount);
  },
  register(openingFloat) {
    const body = { ...placeOf(till), openedAt: till.now(), openingFloat };
    return till.itemFor('register', registersApi.open, { body }, openingFloat);
  },
});

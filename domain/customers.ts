import { fold } from './search';

/** What a customer is found by. It starts with the name, so it also sorts by name. */
export function customerSearchText(customer: { name: string; phone: string; taxNo?: string }): string {
  return fold(
    `${customer.name}\t${customer.phone} ${customer.phone.replace(/\D/g, '')} ${customer.taxNo ?? ''}`,
  );
}

import type { ReversalInput } from '@/domain/contract/cash';
import {
  customersApi,
  type AdjustmentInput,
  type CollectionInput,
  type Customer,
  type CustomerInput,
  type LedgerEntry,
  type PayoutInput,
} from '@/domain/contract/customers';
import type { Page } from '@/domain/contract/endpoint';
import type { Payment } from '@/domain/contract/sales';
import { till } from '@/services/device';
import type { Outcome } from '@/services/queue/queue';

const LEDGER_ROWS_A_PAGE = 30;

export function fetchCustomer(id: string): Promise<Customer> {
  return till.client.call(customersApi.get, { params: { id } });
}

export function fetchLedger(id: string, cursor?: string): Promise<Page<LedgerEntry>> {
  return till.client.call(customersApi.ledger, {
    params: { id },
    query: { cursor, limit: LEDGER_ROWS_A_PAGE },
  });
}

export function createCustomer(clientRef: string, details: CustomerInput): Promise<Customer> {
  return till.client.call(customersApi.create, { body: { clientRef, ...details } });
}

export function updateCustomer(id: string, body: Partial<CustomerInput>): Promise<Customer> {
  return till.client.call(customersApi.update, { params: { id }, body });
}

export function takeCollection(id: string, input: Omit<CollectionInput, 'createdAt'>): Promise<Outcome> {
  const call = { params: { id }, body: { ...input, createdAt: till.now() } };
  return till.queue.addAndAwait(till.itemFor('collection', customersApi.collect, call, input.amount));
}

export function payOut(id: string, body: PayoutInput): Promise<Payment> {
  return till.client.call(customersApi.payOut, { params: { id }, body });
}

export function adjustBalance(id: string, body: AdjustmentInput): Promise<Customer> {
  return till.client.call(customersApi.adjust, { params: { id }, body });
}

export function reverseCollection(id: string, body: ReversalInput): Promise<Payment> {
  return till.client.call(customersApi.reverseCollection, { params: { id }, body });
}

import type { Strings } from '@/locales/strings';
import { accountRefusals } from './accounts';
import { importRefusals } from './import';
import { inputRefusals } from './input';
import { moneyRefusals } from './money';
import { productRefusals } from './products';
import { registerRefusals } from './registers';
import { reportRefusals } from './reports';
import { requestRefusals } from './requests';
import { saleRefusals } from './sales';
import { stockRefusals } from './stock';

const tables = [
  accountRefusals,
  importRefusals,
  inputRefusals,
  moneyRefusals,
  productRefusals,
  registerRefusals,
  reportRefusals,
  requestRefusals,
  saleRefusals,
  stockRefusals,
] as const;

type KeysOf<Table> = Table extends Strings<infer Key> ? Key : never;
export type RefusalCode = KeysOf<(typeof tables)[number]>;

/** Shared by the server and the app, so that both word a refusal alike. */
export const refusalStrings: Strings<RefusalCode> = {
  en: Object.assign({}, ...tables.map((table) => table.en)),
  tr: Object.assign({}, ...tables.map((table) => table.tr)),
};

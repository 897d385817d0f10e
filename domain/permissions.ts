export const ROLES = ['cashier', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The lowest role that holds each permission. The menu, the route guards and the server all read this. */
const LOWEST_ROLE = {
  sell: 'cashier',
  runRegister: 'cashier',
  viewProducts: 'cashier',
  viewStock: 'cashier',
  viewCustomers: 'cashier',
  collect: 'cashier',
  recordCash: 'cashier',
  viewHistory: 'cashier',
  viewSummary: 'cashier',

  editProducts: 'manager',
  viewCosts: 'manager',
  adjustStock: 'manager',
  viewMovements: 'manager',
  printLabels: 'manager',
  editCustomers: 'manager',
  manageCash: 'manager',
  viewOthersRecords: 'manager',
  refund: 'manager',
  settleQueue: 'manager',
  viewReports: 'manager',

  useEveryStore: 'admin',
  manageStaff: 'admin',
  manageStores: 'admin',
  manageSettings: 'admin',
  viewAudit: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof LOWEST_ROLE;

export function can(role: Role, permission: Permission): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(LOWEST_ROLE[permission]);
}

import type { IconName } from '@/components/ui/Icon';
import { can, type Permission, type Role } from '@/domain/permissions';
import type { Accent } from '@/theme';

/** The names that have both a filled and an outline icon. */
type FilledIcon = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

interface SectionRow {
  /** Its name is `section.<key>` in the common strings. */
  key: string;
  route: string;
  icon: FilledIcon;
  accent: Accent;
  permission: Permission;
  /** Has a bottom tab on phones. The others are under More. */
  tab?: boolean;
}

const ROWS = [
  { key: 'home', route: '/', icon: 'home', accent: 'blue', permission: 'sell', tab: true },
  { key: 'sale', route: '/sale', icon: 'barcode', accent: 'blue', permission: 'sell', tab: true },
  { key: 'stock', route: '/stock', icon: 'layers', accent: 'amber', permission: 'viewStock', tab: true },
  {
    key: 'summary',
    route: '/summary',
    icon: 'stats-chart',
    accent: 'green',
    permission: 'viewSummary',
    tab: true,
  },
  { key: 'products', route: '/products', icon: 'cube', accent: 'blue', permission: 'viewProducts' },
  { key: 'categories', route: '/categories', icon: 'albums', accent: 'violet', permission: 'editProducts' },
  { key: 'labels', route: '/labels', icon: 'pricetag', accent: 'amber', permission: 'printLabels' },
  { key: 'customers', route: '/customers', icon: 'people', accent: 'teal', permission: 'viewCustomers' },
  { key: 'cash', route: '/cash', icon: 'swap-vertical', accent: 'green', permission: 'recordCash' },
  { key: 'history', route: '/history', icon: 'time', accent: 'violet', permission: 'viewHistory' },
  { key: 'reports', route: '/reports', icon: 'pie-chart', accent: 'blue', permission: 'viewReports' },
  { key: 'staff', route: '/staff', icon: 'id-card', accent: 'teal', permission: 'manageStaff' },
  { key: 'audit', route: '/audit', icon: 'shield-checkmark', accent: 'amber', permission: 'viewAudit' },
  { key: 'settings', route: '/settings', icon: 'settings', accent: 'grey', permission: 'sell' },
] as const satisfies readonly SectionRow[];

export type Section = SectionRow & { key: (typeof ROWS)[number]['key'] | 'more' };

export const SECTIONS: readonly Section[] = ROWS;
export const MORE: Section = {
  key: 'more',
  route: '/more',
  icon: 'grid',
  accent: 'grey',
  permission: 'sell',
};

export function sectionsFor(role: Role): Section[] {
  return SECTIONS.filter((section) => can(role, section.permission));
}

type MoreKey = Exclude<(typeof ROWS)[number], { tab: true }>['key'];

export function isUnderMore(section: Section): section is Section & { key: MoreKey } {
  return !section.tab && section !== MORE;
}

/** The section that a path lies in: /products/12 is in Products. */
export function sectionAt(pathname: string): Section | undefined {
  return [...SECTIONS, MORE].find(({ route }) => pathname === route || pathname.startsWith(`${route}/`));
}

/** Screens that need more than their section's permission. */
const INNER_SCREENS: [RegExp, Permission][] = [
  [/^\/products\/./, 'editProducts'],
  [/^\/stock\/./, 'viewMovements'],
  [/^\/customers\/(new|.+\/edit)$/, 'editCustomers'],
];

export function permissionFor(pathname: string): Permission {
  const inner = INNER_SCREENS.find(([pattern]) => pattern.test(pathname));
  return inner?.[1] ?? sectionAt(pathname)?.permission ?? 'sell';
}

import type { RegisterSession, Tally } from '@/domain/contract/registers';
import { FIGURE_OF_FLOW, type DailySummary, type FigureQuery } from '@/domain/contract/summary';
import { dayOf, type Instant } from '@/domain/day';
import { CASH_FLOW_SIGNS, CASH_FLOWS, type CashFlows } from '@/domain/drawer';
import type { Minor } from '@/domain/money';
import { joinWords } from '@/domain/words';
import { moneyCell, outgoingCell, type Line, type Section, type Wording } from './section';

type Where = Omit<FigureQuery, 'figure'>;
type LineName =
  | 'openingFloat'
  | 'added'
  | 'removed'
  | 'expected'
  | 'counted'
  | 'difference'
  | 'expectedAtClose'
  | 'differenceAtClose';

function amountLine({ t }: Wording, key: LineName, money: Minor, signed = false): Line {
  return { key, label: t(key), cells: [{ value: { money }, signed }] };
}

/** Null means that the drawer has not been counted yet. */
export function verdictOf(difference: Minor | null, { t, format }: Wording): NonNullable<Section['verdict']> {
  if (difference === null) return { label: t('open'), mood: 'blue' };
  if (difference === 0) return { label: t('balanced'), mood: 'green' };
  const amount = format.money(Math.abs(difference));
  return difference < 0
    ? { label: t('short', { amount }), mood: 'red' }
    : { label: t('over', { amount }), mood: 'amber' };
}

function flowLines({ t }: Wording, flows: CashFlows, where: Where): Line[] {
  return CASH_FLOWS.filter((flow) => flows[flow] !== 0 || !flow.endsWith('Safe')).map((flow) => {
    const cell = CASH_FLOW_SIGNS[flow] > 0 ? moneyCell : outgoingCell;
    const records: FigureQuery = { ...where, figure: FIGURE_OF_FLOW[flow], method: 'cash' };
    return { key: flow, label: t(flow), cells: [{ ...cell(flows[flow], records), signed: true }] };
  });
}

function outcomeLines(
  words: Wording,
  cash: Pick<RegisterSession, 'expectedCash' | 'countedCash' | 'difference'>,
): Line[] {
  const { expectedCash, countedCash, difference } = cash;
  const expected = { ...amountLine(words, 'expected', expectedCash), total: true };
  if (countedCash === null || difference === null) return [expected];
  return [
    expected,
    amountLine(words, 'counted', countedCash),
    { ...amountLine(words, 'difference', difference, true), mood: verdictOf(difference, words).mood },
  ];
}

export function sessionSection(
  session: RegisterSession & { late?: Tally; storeName?: string },
  date: string,
  words: Wording,
): Section {
  const { t, format } = words;
  const { closedAt, closedByName, countedCash, expectedAtClose, late, note, storeName } = session;
  const where = { date, storeId: session.storeId, sessionId: session.id };
  const when = (at: Instant): string => {
    const day = dayOf(at, format.timeZone);
    return day === date ? format.time(at) : `${format.day(day, 'short')} ${format.time(at)}`;
  };
  const lines = [
    amountLine(words, 'openingFloat', session.openingFloat),
    ...flowLines(words, session.flows, where),
    ...outcomeLines(words, session),
  ];
  if (late?.count) {
    const cells = [moneyCell(late.total, { ...where, figure: 'late' })];
    lines.push({ key: 'late', label: t('late'), hint: t('records', { count: late.count }), cells });
  }
  if (countedCash !== null && expectedAtClose !== null && expectedAtClose !== session.expectedCash) {
    lines.push(
      amountLine(words, 'expectedAtClose', expectedAtClose),
      amountLine(words, 'differenceAtClose', countedCash - expectedAtClose, true),
    );
  }
  const from = when(session.openedAt);
  const people = joinWords(
    storeName,
    t('openedBy', { name: session.openedByName }),
    closedByName && t('closedBy', { name: closedByName }),
  );
  return {
    key: `register-${session.id}`,
    title: closedAt === null ? t('registerOpen', { from }) : t('register', { from, to: when(closedAt) }),
    notes: [people, ...(note ? [t('note', { note })] : [])],
    verdict: verdictOf(session.difference, words),
    lines,
  };
}

export function dayCashSection(summary: DailySummary, words: Wording): Section {
  const { date, storeId, addedBetweenSessions: added, removedBetweenSessions: removed } = summary;
  return {
    key: 'dayCash',
    title: words.t('dayCash'),
    notes: [words.t('dayCashHint')],
    verdict: verdictOf(summary.difference, words),
    lines: [
      amountLine(words, 'openingFloat', summary.openingCash),
      ...flowLines(words, summary.cashFlows, { date, storeId: storeId ?? undefined, drawers: true }),
      ...(added > 0 ? [amountLine(words, 'added', added, true)] : []),
      ...(removed > 0 ? [amountLine(words, 'removed', -removed)] : []),
      ...outcomeLines(words, summary),
    ],
  };
}

export function sessionsOpenedOn(
  { sessions, date }: DailySummary,
  timeZone: string,
): DailySummary['sessions'] {
  return sessions.filter((session) => dayOf(session.openedAt, timeZone) === date);
}

/** With one register session, the day's own cash figures would only repeat it. */
export function drawerSections(summary: DailySummary, words: Wording): Section[] {
  const sessions = summary.sessions.map(({ storeName, ...session }) =>
    sessionSection({ ...session, storeName: summary.storeId ? undefined : storeName }, summary.date, words),
  );
  const several = sessionsOpenedOn(summary, words.format.timeZone).length > 1;
  return several ? [dayCashSection(summary, words), ...sessions] : sessions;
}

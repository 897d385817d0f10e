import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { findDifferences } from '@/api/check';
import { dayOf, shiftDay } from '@/domain/day';
import { testServer } from '@/tests/support/api';
import { generateShop } from './generate';

it.each([
  ['on the stroke of midnight', '2026-03-09T21:00:00Z', 'Europe/Istanbul'],
  ['before dawn, as the clocks go forward', '2026-03-29T01:30:00Z', 'Europe/Berlin'],
  ['in the last second of a 25-hour day', '2026-11-02T04:59:59Z', 'America/New_York'],
])('generates a sound shop %s', async (_, now, timeZone) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'demo-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'shop.db');
  await generateShop({ file, passwordHash: 'unused', now: Date.parse(now), timeZone });

  const server = await testServer({ now, location: { file } });
  expect(await findDifferences(server.database)).toEqual({ levels: [], balances: [] });
  const admin = server.as(
    await server.database.read((db) =>
      db.selectFrom('staff').select('id').where('role', '=', 'admin').executeTakeFirst(),
    ),
  );
  const today = dayOf(Date.parse(now), timeZone);
  const period = `from=${shiftDay(today, -30)}&to=${shiftDay(today, 1)}`;

  const days = await admin.get(`/reports/sales-by-day?${period}`);
  expect(days.map((day) => day.date)).toEqual(
    Array.from({ length: 21 }, (_, index) => shiftDay(today, index - 20)),
  );
  const sessions = await admin.get(`/reports/registers?${period}`);
  expect(sessions.map((session) => session.status)).toEqual(['open', 'open', ...Array(40).fill('closed')]);
  expect(sessions.filter((session) => Number(session.expectedCash) < 0)).toEqual([]);

  const summary = await admin.get(`/reports/daily?date=${today}`);
  expect(summary.late.count).toBe(0);
  for (const figure of [summary.voids.total, summary.collections, summary.income, summary.expenses]) {
    expect(Number(figure)).toBeGreaterThan(0);
  }
  for (const store of await admin.get('/stores')) {
    const levels = await admin.get(`/stock?storeId=${store.id}`);
    expect(new Set(levels.map((level) => level.status))).toEqual(new Set(['normal', 'critical', 'out']));
    expect(levels.filter((level) => Number(level.quantity) < 0)).toEqual([]);
  }
});

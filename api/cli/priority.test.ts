import { spawn } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { lowerPriority } from './priority';

const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;

test('lowers a priority, and never raises one', () => {
  const child = spawn(process.execPath, ['-e', 'process.stdin.resume()']);
  onTestFinished(() => void child.kill());
  lowerPriority(child.pid);
  expect(getPriority(child.pid)).toBeGreaterThanOrEqual(PRIORITY_BELOW_NORMAL);
  setPriority(child.pid, PRIORITY_LOW);
  lowerPriority(child.pid);
  expect(getPriority(child.pid)).toBe(PRIORITY_LOW);
});

// Installs the packages if they are missing or stale, then runs scripts/<name>.ts. It imports only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const [name, ...args] = process.argv.slice(2);

// npm also runs `prepare` after a plain install. It sets this variable only for a package that will be used elsewhere.
if (name === 'prepare' && !process.env.npm_package_resolved) process.exit();
delete process.env.npm_package_resolved;
process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined);

function npm(progress, command) {
  console.error(progress);
  const flags = '--include=dev --global=false --dry-run=false --no-audit --no-fund';
  if (spawnSync(`npm ${command} ${flags}`, { shell: true, stdio: ['ignore', 2, 2] }).status !== 0)
    process.exit(1);
}

const matchesLock = () =>
  Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) =>
      !folder || (readJson(`${folder}/package.json`)?.version ?? (optional && version)) === version,
  );

function sqliteLoads() {
  try {
    return Boolean(new (require('better-sqlite3'))(':memory:').close());
  } catch {
    return false;
  }
}

if (!process.features.require_module) {
  console.error(`Barcode Store needs Node.js 20.19, or 22.12 or later. This is ${process.version}.`);
  process.exit(1);
}
// npm writes this file last, so an interrupted install lacks it.
if (!existsSync('node_modules/.package-lock.json'))
  npm('Installing packages. This takes a few minutes, once…', 'ci');
else if (!matchesLock()) npm('Updating packages…', 'install --no-save');
else if (name !== 'prepare' && !sqliteLoads())
  npm('Building SQLite for this Node.js…', 'rebuild better-sqlite3');

require('tsx/cjs');
try {
  await require(`./${name === 'prepare' ? 'build' : name}.ts`).default(args);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

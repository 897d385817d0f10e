import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { IN_MEMORY } from '@/api/db/sqlite';

async function onServer(url, command) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** An empty database: in memory, or on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function scratchDatabase() {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return { location: { file: IN_MEMORY }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(server, `create database ${name}`);
  return {
    location: { url: Object.assign(new URL(server), { pathname: name }).href },
    drop: () => onServer(server, `drop database ${name} with (force)`),
  };
}

import { Worker } from 'node:worker_threads';
import { kyselyOver, rowsOf } from './sqlite-driver';
import type { Db } from './tables';

type Reply = { columns: string[]; tuples: unknown[][] } | { failure: string };

const CACHED_STATEMENTS = 100;

// Inline, so that it runs the same from source and from the bundled server.
const THREAD_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const connection = new (require(workerData.driver))(workerData.file, { readonly: workerData.readonly });
  for (const pragma of workerData.pragmas) connection.pragma(pragma);
  const prepared = new Map();
  parentPort.on('message', ({ sql, parameters }) => {
    try {
      if (prepared.size >= ${CACHED_STATEMENTS}) prepared.clear();
      if (!prepared.has(sql)) prepared.set(sql, connection.prepare(sql));
      const statement = prepared.get(sql);
      const columns = statement.reader ? statement.raw().columns().map(({ name }) => name) : [];
      const tuples = statement.reader ? statement.all(parameters) : (statement.run(parameters), []);
      parentPort.postMessage({ columns, tuples });
    } catch (error) {
      parentPort.postMessage({ failure: error.message });
    }
  });
`;

/** A thread only passes rows on, so by default it would reserve far more memory than it uses. */
const resourceLimits = { maxYoungGenerationSizeMb: 3 };

/** A connection on its own thread, started on first use, so that its work holds up no sale. */
export function connectionOnThread(file: string, options: { readonly: boolean; pragmas: string[] }): Db {
  let worker: Worker | undefined;
  let answer: ((reply: Reply) => void) | undefined;

  function start(): Worker {
    const driver = require.resolve('better-sqlite3');
    const workerData = { file, driver, ...options };
    return new Worker(THREAD_SOURCE, { eval: true, execArgv: [], workerData, resourceLimits })
      .on('message', (reply) => answer?.(reply))
      .on('error', (error) => {
        worker = undefined;
        answer?.({ failure: error.message });
      });
  }

  return kyselyOver(
    (sql, parameters) =>
      new Promise((resolve, reject) => {
        answer = (reply) =>
          'failure' in reply
            ? reject(new Error(reply.failure))
            : resolve({ rows: rowsOf(reply.columns, reply.tuples) });
        (worker ??= start()).postMessage({ sql, parameters });
      }),
    () => worker?.terminate(),
  );
}

import { Worker } from 'node:worker_threads';
import { kyselyOver } from './sqlite-driver';
import type { Db } from './tables';

// Inline, so that it runs the same from source and from the bundled server.
const THREAD_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const connection = new (require(workerData.driver))(workerData.file, { readonly: workerData.readonly });
  for (const pragma of workerData.pragmas) connection.pragma(pragma);
  parentPort.on('message', ({ sql, parameters }) => {
    try {
      const statement = connection.prepare(sql);
      parentPort.postMessage({ rows: statement.reader ? statement.all(parameters) : (statement.run(parameters), []) });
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
  let answer: ((reply: { rows?: unknown[]; failure?: string }) => void) | undefined;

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
        answer = ({ rows, failure }) => (rows ? resolve({ rows }) : reject(new Error(failure)));
        (worker ??= start()).postMessage({ sql, parameters });
      }),
    () => worker?.terminate(),
  );
}

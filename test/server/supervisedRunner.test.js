import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { Logger } from 'graphile-worker';
import noop from 'lodash-es/noop.js';
import sql from 'sql-template-tag';
import { queueTask } from '../../server/background/queue.js';
import { startSupervisedRunner } from '../../server/background/supervisedRunner.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.close);
const { pool, logger } = server.app.services;

const countJobs = () =>
  server.db.execute(sql`SELECT FROM graphile_worker.jobs`);

/** Resolves once the runner is in a task that lasts until `finishTask` is called. */
const startBusyRunner = async stopTimeoutMs => {
  const taskEvents = new EventEmitter();
  const taskStart = once(taskEvents, 'start');
  const runSlowTask = async () => {
    taskEvents.emit('start');
    await once(taskEvents, 'finish');
  };
  await queueTask(server, 'runSlowTask', {});
  const runner = await startSupervisedRunner(
    {
      pgPool: pool,
      noHandleSignals: true,
      logger: new Logger(() => noop),
      taskList: { runSlowTask },
      parsedCronItems: [],
      stopTimeoutMs,
    },
    logger,
  );
  await taskStart;
  return { runner, finishTask: () => taskEvents.emit('finish') };
};

test('stop waits for a running task', async () => {
  const { runner, finishTask } = await startBusyRunner();
  setTimeout(finishTask, 200);
  await runner.stop();
  assert.equal(await countJobs(), 0);
});

test(
  'stop resolves after stopTimeoutMs while a task still runs',
  { timeout: 20000 },
  async context => {
    const { runner, finishTask } = await startBusyRunner(50);
    context.after(async () => {
      finishTask();
      await waitUntil(async () => (await countJobs()) === 0);
    });
    await runner.stop();
    assert.equal(await countJobs(), 1);
  },
);

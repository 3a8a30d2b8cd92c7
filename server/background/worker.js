// Runs the tasks of every *Tasks.js file on graphile-worker. A task is
// `{ cron?, run(context, payload, job) }` and opens its own transactions.
import { Logger, parseCronItems, runOnce } from 'graphile-worker';
import mapValues from 'lodash-es/mapValues.js';
import { createContext, scopeToCompany } from '../context.js';
import { startSupervisedRunner } from './supervisedRunner.js';
import { loadSubjectModules } from '../subjectModules.js';

const CONCURRENCY = 4;
const LOG_LEVELS = {
  error: 'warn',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
};

const listCronItems = tasks =>
  parseCronItems(
    Object.entries(tasks)
      .filter(([, task]) => task.cron)
      .map(([name, task]) => ({
        task: name,
        match: task.cron,
        options: { jobKey: name, maxAttempts: 3 },
      })),
  );

export const createWorker = async services => {
  const tasks = Object.assign({}, ...(await loadSubjectModules('Tasks.js')));

  const runTask = async (name, payload = {}, job = null) => {
    const context = createContext(services);
    if (!payload.companyId) {
      return tasks[name].run(context, payload, job);
    }
    const companyContext = await scopeToCompany(context, payload.companyId);
    const { company } = companyContext;
    return company && !company.deletionRequestedAt
      ? tasks[name].run(companyContext, payload, job)
      : undefined;
  };

  const options = {
    pgPool: services.pool,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => services.logger[LOG_LEVELS[level]](message),
    ),
    taskList: mapValues(tasks, (task, name) => async (payload, { job }) => {
      await runTask(name, payload, job);
    }),
  };
  let runner;

  return {
    runTask,
    /** Runs queued tasks until none is due. */
    runQueuedTasks: () => runOnce(options),
    start: async () => {
      runner = await startSupervisedRunner(
        {
          ...options,
          concurrency: CONCURRENCY,
          parsedCronItems: listCronItems(tasks),
        },
        services.logger,
      );
    },
    stop: () => runner?.stop(),
  };
};

import { listActivity } from '../activity/activity.js';
import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import { correctJobAddress } from './jobAddress.js';
import { cancelJob, reopenJob } from './jobCancellation.js';
import { updateJob } from './jobEdits.js';
import { changeJobStatus } from './jobProgress.js';
import { getJob, listJobs } from './jobQueries.js';

const handleJobWrite = writeJob =>
  handleWrite((context, { params, body }) =>
    writeJob(context, params.id, body),
  );

export default async api => {
  api.get(
    '/jobs',
    handleRead((context, { query }) => listJobs(context, query)),
  );
  api.get(
    '/jobs/:id',
    handleRead((context, { params }) => getJob(context, params.id)),
  );
  api.patch('/jobs/:id', handleJobWrite(updateJob));
  api.post('/jobs/:id/address', handleJobWrite(correctJobAddress));
  api.post('/jobs/:id/status', handleJobWrite(changeJobStatus));
  api.post('/jobs/:id/cancel', OWNER_ONLY, handleJobWrite(cancelJob));
  api.post('/jobs/:id/reopen', OWNER_ONLY, handleJobWrite(reopenJob));
  api.get(
    '/jobs/:id/activity',
    handleRead(async (context, { params, query }) =>
      listActivity(context, 'job', await getJob(context, params.id), query),
    ),
  );
};

import { getRecord } from '../access/records.js';
import { listActivity } from '../activity/activity.js';
import {
  handleOptimisticCreate,
  handleRead,
  handleWrite,
} from '../http/handlers.js';
import { recordLeadCall } from './calls.js';
import { assignLeads } from './leadAssignment.js';
import leadCollection from './leadCollection.js';
import { createLead, updateLead } from './leadEdits.js';
import { listLeads } from './leadQueries.js';
import { markLeadRead, setLeadStatus } from './leadStatus.js';
import { countOpenLeads } from './openLeadCounts.js';

const getLead = (context, { params }) =>
  getRecord(context, leadCollection, params.id);

const handleLeadWrite = writeLead =>
  handleWrite((context, { params, body }) =>
    writeLead(context, params.id, body),
  );

export default async api => {
  api.get(
    '/leads',
    handleRead((context, { query }) => listLeads(context, query)),
  );
  api.post(
    '/leads',
    handleOptimisticCreate(leadCollection, (context, { body }) =>
      createLead(context, body),
    ),
  );
  api.get('/leads/count', handleRead(countOpenLeads));
  api.post(
    '/leads/assign',
    handleWrite((context, { body }) => assignLeads(context, body)),
  );
  api.get('/leads/:id', handleRead(getLead));
  api.patch('/leads/:id', handleLeadWrite(updateLead));
  api.post('/leads/:id/status', handleLeadWrite(setLeadStatus));
  api.post('/leads/:id/read', handleLeadWrite(markLeadRead));
  api.post('/leads/:id/calls', handleLeadWrite(recordLeadCall));
  api.get(
    '/leads/:id/activity',
    handleRead(async (context, request) =>
      listActivity(
        context,
        'lead',
        await getLead(context, request),
        request.query,
      ),
    ),
  );
};

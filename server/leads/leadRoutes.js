import { getRecord } from '../access/records.js';
import { listActivity } from '../activity/activity.js';
import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import leadCollection from './leadCollection.js';
import { createLead, updateLead } from './leadEdits.js';
import { listLeads } from './leadQueries.js';

const getLead = (context, { params }) =>
  getRecord(context, leadCollection, params.id);

export default async api => {
  api.get(
    '/leads',
    handleRead((context, { query }) => listLeads(context, query)),
  );
  api.post(
    '/leads',
    handleCreate((context, { body }) => createLead(context, body)),
  );
  api.get('/leads/:id', handleRead(getLead));
  api.patch(
    '/leads/:id',
    handleWrite((context, { params, body }) =>
      updateLead(context, params.id, body),
    ),
  );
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

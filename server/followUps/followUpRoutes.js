import { getRecord } from '../access/records.js';
import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import followUpCollection from './followUpCollection.js';
import {
  completeFollowUp,
  createFollowUp,
  reopenFollowUp,
  updateFollowUp,
} from './followUpEdits.js';
import { listOpenFollowUps } from './followUpQueries.js';

const handleFollowUpWrite = write =>
  handleWrite((context, { params, body }) => write(context, params.id, body));

export default async api => {
  api.get(
    '/follow-ups',
    handleRead((context, { query }) => listOpenFollowUps(context, query)),
  );
  api.post(
    '/follow-ups',
    handleCreate((context, { body }) => createFollowUp(context, body)),
  );
  api.get(
    '/follow-ups/:id',
    handleRead((context, { params }) =>
      getRecord(context, followUpCollection, params.id),
    ),
  );
  api.patch('/follow-ups/:id', handleFollowUpWrite(updateFollowUp));
  api.post('/follow-ups/:id/complete', handleFollowUpWrite(completeFollowUp));
  api.post('/follow-ups/:id/reopen', handleFollowUpWrite(reopenFollowUp));
};

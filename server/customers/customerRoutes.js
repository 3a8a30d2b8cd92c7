import { getRecord } from '../access/records.js';
import { listActivity } from '../activity/activity.js';
import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import { recordCustomerCall } from '../leads/calls.js';
import customerCollection from './customerCollection.js';
import {
  convertLead,
  createCustomer,
  updateCustomer,
} from './customerEdits.js';
import { listContactMatches, listCustomers } from './customerQueries.js';

const getCustomer = (context, { params }) =>
  getRecord(context, customerCollection, params.id);

export default async api => {
  api.get(
    '/customers',
    handleRead((context, { query }) => listCustomers(context, query)),
  );
  api.post(
    '/customers',
    handleCreate((context, { body }) => createCustomer(context, body)),
  );
  api.get('/customers/:id', handleRead(getCustomer));
  api.patch(
    '/customers/:id',
    handleWrite((context, { params, body }) =>
      updateCustomer(context, params.id, body),
    ),
  );
  api.get(
    '/customers/:id/activity',
    handleRead(async (context, request) =>
      listActivity(
        context,
        'customer',
        await getCustomer(context, request),
        request.query,
      ),
    ),
  );
  api.post(
    '/customers/:id/calls',
    handleWrite((context, { params, body }) =>
      recordCustomerCall(context, params.id, body),
    ),
  );
  api.post(
    '/leads/:id/convert',
    handleWrite((context, { params, body }) =>
      convertLead(context, params.id, body),
    ),
  );
  api.get(
    '/contact-matches',
    handleRead((context, { query }) => listContactMatches(context, query)),
  );
};

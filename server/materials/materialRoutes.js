import pick from 'lodash-es/pick.js';
import {
  createRequestContext,
  handleRead,
  handleWrite,
  OWNER_ONLY,
} from '../http/handlers.js';
import { getJob } from '../jobs/jobQueries.js';
import { consumeLimit } from '../limits/limitPolicies.js';
import { getCoverage, updateCoverage } from './coverage.js';
import materialListCollection from './materialListCollection.js';
import { getMaterialList, updateMaterialList } from './materialLists.js';
import { mailMaterialList } from './materialOrders.js';

const readMaterialList = async (context, { params }) =>
  getMaterialList(context, await getJob(context, params.id));

const consumeMailLimit = async request => {
  const context = createRequestContext(request);
  await consumeLimit(context, 'mailsPerCompany', context.company.id);
};

export default async api => {
  api.get('/material-coverage', handleRead(getCoverage));
  api.patch(
    '/material-coverage',
    OWNER_ONLY,
    handleWrite((context, { body }) => updateCoverage(context, body)),
  );
  api.get(
    '/material-lists/:id',
    handleRead(async (context, request) =>
      pick(
        await readMaterialList(context, request),
        materialListCollection.fields,
      ),
    ),
  );
  api.get('/jobs/:id/materials', handleRead(readMaterialList));
  api.patch(
    '/jobs/:id/materials',
    handleWrite((context, { params, body }) =>
      updateMaterialList(context, params.id, body),
    ),
  );
  api.post(
    '/jobs/:id/materials/send',
    { preHandler: consumeMailLimit },
    handleWrite((context, { params, body }) =>
      mailMaterialList(context, params.id, body),
    ),
  );
};

import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import {
  getJobCosts,
  getJobMargin,
  removeJobCost,
  saveJobCost,
} from './jobCosts.js';

export default async api => {
  api.get(
    '/job-costs/:id',
    OWNER_ONLY,
    handleRead((context, { params }) => getJobCosts(context, params.id)),
  );
  api.get(
    '/job-costs/:id/margin',
    OWNER_ONLY,
    handleRead((context, { params }) => getJobMargin(context, params.id)),
  );
  api.post(
    '/job-costs/:id/items',
    OWNER_ONLY,
    handleWrite((context, { params, body }) =>
      saveJobCost(context, params.id, body),
    ),
  );
  api.delete(
    '/job-costs/:id/items/:entryId',
    OWNER_ONLY,
    handleWrite((context, { params }) =>
      removeJobCost(context, params.id, params.entryId),
    ),
  );
};

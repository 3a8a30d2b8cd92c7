import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import { getJob } from '../jobs/jobQueries.js';
import { signInPerson } from './changeOrderAnswers.js';
import { sendChangeOrder } from './changeOrderDelivery.js';
import {
  createChangeOrder,
  updateChangeOrder,
  withdrawChangeOrder,
} from './changeOrderEdits.js';
import { sendChangeOrderPdf } from './changeOrderPdf.js';
import { getChangeOrder, listChangeOrders } from './changeOrderQueries.js';

const handleChangeOrderWrite = (writeChangeOrder, options) =>
  handleWrite(
    (context, { params, body }) => writeChangeOrder(context, params.id, body),
    options,
  );

export default async api => {
  api.post(
    '/jobs/:id/change-orders',
    handleCreate((context, { params, body }) =>
      createChangeOrder(context, params.id, body),
    ),
  );
  api.get(
    '/change-orders',
    handleRead((context, { query }) => listChangeOrders(context, query)),
  );
  api.get(
    '/change-orders/:id',
    handleRead((context, { params }) => getChangeOrder(context, params.id)),
  );
  api.get(
    '/change-orders/:id/pdf',
    handleRead(async (context, { params }, reply) => {
      const changeOrder = await getChangeOrder(context, params.id);
      const job = await getJob(context, changeOrder.jobId);
      return sendChangeOrderPdf(context, reply, job, changeOrder);
    }),
  );
  api.patch('/change-orders/:id', handleChangeOrderWrite(updateChangeOrder));
  api.post('/change-orders/:id/sign', handleChangeOrderWrite(signInPerson));
  api.post(
    '/change-orders/:id/withdraw',
    handleChangeOrderWrite(withdrawChangeOrder),
  );
  api.post(
    '/change-orders/:id/send',
    handleChangeOrderWrite(sendChangeOrder, { isReplayable: false }),
  );
};

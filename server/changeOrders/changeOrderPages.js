// A change order on the customer's page, where it is read, signed or declined.
import {
  CHANGE_ORDER_TERMS,
  CUSTOMER_STATUS_LABELS,
  describeChangeOrder,
  getCustomerStatus,
  presentChangeOrder,
} from '../../domain/changeOrders.js';
import { describeSignature } from '../../domain/signatures.js';
import { resolveCustomerLink } from '../customerPage/customerLinks.js';
import { runInTransaction } from '../database/database.js';
import { toHttpError } from '../http/errorResponses.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { getJob } from '../jobs/jobQueries.js';
import { sendPage } from '../pages/templates.js';
import { sendPhoto } from '../photos/photoStore.js';
import { declineByLink, signByLink } from './changeOrderAnswers.js';
import { sendChangeOrderPdf } from './changeOrderPdf.js';
import { getChangeOrder } from './changeOrderQueries.js';

const PAGE_ROUTE = '/c/:token/change-orders/:id';

const resolveChangeOrderLink = async request => {
  const { context, thread, basePath } = await resolveCustomerLink(request);
  const changeOrder = await getChangeOrder(context, request.params.id);
  const job = await getJob(context, changeOrder.jobId);
  const status = getCustomerStatus(job, changeOrder);
  const isReadable = status in CUSTOMER_STATUS_LABELS;
  if (job.leadId !== thread.leadId || !(isReadable || changeOrder.sentAt)) {
    throw createNotFoundError();
  }
  if (!isReadable) {
    throw new HttpError(409, 'change_order_changed', 'Nothing to sign', {
      template: 'changeOrders/unavailable',
      company: context.company,
      isWithdrawn: status === 'withdrawn',
      basePath,
    });
  }
  const pagePath = `${basePath}/change-orders/${changeOrder.id}`;
  return { context, job, changeOrder, basePath, pagePath };
};

const sendChangeOrderPage = (reply, { context, job, ...link }, formState) => {
  const { company } = context;
  const { changeOrder } = link;
  return sendPage(reply, 'changeOrders/changeOrder', {
    ...link,
    ...presentChangeOrder(job, changeOrder),
    ...formState,
    company,
    title: describeChangeOrder(changeOrder),
    stylesheets: ['billing.css', 'signature.css'],
    statusLabel: CUSTOMER_STATUS_LABELS[changeOrder.status],
    terms: CHANGE_ORDER_TERMS,
    signature:
      changeOrder.signature &&
      describeSignature(changeOrder.signature, company.timeZone),
  });
};

const handleAnswer = saveAnswer => async (request, reply) => {
  const { context, changeOrder, pagePath } =
    await resolveChangeOrderLink(request);
  const values = request.body ?? {};
  try {
    await runInTransaction(context, transactionContext =>
      saveAnswer(transactionContext, changeOrder.id, values),
    );
  } catch (error) {
    const { statusCode, message, details } = toHttpError(error, request.log);
    return sendChangeOrderPage(
      reply.code(statusCode),
      await resolveChangeOrderLink(request),
      { values, errors: details.fields, errorMessage: message },
    );
  }
  return reply.redirect(pagePath, 303);
};

export default async site => {
  site.get(PAGE_ROUTE, async (request, reply) =>
    sendChangeOrderPage(reply, await resolveChangeOrderLink(request)),
  );
  site.post(`${PAGE_ROUTE}/sign`, handleAnswer(signByLink));
  site.post(`${PAGE_ROUTE}/decline`, handleAnswer(declineByLink));

  site.get(`${PAGE_ROUTE}/pdf`, async (request, reply) => {
    const { context, job, changeOrder } = await resolveChangeOrderLink(request);
    return sendChangeOrderPdf(context, reply, job, changeOrder);
  });

  site.get(`${PAGE_ROUTE}/photos/:photoId/:size`, async (request, reply) => {
    const { context, changeOrder } = await resolveChangeOrderLink(request);
    const { photoId, size } = request.params;
    if (!changeOrder.photoIds.includes(photoId)) {
      throw createNotFoundError();
    }
    return sendPhoto(context, reply, photoId, size);
  });
};

// Valid requests for writes that are forwarded after a loss of access. validRequests.js describes an entry.
import { randomUUID } from 'node:crypto';
import { DECKING_ITEM } from '../../test/support/jobs.js';
import { buildBlankFields } from './buildBlankFields.js';
import { SIGNATURE } from './records.js';

export const buildForwardedRequests = ({ ids, jpeg, unsharedPhoto }) => {
  const id = randomUUID();
  const jobId = ids.jobs;
  return {
    'POST /forwarded/payments': {
      fields: {
        id,
        jobId,
        amount: '10',
        method: 'cash',
        ...buildBlankFields('kind', 'paymentDate', 'reference'),
      },
    },
    'POST /forwarded/change-orders': {
      fields: {
        ...SIGNATURE,
        id,
        jobId,
        content: { title: 'Decking', lineItems: [DECKING_ITEM] },
      },
    },
    'POST /forwarded/messages': {
      fields: {
        id,
        threadId: ids.threads,
        body: 'Hello',
        photoIds: [ids.photos],
        internal: false,
      },
    },
    'POST /forwarded/photos': { fields: { id, leadId: ids.leads }, file: jpeg },
    'PATCH /forwarded/photos/:id': {
      params: [unsharedPhoto.id],
      fields: buildBlankFields('caption', 'stage'),
    },
    'POST /forwarded/refusals': {
      fields: { description: 'Photo', path: null },
    },
  };
};

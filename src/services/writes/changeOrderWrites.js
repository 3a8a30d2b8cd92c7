// Outbox write types for change orders.
import {
  buildEditedState,
  priceChangeOrder,
} from '../../../domain/changeOrders';
import { upsertEntry } from '../../../domain/entryLists';
import { describeJob, reconcileJobLocally } from './jobWrites';

const getLinkPath = ({ id }) => `/change-orders/${id}`;

const findTitle = ({ id }, records) =>
  records.changeOrders?.[id]?.title ?? 'a change order';

const signLocally = (draft, { id, signature, content }) => {
  const changeOrder = draft.get('changeOrders', id);
  if (!changeOrder || changeOrder.status === 'signed') {
    return;
  }
  const { jobId, number, taxPct } = changeOrder;
  const price = priceChangeOrder(content.lineItems, taxPct);
  draft.update('changeOrders', id, {
    ...content,
    ...price,
    status: 'signed',
    signature,
  });
  reconcileJobLocally(draft, jobId, ({ signedChanges }) => ({
    signedChanges: upsertEntry(signedChanges, {
      ...price,
      id,
      number,
      title: content.title,
    }),
  }));
};

export const changeOrderWrites = {
  'changeOrder.create': {
    isCreate: true,
    getLinkPath,
    describe: ({ title }) => `New change order: ${title}`,
    listDependencyIds: ({ jobId, photoIds }) => [jobId, ...photoIds],
    buildRequest: ({ jobId, taxPct, ...changeOrder }, { at }) => ({
      method: 'POST',
      url: `/jobs/${jobId}/change-orders`,
      data: { ...changeOrder, at },
    }),
    applyLocally: (draft, fields, { userId, at }) =>
      draft.insert('changeOrders', {
        ...fields,
        ...priceChangeOrder(fields.lineItems, fields.taxPct),
        status: 'draft',
        version: 1,
        createdById: userId,
        createdAt: at,
      }),
  },

  'changeOrder.update': {
    getLinkPath,
    describe: (payload, records) => `Changes to ${findTitle(payload, records)}`,
    listDependencyIds: ({ changes }) => changes.photoIds ?? [],
    buildRequest: ({ id, version, changes }) => ({
      method: 'PATCH',
      url: `/change-orders/${id}`,
      data: { ...changes, version },
    }),
    applyLocally: (draft, { id, version, changes }) =>
      draft.update('changeOrders', id, ({ status, lineItems, taxPct }) =>
        status === 'signed'
          ? {}
          : {
              ...changes,
              ...priceChangeOrder(changes.lineItems ?? lineItems, taxPct),
              ...buildEditedState(version),
            },
      ),
  },

  'changeOrder.sign': {
    isSelfContained: true,
    getLinkPath,
    describe: ({ jobId, signature, content }, records) =>
      `${signature.signerName}’s signature on ${content.title}, for ${describeJob(jobId, records)}`,
    listDependencyIds: ({ jobId, content }) => [jobId, ...content.photoIds],
    buildRequest: ({ id, jobId, signature, content }) => ({
      method: 'POST',
      url: `/change-orders/${id}/sign`,
      data: { ...signature, jobId, content },
    }),
    buildForwardRequest: ({ id, jobId, signature, content }) => ({
      method: 'POST',
      url: '/forwarded/change-orders',
      data: { ...signature, id, jobId, content },
    }),
    applyLocally: signLocally,
  },

  'changeOrder.withdraw': {
    getLinkPath,
    describe: (payload, records) => `Withdraw ${findTitle(payload, records)}`,
    buildRequest: ({ id }) => ({
      method: 'POST',
      url: `/change-orders/${id}/withdraw`,
      data: {},
    }),
    applyLocally: (draft, { id }) =>
      draft.update('changeOrders', id, ({ status }) =>
        status === 'signed' ? {} : { status: 'withdrawn' },
      ),
  },
};

// Outbox write types for follow-ups.
const describeFollowUp = (id, records) => {
  const contactName = records.followUps?.[id]?.contactName;
  return contactName ? `follow-up with ${contactName}` : 'follow-up';
};

const getLinkPath = () => '/follow-ups';

export const followUpWrites = {
  'followUp.create': {
    isCreate: true,
    getLinkPath,
    describe: ({ id }, records) => `New ${describeFollowUp(id, records)}`,
    listDependencyIds: ({ leadId, quoteId, jobId }) => [leadId, quoteId, jobId],
    buildRequest: data => ({ method: 'POST', url: '/follow-ups', data }),
    applyLocally: (draft, fields) =>
      draft.insert('followUps', { ...fields, completedAt: null }),
  },

  'followUp.update': {
    getLinkPath,
    describe: ({ id }, records) =>
      `Changes to the ${describeFollowUp(id, records)}`,
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/follow-ups/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes }) =>
      draft.update('followUps', id, changes),
  },

  'followUp.complete': {
    getLinkPath,
    describe: ({ id }, records) => `Done: ${describeFollowUp(id, records)}`,
    buildRequest: ({ id, ...data }) => ({
      method: 'POST',
      url: `/follow-ups/${id}/complete`,
      data,
    }),
    applyLocally: (draft, { id, outcome, at }) =>
      draft.update('followUps', id, { outcome, completedAt: at }),
  },

  'followUp.reopen': {
    getLinkPath,
    describe: ({ id }, records) =>
      `Reopen the ${describeFollowUp(id, records)}`,
    buildRequest: ({ id }) => ({
      method: 'POST',
      url: `/follow-ups/${id}/reopen`,
      data: {},
    }),
    applyLocally: (draft, { id }) =>
      draft.update('followUps', id, { outcome: null, completedAt: null }),
  },
};

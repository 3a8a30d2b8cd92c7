// Outbox write types for insurance claims. A claim's id is its lead's id.
import { removeEntry, upsertEntry } from '../../../domain/entryLists';
import { claimSchema } from '../../../domain/insuranceClaims';
import { formatMoney } from '../../../domain/numbers';

const ENTRY_NOUNS = { supplements: 'supplement', checks: 'check' };

const getLinkPath = ({ id }) => `/claims/${id}`;

export const claimWrites = {
  'claim.save': {
    getLinkPath,
    describe: ({ id }, records) =>
      `${records.insuranceClaims?.[id]?.carrier ?? 'Insurance'} claim`,
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/insurance-claims/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes, isNew }) => {
      if (isNew) {
        draft.insert('insuranceClaims', {
          ...claimSchema.getDefault(),
          id,
          supplements: [],
          checks: [],
        });
      }
      draft.update('insuranceClaims', id, changes);
    },
  },

  'claim.saveEntry': {
    getLinkPath,
    describe: ({ listName, entry }) =>
      `Insurance ${ENTRY_NOUNS[listName]} of ${formatMoney(entry.amount)}`,
    buildRequest: ({ id, listName, entry }) => ({
      method: 'POST',
      url: `/insurance-claims/${id}/${listName}`,
      data: entry,
    }),
    applyLocally: (draft, { id, listName, entry }) =>
      draft.update('insuranceClaims', id, claim => ({
        [listName]: upsertEntry(claim[listName], entry),
      })),
  },

  'claim.removeEntry': {
    getLinkPath,
    describe: ({ listName }) => `Remove an insurance ${ENTRY_NOUNS[listName]}`,
    buildRequest: ({ id, listName, entryId }) => ({
      method: 'DELETE',
      url: `/insurance-claims/${id}/${listName}/${entryId}`,
    }),
    applyLocally: (draft, { id, listName, entryId }) =>
      draft.update('insuranceClaims', id, claim => ({
        [listName]: removeEntry(claim[listName], entryId),
      })),
  },
};

import sql from 'sql-template-tag';
import { object } from 'yup';
import { idField } from '../../domain/fields.js';
import {
  calculateClaim,
  CLAIM_ENTRY_SCHEMAS,
} from '../../domain/insuranceClaims.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPage } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import { handleRead, handleWrite } from '../http/handlers.js';
import { selectLeadJobs } from '../jobs/jobQueries.js';
import claimCollection from './claimCollection.js';
import { removeClaimEntry, saveClaim, saveClaimEntry } from './claims.js';

const claimFilterSchema = object({ leadId: idField('Lead') });

const listClaims = (context, { query }) => {
  const { leadId } = validateInput(claimFilterSchema, query);
  return listRecordPage(context, claimCollection, {
    query,
    sortKeys: ['id'],
    conditions: [leadId && sql`t.id = ${leadId}`],
  });
};

const getClaim = (context, { params }) =>
  getRecord(context, claimCollection, params.id);

const getClaimAmounts = async (context, request) => {
  const claim = await getClaim(context, request);
  return calculateClaim(claim, await selectLeadJobs(context, claim.id));
};

export default async api => {
  api.get('/insurance-claims', handleRead(listClaims));
  api.get('/insurance-claims/:id', handleRead(getClaim));
  api.get('/insurance-claims/:id/amounts', handleRead(getClaimAmounts));
  api.patch(
    '/insurance-claims/:id',
    handleWrite((context, { params, body }) =>
      saveClaim(context, params.id, body),
    ),
  );
  for (const listName of Object.keys(CLAIM_ENTRY_SCHEMAS)) {
    api.post(
      `/insurance-claims/:id/${listName}`,
      handleWrite((context, { params, body }) =>
        saveClaimEntry(context, params.id, listName, body),
      ),
    );
    api.delete(
      `/insurance-claims/:id/${listName}/:entryId`,
      handleWrite((context, { params }) =>
        removeClaimEntry(context, params.id, listName, params.entryId),
      ),
    );
  }
};

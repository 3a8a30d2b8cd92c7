// Saving a lead's insurance claim, its supplements and its checks.
import { removeEntry, upsertEntry } from '../../domain/entryLists.js';
import {
  CLAIM_ENTRY_SCHEMAS,
  claimSchema,
  MAX_CLAIM_ENTRY_COUNT,
} from '../../domain/insuranceClaims.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { resolveEntryId } from '../access/entries.js';
import { findRecord, getRecord, lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import { insertRows, updateRow } from '../database/rows.js';
import leadCollection from '../leads/leadCollection.js';
import { saveLeadChanges } from '../leads/leadQueries.js';
import claimCollection from './claimCollection.js';

// A job's crew may start its claim without being able to open the lead.
const claimLeadCollection = {
  ...leadCollection,
  whereVisible: claimCollection.whereVisible,
};

const updateClaim = (context, claim, changes) =>
  updateRow(context, 'insurance_claims', claim.id, {
    ...changes,
    updatedAt: context.now,
  });

const insertClaim = async (context, lead, fields) => {
  const { db, company, now } = context;
  await insertRows(db, 'insurance_claims', [
    { ...fields, id: lead.id, companyId: company.id, updatedAt: now },
  ]);
  await saveLeadChanges(context, lead, { insuranceClaim: true });
  await recordActivity(context, {
    entityType: 'lead',
    entityId: lead.id,
    kind: 'claim_added',
    summary: `Insurance claim added: ${fields.carrier}`,
  });
};

/** Starts the lead's claim, or changes the fields that `input` holds. */
export const saveClaim = async (context, leadId, input) => {
  const lead = await lockRecord(context, claimLeadCollection, leadId);
  const claim = await findRecord(context, claimCollection, lead.id);
  if (claim) {
    await updateClaim(context, claim, validatePatch(claimSchema, claim, input));
  } else {
    await insertClaim(context, lead, validateInput(claimSchema, input));
  }
  return getRecord(context, claimCollection, lead.id);
};

/** Adds an entry to the claim's `listName`, or replaces the one with `input.id`. */
export const saveClaimEntry = async (context, leadId, listName, input) => {
  const claim = await lockRecord(context, claimCollection, leadId);
  const entry = {
    id: resolveEntryId(input),
    ...validateInput(CLAIM_ENTRY_SCHEMAS[listName], input),
  };
  const entries = upsertEntry(claim[listName], entry);
  if (entries.length > MAX_CLAIM_ENTRY_COUNT) {
    throw new InputError({
      amount: `A claim can have up to ${MAX_CLAIM_ENTRY_COUNT} ${listName}.`,
    });
  }
  await updateClaim(context, claim, { [listName]: entries });
  return entry;
};

export const removeClaimEntry = async (context, leadId, listName, entryId) => {
  const claim = await lockRecord(context, claimCollection, leadId);
  await updateClaim(context, claim, {
    [listName]: removeEntry(claim[listName], entryId),
  });
};

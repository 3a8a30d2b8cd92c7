// Finds the quote that an in-person signature belongs to. A member can deliver one for a lead that
// has left them, because their device may hold the only copy of the signature.
import { object } from 'yup';
import { canSeeLead } from '../../domain/access.js';
import { idField } from '../../domain/fields.js';
import { quoteSchema } from '../../domain/quoteSchema.js';
import { validateInput } from '../../domain/validation.js';
import { createRecordOnce, findRecord, lockRecord } from '../access/records.js';
import { whereLeadOnceVisible } from '../access/visibility.js';
import quoteCollection from './quoteCollection.js';
import { insertQuote } from './quoteEdits.js';
import { lockQuote } from './quoteQueries.js';

const targetSchema = object({ leadId: idField('Lead') });

const signableLeads = {
  table: 'leads',
  fields: ['id', 'assigneeId'],
  whereVisible: whereLeadOnceVisible,
};

/**
 * Resolves to `{ quote, isVisible }`, with the quote locked. A draft that never arrived is created
 * on `input.leadId` from `input.content`. Unless `isVisible`, the response must not include the quote.
 */
export const lockSignatureTarget = async (context, quoteId, input) => {
  const companyContext = { ...context, user: null };
  const { leadId } =
    (await findRecord(companyContext, quoteCollection, quoteId)) ??
    validateInput(targetSchema, input);
  const lead = await lockRecord(context, signableLeads, leadId);
  await createRecordOnce(companyContext, quoteCollection, { id: quoteId }, id =>
    insertQuote(context, {
      id,
      leadId,
      createdById: context.user.id,
      fields: validateInput(quoteSchema, input.content),
    }),
  );
  return {
    quote: await lockQuote(companyContext, quoteId),
    isVisible: canSeeLead(context.user, lead),
  };
};

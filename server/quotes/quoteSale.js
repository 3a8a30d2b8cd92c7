// Everything that follows an acceptance, however it was given.
import sql from 'sql-template-tag';
import { formatMoney } from '../../domain/numbers.js';
import {
  buildAcceptedChanges,
  buildJobFields,
} from '../../domain/quoteAcceptance.js';
import { hasSameFields, pickQuoteFields } from '../../domain/quoteSchema.js';
import { lockRow } from '../database/rows.js';
import { createJobFromQuote } from '../jobs/jobCreation.js';
import { advanceLead, ensureLeadCustomer } from '../leads/leadProgress.js';
import { insertQuote } from './quoteEdits.js';
import { notifyQuoteStaff } from './quoteNotifications.js';
import { recordQuoteActivity, saveQuoteChanges } from './quoteQueries.js';
import { freezeRevision } from './quoteRevisions.js';

const moveEditsToNewDraft = async (context, quote) => {
  const draft = await insertQuote(context, {
    leadId: quote.leadId,
    createdById: quote.createdById,
    fields: pickQuoteFields(quote),
  });
  await recordQuoteActivity(context, quote, {
    kind: 'quote_created',
    summary: `Changes to ${quote.number} that the customer didn’t sign were kept as draft ${draft.number}`,
  });
};

const expireOtherSentQuotes = ({ db, company, now }, quote) =>
  db.execute(sql`
    UPDATE quotes SET status = 'expired', customer_status = 'expired', superseded_at = ${now}
    WHERE company_id = ${company.id} AND lead_id = ${quote.leadId} AND customer_status = 'sent'`);

/**
 * Accepts `content` on the locked `quote`, wins the lead and creates the customer and the job.
 * Edits that `content` does not include are kept as a new draft. Resolves to the accepted quote.
 */
export const completeSale = async (
  context,
  quote,
  { content, selection, at, customerId, signerName, witnessId },
) => {
  if (!hasSameFields(quote, content)) {
    await moveEditsToNewDraft(context, quote);
  }
  const acceptedQuote = await saveQuoteChanges(context, quote, {
    ...buildAcceptedChanges(content, selection, at),
    revision: await freezeRevision(context, quote, content),
  });
  await expireOtherSentQuotes(context, quote);
  const outcome = signerName ? `signed by ${signerName}` : 'accepted';
  await recordQuoteActivity(context, quote, {
    kind: 'quote_accepted',
    summary: `Quote ${quote.number} ${outcome} for ${formatMoney(acceptedQuote.total)}`,
  });
  await advanceLead(context, quote.leadId, 'won', at);
  const leadCustomerId = await ensureLeadCustomer(
    context,
    quote.leadId,
    customerId,
  );
  const { assigneeId } = await lockRow(context, 'leads', quote.leadId);
  await createJobFromQuote(
    context,
    buildJobFields(acceptedQuote, leadCustomerId, { witnessId, assigneeId }),
  );
  if (signerName) {
    await notifyQuoteStaff(context, quote, {
      title: `${signerName} signed ${quote.number}`,
      body: `Sold for ${formatMoney(acceptedQuote.total)}. The job is ready to schedule.`,
    });
  }
  return acceptedQuote;
};

/** `signature` is a quote_signatures row. */
export const completeSignedSale = (context, quote, signature) =>
  completeSale(context, quote, {
    ...signature,
    at: signature.signedAt,
    customerId: signature.proposedCustomerId,
  });

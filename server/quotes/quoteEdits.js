// Creating and editing quotes.
import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { enumField, idField, versionField } from '../../domain/fields.js';
import { formatMoney } from '../../domain/numbers.js';
import { buildQuoteDefaults } from '../../domain/priceBook.js';
import { EDITED_QUOTE_STATE } from '../../domain/quotes.js';
import {
  clearRepairZeros,
  pickQuoteChanges,
  quoteSchema,
} from '../../domain/quoteSchema.js';
import { TIERS } from '../../domain/quoteTiers.js';
import { calculateStoredTotals } from '../../domain/quoteTotals.js';
import { validateInput } from '../../domain/validation.js';
import { createRecordOnce, lockRecord } from '../access/records.js';
import { allocateDocumentNumber } from '../database/documentNumbers.js';
import { insertRows } from '../database/rows.js';
import { assertVersion } from '../http/errors.js';
import leadCollection from '../leads/leadCollection.js';
import { getPriceBook } from '../pricing/pricing.js';
import quoteCollection from './quoteCollection.js';
import { assertNotAccepted } from './quoteErrors.js';
import {
  getCompanyDate,
  getQuote,
  lockQuote,
  recordQuoteActivity,
  saveQuoteChanges,
} from './quoteQueries.js';

const creationSchema = object({
  leadId: idField('Lead', { required: true }),
  tier: enumField('Tier', TIERS),
});
const editSchema = object({ version: versionField() });

/** `fields` must have passed quoteSchema. */
export const insertQuote = async (
  context,
  { id = randomUUID(), leadId, createdById, fields },
) => {
  const quote = {
    ...fields,
    ...calculateStoredTotals(fields),
    id,
    leadId,
    createdById,
    companyId: context.company.id,
    number: await allocateDocumentNumber(context, 'Q'),
    createdAt: context.now,
  };
  await insertRows(context.db, 'quotes', [quote]);
  return quote;
};

/** Fields that `input` omits come from the company's defaults and price book. */
export const createQuote = (context, input) =>
  createRecordOnce(context, quoteCollection, input, async id => {
    const { leadId, tier } = validateInput(creationSchema, input);
    await lockRecord(context, leadCollection, leadId);
    const defaults = buildQuoteDefaults(
      { company: context.company, priceBook: await getPriceBook(context) },
      getCompanyDate(context),
      tier,
    );
    const quote = await insertQuote(context, {
      id,
      leadId,
      createdById: context.user.id,
      fields: validateInput(quoteSchema, { ...defaults, ...input }),
    });
    await recordQuoteActivity(context, quote, {
      kind: 'quote_created',
      summary: `Quote ${quote.number} drafted for ${formatMoney(quote.total)}`,
    });
    return getQuote(context, id);
  });

// Measurements sent without `kind` select their kind, so that they are never silently ignored.
const inferKind = (quote, input) => {
  if (input.sections?.length > 0) {
    return 'sections';
  }
  return input.footprintSqft ? 'simple' : quote.kind;
};

export const updateQuote = async (context, quoteId, input) => {
  const quote = await lockQuote(context, quoteId);
  const { version } = validateInput(editSchema, input);
  assertNotAccepted(quote);
  assertVersion(quote, version);
  const fields = validateInput(quoteSchema, {
    ...clearRepairZeros(quote),
    kind: inferKind(quote, input),
    ...input,
  });
  const changes = pickQuoteChanges(quote, fields);
  return saveQuoteChanges(context, quote, {
    ...changes,
    ...(Object.keys(changes).length > 0 && EDITED_QUOTE_STATE),
    ...calculateStoredTotals(fields),
    version: version + 1,
  });
};

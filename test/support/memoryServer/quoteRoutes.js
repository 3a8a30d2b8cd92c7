// In-memory routes for quotes and jobs.
import pick from 'lodash-es/pick.js';
import { formatDocumentNumber } from '../../../domain/documentNumbers.js';
import { calculateJobTotals } from '../../../domain/jobLedger.js';
import {
  buildQuoteDefaults,
  EMPTY_PRICE_BOOK,
} from '../../../domain/priceBook.js';
import {
  buildAcceptedChanges,
  buildJobFields,
  parseSelection,
} from '../../../domain/quoteAcceptance.js';
import {
  buildDeclinedChanges,
  EDITED_QUOTE_STATE,
} from '../../../domain/quotes.js';
import { quoteSchema } from '../../../domain/quoteSchema.js';
import { calculateStoredTotals } from '../../../domain/quoteTotals.js';
import { toLocalDate } from '../../../domain/time.js';
import { validateInput } from '../../../domain/validation.js';
import { assertVersion } from '../../../server/http/errors.js';
import { advanceLead, saveCustomer, saveLead } from './leadRoutes.js';
import { postMessage } from './messageRoutes.js';

const NEW_JOB_FIELDS = {
  status: 'pending',
  crewIds: [],
  notes: '',
  signedChanges: [],
  heldEntries: [],
  invoices: [],
  payments: [],
  cancellationCharge: null,
};

const saveQuote = ({ store, body }, stored) => {
  const fields = validateInput(quoteSchema, { ...stored, ...body });
  return store.save('quotes', {
    ...stored,
    ...fields,
    ...calculateStoredTotals(fields),
    ...EDITED_QUOTE_STATE,
    version: stored.version + 1,
  });
};

export const quoteRoutes = {
  'POST /quotes': context => {
    const { store, user, company, body, now } = context;
    const lead = store.get(user, 'leads', body.leadId);
    return saveQuote(context, {
      ...buildQuoteDefaults(
        { company, priceBook: EMPTY_PRICE_BOOK },
        toLocalDate(now, company.timeZone),
      ),
      id: body.id,
      leadId: lead.id,
      customerName: lead.name,
      address: lead.address,
      number: formatDocumentNumber('Q', store.list(user, 'quotes').length + 1),
      createdById: user.id,
      revision: 0,
      signatures: [],
      version: 0,
    });
  },

  'PATCH /quotes/:id': (context, quote) => {
    assertVersion(quote, context.body.version);
    return saveQuote(context, quote);
  },

  'POST /quotes/:id/send': (context, { id, leadId, number, revision }) => {
    postMessage(context, leadId, { body: `Your quote ${number} is ready.` });
    advanceLead(context, leadId, 'quoted');
    return context.store.save('quotes', {
      id,
      status: 'sent',
      customerStatus: 'sent',
      sentAt: context.now,
      revision: revision + 1,
    });
  },

  'POST /quotes/:id/accept': (context, stored) => {
    const { store, body, now } = context;
    if (stored.status === 'accepted') {
      return stored;
    }
    const quote = store.save('quotes', {
      id: stored.id,
      ...buildAcceptedChanges(stored, parseSelection(stored, body), now),
    });
    const lead = store.find('leads', quote.leadId);
    const customer =
      store.find('customers', lead.customerId) ??
      saveCustomer(context, {
        ...pick(lead, ['name', 'phone', 'email', 'address']),
        id: body.customerId,
      });
    saveLead(context, { ...lead, status: 'won', customerId: customer.id });
    const job = {
      ...NEW_JOB_FIELDS,
      ...buildJobFields(quote, customer.id),
      id: quote.id,
      customerName: customer.name,
    };
    store.save('jobs', { ...job, ...calculateJobTotals(job) });
    return quote;
  },

  'POST /quotes/:id/decline': ({ store, now }, quote) =>
    store.save('quotes', {
      id: quote.id,
      ...buildDeclinedChanges(quote, null, now),
    }),
  'PATCH /jobs/:id': ({ store, body }, { id }) =>
    store.save('jobs', { id, ...pick(body, ['crewIds', 'notes']) }),
  'POST /jobs/:id/status': ({ store, body }, { id }) =>
    store.save('jobs', { id, status: body.status }),
};

import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import { acceptQuote, declineQuote } from './quoteAnswers.js';
import { sendStaffPdf } from './quoteDocuments.js';
import { createQuote, updateQuote } from './quoteEdits.js';
import { getQuote, listQuotes } from './quoteQueries.js';
import { createQuoteLink, sendQuote } from './quoteSending.js';

const handleQuoteWrite = (write, options) =>
  handleWrite(
    (context, { params, body }) => write(context, params.id, body),
    options,
  );

export default async api => {
  api.get(
    '/quotes',
    handleRead((context, { query }) => listQuotes(context, query)),
  );
  api.post(
    '/quotes',
    handleCreate((context, { body }) => createQuote(context, body)),
  );
  api.get(
    '/quotes/:id',
    handleRead((context, { params }) => getQuote(context, params.id)),
  );
  api.get(
    '/quotes/:id/pdf',
    handleRead(async (context, { params }, reply) =>
      sendStaffPdf(context, reply, await getQuote(context, params.id)),
    ),
  );
  api.patch('/quotes/:id', handleQuoteWrite(updateQuote));
  api.post('/quotes/:id/send', handleQuoteWrite(sendQuote));
  api.post('/quotes/:id/accept', handleQuoteWrite(acceptQuote));
  api.post('/quotes/:id/decline', handleQuoteWrite(declineQuote));
  api.post(
    '/quotes/:id/links',
    handleQuoteWrite(createQuoteLink, { statusCode: 201, isReplayable: false }),
  );
};

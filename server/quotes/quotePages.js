import { HOUR_MS } from '../../domain/time.js';
import { resolveCustomerLink } from '../customerPage/customerLinks.js';
import { runInTransaction } from '../database/database.js';
import { toHttpError } from '../http/errorResponses.js';
import { createNotFoundError } from '../http/errors.js';
import { consumeRateLimit } from '../limits/rateLimit.js';
import { sendPhoto } from '../photos/photoStore.js';
import {
  askAsCustomer,
  declineAsCustomer,
  signAsCustomer,
} from './customerAnswers.js';
import { getCustomerOffer, getQuotePagePath } from './customerQuotes.js';
import { sendOfferPdf } from './quoteDocuments.js';
import { sendQuotePage } from './quotePage.js';
import { getQuote } from './quoteQueries.js';

const PAGE_PATH = '/c/:token/quotes/:quoteId';
const MAX_HOURLY_REQUEST_COUNT = 60;

const resolveQuoteLink = async request => {
  const link = await resolveCustomerLink(request);
  const quote = await getQuote(link.context, request.params.quoteId);
  return {
    ...link,
    offer: await getCustomerOffer(link.context, link.thread, quote),
  };
};

const limitRequests = ({ context, offer }, request) =>
  consumeRateLimit(context, {
    key: `${request.routeOptions.url}:${offer.quote.id}`,
    limit: MAX_HOURLY_REQUEST_COUNT,
    windowMs: HOUR_MS,
    message: 'That’s too many for now. Try again in an hour, or call us.',
  });

/** A refusal shows the page again with the message and what the customer typed. */
const handleAnswer =
  (saveAnswer, redirectQuery = '') =>
  async (request, reply) => {
    const link = await resolveQuoteLink(request);
    const { quote } = link.offer;
    const form = request.body ?? {};
    try {
      await limitRequests(link, request);
      await runInTransaction(link.context, context =>
        saveAnswer(context, link.thread, quote.id, form),
      );
    } catch (cause) {
      const error = toHttpError(cause, request.log);
      return sendQuotePage(
        reply.code(error.statusCode),
        await resolveQuoteLink(request),
        { form, error },
      );
    }
    return reply.redirect(
      link.basePath + getQuotePagePath(quote) + redirectQuery,
      303,
    );
  };

export default async site => {
  // The POST changes nothing: without JavaScript, it is how a new selection gets its total.
  site.route({
    method: ['GET', 'POST'],
    url: PAGE_PATH,
    handler: async (request, reply) =>
      sendQuotePage(reply, await resolveQuoteLink(request), {
        form: request.body ?? request.query,
      }),
  });
  site.post(`${PAGE_PATH}/signature`, handleAnswer(signAsCustomer));
  site.post(`${PAGE_PATH}/decline`, handleAnswer(declineAsCustomer));
  site.post(`${PAGE_PATH}/question`, handleAnswer(askAsCustomer, '?asked=1'));

  site.get(`${PAGE_PATH}/pdf`, async (request, reply) => {
    const link = await resolveQuoteLink(request);
    await limitRequests(link, request);
    return sendOfferPdf(link.context, reply, link.offer);
  });

  site.get(`${PAGE_PATH}/photos/:photoId/:size`, async (request, reply) => {
    const { photoId, size } = request.params;
    const { context, offer } = await resolveQuoteLink(request);
    const photo = offer.content.photos.find(({ id }) => id === photoId);
    if (!photo) {
      throw createNotFoundError();
    }
    return sendPhoto(context, reply, photo.id, size, photo);
  });
};

import { getRecord } from '../access/records.js';
import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import { getPricing, updatePricing } from './pricing.js';
import quoteTermsCollection from './quoteTermsCollection.js';

export default async api => {
  api.get('/pricing', handleRead(getPricing));
  api.patch(
    '/pricing',
    OWNER_ONLY,
    handleWrite((context, { body }) => updatePricing(context, body)),
  );
  api.get(
    '/quote-terms/:id',
    handleRead((context, { params }) =>
      getRecord(context, quoteTermsCollection, params.id),
    ),
  );
};

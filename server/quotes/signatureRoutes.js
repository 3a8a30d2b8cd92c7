import omit from 'lodash-es/omit.js';
import { handleRead, handleWrite } from '../http/handlers.js';
import { signQuoteInPerson } from './inPersonSigning.js';
import { sendSignedCopy } from './quoteDocuments.js';
import { getQuote } from './quoteQueries.js';
import { acceptSignature, dismissSignature } from './signatureConflicts.js';
import { getSignature } from './signatureStore.js';

const SIGNATURE_PATH = '/quotes/:id/signatures/:signatureId';

export default async api => {
  api.post(
    '/quotes/:id/signatures',
    handleWrite((context, { params, body }) =>
      signQuoteInPerson(context, params.id, body),
    ),
  );
  api.get(
    SIGNATURE_PATH,
    handleRead(async (context, { params }) => {
      const quote = await getQuote(context, params.id);
      return omit(await getSignature(context, quote, params.signatureId), [
        'fileId',
        'proposedCustomerId',
      ]);
    }),
  );
  api.get(
    `${SIGNATURE_PATH}/pdf`,
    handleRead(async (context, { params }, reply) => {
      const quote = await getQuote(context, params.id);
      return sendSignedCopy(context, reply, quote, params.signatureId);
    }),
  );
  api.post(
    `${SIGNATURE_PATH}/accept`,
    handleWrite((context, { params }) =>
      acceptSignature(context, params.id, params.signatureId),
    ),
  );
  api.post(
    `${SIGNATURE_PATH}/dismiss`,
    handleWrite((context, { params }) =>
      dismissSignature(context, params.id, params.signatureId),
    ),
  );
};

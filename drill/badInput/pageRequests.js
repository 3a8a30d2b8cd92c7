// Valid requests for the public pages. validRequests.js describes an entry.
import { EMERGENCY_REQUEST } from '../../test/support/intake.js';
import { SIGNATURE } from './records.js';

const SIGNATURE_FORM = {
  ...SIGNATURE,
  strokes: JSON.stringify(SIGNATURE.strokes),
};

export const buildPageRequests = ({ owner, company, ids, quote, jpeg }) => {
  const { email } = owner.user;
  const { revision, total, tier } = quote;
  const selection = { tier, optionalIndexes: [] };
  const photo = { ...jpeg, fieldName: 'photos' };
  return {
    'GET /static/*': { params: ['site.css'] },
    'GET /logos/:companyId/:fileId': {
      params: [company.id, company.logoFileId],
    },
    'GET /.well-known/apple-app-site-association': { isRefused: true },
    'GET /.well-known/assetlinks.json': { isRefused: true },
    'POST /estimate/:key': { fields: EMERGENCY_REQUEST, file: photo },
    'POST /delete-account': { fields: { email } },
    'POST /delete-account/confirm': {
      fields: { email, code: '00000000' },
      isRefused: true,
    },
    'GET /c/:token': { fields: { before: null } },
    'POST /c/:token/messages': {
      fields: { body: 'Thanks', formId: ids.jobs },
      file: photo,
    },
    'GET /c/:token/quotes/:quoteId': {
      fields: { ...selection, ...SIGNATURE_FORM },
    },
    'POST /c/:token/quotes/:quoteId': {
      fields: { ...selection, ...SIGNATURE_FORM },
    },
    'POST /c/:token/quotes/:quoteId/signature': {
      fields: {
        ...selection,
        ...SIGNATURE_FORM,
        revision: String(revision),
        total,
      },
    },
    'POST /c/:token/quotes/:quoteId/decline': {
      fields: { revision: String(revision), reason: 'Too high' },
    },
    'POST /c/:token/quotes/:quoteId/question': {
      fields: { question: 'When?' },
    },
    'POST /c/:token/change-orders/:id/sign': {
      fields: { ...SIGNATURE_FORM, version: 1 },
    },
    'POST /c/:token/change-orders/:id/decline': {
      fields: { version: 1, reason: 'Too high' },
    },
  };
};

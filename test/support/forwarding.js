// Fixtures for writes that a device forwards after a loss of access.
import { randomUUID } from 'node:crypto';
import { DECKING_ITEM } from './jobs.js';
import { buildPhotoForm, createJpeg } from './photos.js';

export const forwardPayment = ({ api }, job, id = randomUUID()) =>
  api.post('/forwarded/payments', {
    id,
    jobId: job.id,
    amount: '500',
    method: 'check',
    reference: '2217',
  });

export const forwardChangeOrder = ({ api }, job, id = randomUUID()) =>
  api.post('/forwarded/change-orders', {
    id,
    jobId: job.id,
    signerName: 'Theo Brandt',
    consent: true,
    content: { title: 'Rotten decking', lineItems: [DECKING_ITEM] },
  });

export const forwardMessage = ({ api }, job, id = randomUUID()) =>
  api.post('/forwarded/messages', {
    id,
    threadId: job.leadId,
    body: 'Back at 7',
  });

export const forwardPhoto = async ({ api }, job, id = randomUUID()) =>
  api.post(
    '/forwarded/photos',
    buildPhotoForm({ id, leadId: job.leadId }, [await createJpeg()]),
  );

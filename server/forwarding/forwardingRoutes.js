// A device forwards a queued write here after its own route refused it for lack of access, because
// the device may hold the only copy. No response under /forwarded holds a record.
import { handleWrite, OWNER_ONLY } from '../http/handlers.js';
import { registerMultipart } from '../http/multipart.js';
import { handlePhotoUpload } from '../photos/uploadHandler.js';
import { reportRefusal } from './forwardingNotifications.js';
import {
  confirmHeldEntry,
  dismissHeldEntry,
  holdPayment,
  holdSignedChangeOrder,
} from './heldEntries.js';
import {
  forwardMessage,
  forwardPhoto,
  forwardPhotoMarkup,
} from './siteRecords.js';

const handleForward = forwardWrite =>
  handleWrite((context, { body }) => forwardWrite(context, body));

export default async api => {
  registerMultipart(api);
  api.post('/forwarded/payments', handleForward(holdPayment));
  api.post('/forwarded/change-orders', handleForward(holdSignedChangeOrder));
  api.post('/forwarded/messages', handleForward(forwardMessage));
  api.post('/forwarded/photos', handlePhotoUpload(forwardPhoto));
  api.patch(
    '/forwarded/photos/:id',
    handleWrite((context, { params, body }) =>
      forwardPhotoMarkup(context, params.id, body),
    ),
  );
  api.post('/forwarded/refusals', handleForward(reportRefusal));

  api.post(
    '/jobs/:id/held-entries/:entryId/confirm',
    handleWrite((context, { params }) =>
      confirmHeldEntry(context, params.id, params.entryId),
    ),
  );
  api.post(
    '/jobs/:id/held-entries/:entryId/dismiss',
    OWNER_ONLY,
    handleWrite((context, { params }) =>
      dismissHeldEntry(context, params.id, params.entryId),
    ),
  );
};

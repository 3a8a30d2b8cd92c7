import { listRecordPage } from '../access/paging.js';
import {
  handleRead,
  handleWrite,
  OWNER_ONLY,
  PUBLIC,
} from '../http/handlers.js';
import inviteCollection from './inviteCollection.js';
import {
  getInviteByToken,
  resendInvite,
  revokeInvite,
  sendInvite,
} from './invites.js';

export default async api => {
  api.get(
    '/invites',
    OWNER_ONLY,
    handleRead((context, { query }) =>
      listRecordPage(context, inviteCollection, {
        query,
        sortKeys: ['email'],
        isAscending: true,
      }),
    ),
  );
  api.post(
    '/invites',
    OWNER_ONLY,
    handleWrite((context, { body }) => sendInvite(context, body), {
      statusCode: 201,
      isReplayable: false,
    }),
  );
  api.post(
    '/invites/:id/resend',
    OWNER_ONLY,
    handleWrite((context, { params }) => resendInvite(context, params.id), {
      isReplayable: false,
    }),
  );
  api.delete(
    '/invites/:id',
    OWNER_ONLY,
    handleWrite((context, { params }) => revokeInvite(context, params.id)),
  );
  api.get(
    '/auth/invites/:token',
    PUBLIC,
    handleRead((context, { params }) =>
      getInviteByToken(context, params.token),
    ),
  );
};

import { listRecordPage } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import { countOpenWork } from './openWork.js';
import { changeRole, deactivateUser, reactivateUser } from './teamMembers.js';
import userCollection from './userCollection.js';

const getUser = (context, { params }) =>
  getRecord(context, userCollection, params.id);

// A stored response would keep the user's personal details past their deletion.
const handleUserChange = changeUser =>
  handleWrite(
    (context, { params, body }) => changeUser(context, params.id, body),
    { isReplayable: false },
  );

export default async api => {
  api.get(
    '/users',
    handleRead((context, { query }) =>
      listRecordPage(context, userCollection, {
        query,
        sortKeys: ['name', 'id'],
        isAscending: true,
      }),
    ),
  );
  api.get('/users/:id', handleRead(getUser));
  api.get(
    '/users/:id/open-work',
    OWNER_ONLY,
    handleRead(async (context, request) =>
      countOpenWork(context, await getUser(context, request)),
    ),
  );
  api.patch('/users/:id', OWNER_ONLY, handleUserChange(changeRole));
  api.post(
    '/users/:id/deactivate',
    OWNER_ONLY,
    handleUserChange(deactivateUser),
  );
  api.post(
    '/users/:id/reactivate',
    OWNER_ONLY,
    handleUserChange(reactivateUser),
  );
};

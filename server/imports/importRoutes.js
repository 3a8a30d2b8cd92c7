import pLimit from 'p-limit';
import { MAX_IMPORT_BYTES } from '../../domain/imports.js';
import { listRecordPage } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import { sendCsv } from '../http/csvResponses.js';
import {
  createRequestContext,
  handleCreate,
  handleRead,
  handleWrite,
  OWNER_ONLY,
} from '../http/handlers.js';
import { readMultipart, registerMultipart } from '../http/multipart.js';
import importCollection from './importCollection.js';
import { commitImport } from './importCommit.js';
import {
  createImport,
  deleteImportDraft,
  needsPlanning,
  readImportUpload,
  updateImport,
} from './importDrafts.js';
import { generateSkippedRows } from './importQueries.js';
import { undoImport } from './importUndo.js';

// There is one planning thread. Requests queue for it before they open a transaction, so that
// the waiting ones hold no database connection.
const runInPlanningQueue = pLimit(1);

const uploadImport = async (request, reply) => {
  const { fields, files, fileError } = await readMultipart(request, {
    maxFileCount: 1,
    maxFileBytes: MAX_IMPORT_BYTES,
  });
  if (fileError) {
    throw fileError;
  }
  const upload = await readImportUpload(
    createRequestContext(request),
    fields,
    files[0],
  );
  const saveDraft = handleCreate(context => createImport(context, upload));
  return runInPlanningQueue(() => saveDraft(request, reply));
};

const saveSettings = handleWrite((context, { params, body }) =>
  updateImport(context, params.id, body),
);

const changeSettings = (request, reply) =>
  needsPlanning(request.body)
    ? runInPlanningQueue(() => saveSettings(request, reply))
    : saveSettings(request, reply);

const sendSkippedRows = async (context, { params }, reply) => {
  const { id, columns } = await getRecord(context, importCollection, params.id);
  return sendCsv(reply, {
    filename: 'rows-left-out.csv',
    header: [
      'Row',
      'Why it was left out',
      ...columns.map(column => column.header),
    ],
    rowBatches: generateSkippedRows(context, id),
  });
};

export default async api => {
  registerMultipart(api);
  api.get(
    '/imports',
    OWNER_ONLY,
    handleRead((context, { query }) =>
      listRecordPage(context, importCollection, {
        query,
        sortKeys: ['createdAt', 'id'],
      }),
    ),
  );
  api.post('/imports', OWNER_ONLY, uploadImport);
  api.get(
    '/imports/:id',
    OWNER_ONLY,
    handleRead((context, { params }) =>
      getRecord(context, importCollection, params.id),
    ),
  );
  api.patch('/imports/:id', OWNER_ONLY, changeSettings);
  api.delete(
    '/imports/:id',
    OWNER_ONLY,
    handleWrite((context, { params }) => deleteImportDraft(context, params.id)),
  );
  api.post(
    '/imports/:id/commit',
    OWNER_ONLY,
    handleWrite((context, { params }) => commitImport(context, params.id)),
  );
  api.post(
    '/imports/:id/undo',
    OWNER_ONLY,
    handleWrite((context, { params }) => undoImport(context, params.id)),
  );
  api.get('/imports/:id/skipped-rows', OWNER_ONLY, handleRead(sendSkippedRows));
};

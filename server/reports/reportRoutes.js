import pickBy from 'lodash-es/pickBy.js';
import { sendCsv } from '../http/csvResponses.js';
import { handleRead, OWNER_ONLY } from '../http/handlers.js';
import { computeReportRows, listReportRecords } from './reports.js';

const FIGURE_COLUMNS = {
  label: 'Group',
  count: 'Count',
  wonCount: 'Won',
  amount: 'Amount',
};
const RECORD_COLUMNS = {
  date: 'Date',
  name: 'Name',
  address: 'Address',
  statusLabel: 'Status',
  amount: 'Amount',
};

const toCells = (records, columns) =>
  records.map(record => Object.keys(columns).map(field => record[field]));

const sendFiguresCsv = async (context, { params, query }, reply) => {
  const rows = await computeReportRows(context, params.name, query);
  const columns = pickBy(FIGURE_COLUMNS, (title, field) =>
    rows.every(row => field in row),
  );
  return sendCsv(reply, {
    filename: 'report.csv',
    header: Object.values(columns),
    rowBatches: [toCells(rows, columns)],
  });
};

const sendRecordsCsv = async (context, { params, query }, reply) => {
  const readPage = cursor =>
    listReportRecords(context, params.name, { ...query, cursor, limit: 200 });
  // Read before streaming starts, so that invalid input still gets an error status.
  let page = await readPage(null);
  async function* generateRowBatches() {
    while (page) {
      yield toCells(page.items, RECORD_COLUMNS);
      page = page.nextCursor && (await readPage(page.nextCursor));
    }
  }
  return sendCsv(reply, {
    filename: 'report-records.csv',
    header: Object.values(RECORD_COLUMNS),
    rowBatches: generateRowBatches(),
  });
};

export default async api => {
  api.get(
    '/reports/:name',
    OWNER_ONLY,
    handleRead(async (context, { params, query }) => ({
      rows: await computeReportRows(context, params.name, query),
    })),
  );
  api.get('/reports/:name/csv', OWNER_ONLY, handleRead(sendFiguresCsv));
  api.get(
    '/reports/:name/records',
    OWNER_ONLY,
    handleRead((context, { params, query }) =>
      listReportRecords(context, params.name, query),
    ),
  );
  api.get('/reports/:name/records/csv', OWNER_ONLY, handleRead(sendRecordsCsv));
};

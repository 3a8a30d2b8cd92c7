// Valid requests for the routes that take filters. validRequests.js describes an entry.
import {
  buildTimeRange,
  getRelativeDate,
} from '../../test/support/appointments.js';
import { buildBlankFields } from './buildBlankFields.js';

const buildEntry = (fields, ...blankFieldNames) => ({
  fields: { ...fields, ...buildBlankFields(...blankFieldNames) },
});

export const buildListRequests = ({ ids }) => {
  const leadId = ids.leads;
  const q = 'theo';
  const { startAt, endAt } = buildTimeRange('08:00', '18:00');
  const period = { from: getRelativeDate(-30), to: getRelativeDate(1) };
  return {
    'GET /leads': buildEntry(
      { q },
      'status',
      'source',
      'assigneeId',
      'customerId',
      'unread',
    ),
    'GET /customers': buildEntry({ q }),
    'GET /contact-matches': buildEntry({}, 'phone', 'email'),
    'GET /search': buildEntry({ q }),
    'GET /appointments': buildEntry(
      { from: startAt, to: endAt },
      'assigneeId',
      'leadId',
      'customerId',
      'jobId',
    ),
    'GET /follow-ups': buildEntry({ leadId }, 'assigneeId', 'quoteId', 'jobId'),
    'GET /quotes': buildEntry({ q, leadId }, 'status'),
    'GET /threads': buildEntry({ q }, 'unread'),
    'GET /photos': buildEntry({ leadId }),
    'GET /jobs': buildEntry({ q, leadId }, 'status', 'customerId', 'owed'),
    'GET /change-orders': buildEntry({ jobId: ids.jobs }),
    'GET /insurance-claims': buildEntry({ leadId }),
    'GET /reports/:name': buildEntry(period),
    'GET /reports/:name/csv': buildEntry(period),
    'GET /reports/:name/records': buildEntry(period, 'key'),
    'GET /reports/:name/records/csv': buildEntry(period, 'key'),
  };
};

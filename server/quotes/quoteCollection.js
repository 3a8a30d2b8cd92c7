import sql from 'sql-template-tag';
import { QUOTE_FIELD_NAMES } from '../../domain/quoteSchema.js';
import { toIsoInstant } from '../access/recordJson.js';
import { whereLeadVisible } from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';

export default {
  name: 'quotes',
  table: 'quotes',
  fields: [
    'id',
    'companyId',
    'leadId',
    'number',
    ...QUOTE_FIELD_NAMES,
    'squares',
    'subtotal',
    'total',
    'status',
    'revision',
    'customerStatus',
    'selection',
    'sentAt',
    'acceptedAt',
    'declinedAt',
    'declineReason',
    'supersededAt',
    'version',
    'createdById',
    'createdAt',
    'customerName',
    'address',
  ],
  computeFields: () => ({
    signatures: sql`
      SELECT coalesce(json_agg(json_build_object(
        'id', id, 'signerName', signer_name, 'total', total::text, 'method', method,
        'state', state, 'conflictReason', conflict_reason,
        'signedAt', ${toIsoInstant('signed_at')}
      ) ORDER BY signed_at), '[]')
      FROM quote_signatures WHERE company_id = t.company_id AND quote_id = t.id`,
  }),
  whereVisible: whereLeadVisible,
  accessFollows: FOLLOWS_LEAD,
  defineWorkingSet: () => ({
    where: sql`t.status IN ('draft', 'sent')`,
    orderBy: sql`t.created_at DESC, t.id DESC`,
    limit: 1000,
  }),
};

import sql from 'sql-template-tag';
import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'quoteTerms',
  table: 'quote_terms',
  fields: ['id', 'terms', 'cancellationNotice'],
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ orderBy: sql`t.created_at DESC`, limit: 30 }),
};

// Formats a number of imported records: `1 lead`, `1,200 customers`.
import { formatCount } from '../../utils/formatCount';

const NOUNS_BY_KIND = { leads: 'lead', customers: 'customer' };

export const formatImportCount = (count, kind) =>
  formatCount(count, NOUNS_BY_KIND[kind]);

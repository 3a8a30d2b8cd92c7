import { EMPTY_PRICE_BOOK } from '../../domain/priceBook.js';
import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'priceBooks',
  table: 'price_books',
  fields: ['id', ...Object.keys(EMPTY_PRICE_BOOK)],
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};

import { handleRead } from '../http/handlers.js';
import { searchRecords } from './globalSearch.js';

export default async api => {
  api.get(
    '/search',
    handleRead((context, { query }) => searchRecords(context, query)),
  );
};
